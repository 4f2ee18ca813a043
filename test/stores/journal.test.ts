import assert from 'node:assert/strict';
import { test } from 'node:test';

import { eventually } from '../support/client-events';
import { makeEntry, storedEntries } from '../support/records';

import { EVERY_KEY } from './support/memory-disk';
import { signInPage } from './support/network';
import { shareServer } from './support/phone';

const world = shareServer();

test('an entry is answered, reopened, edited and deleted, and each outlasts a restart', async (t) => {
	const phone = await world.openPhone(t);
	await phone.write('For work', false);
	await phone.stores.journal.revise(phone.entry('For work'), 'answer', ' Hired \n');
	await phone.launch();
	const answered = phone.entry('For work');
	assert.deepEqual([answered.answered, answered.answerNote], [true, 'Hired']);
	assert.notEqual(answered.answeredAt, null);

	await phone.stores.journal.reopen(answered);
	await phone.stores.journal.revise(phone.entry('For work'), 'text', 'For rest');
	await phone.launch();
	assert.deepEqual(phone.entry('For rest'), {
		...answered,
		text: 'For rest',
		answered: false,
		answeredAt: null,
	});

	await phone.stores.journal.keepUnsaved(answered.id, 'text', 'For rest, and');
	await phone.stores.journal.erase(phone.entry('For rest'));
	assert.doesNotMatch(JSON.stringify([...phone.disk.items]), /For rest|For work|Hired/);
});

test('an unsaved edit outlasts a kill, and a save that fails', async (t) => {
	const phone = await world.openPhone(t);
	await phone.write('First words', false);
	const entry = phone.entry('First words');
	await phone.stores.journal.keepUnsaved(entry.id, 'text', 'Better words');
	phone.disk.faults = { write: EVERY_KEY };
	await assert.rejects(phone.stores.journal.revise(entry, 'text', 'Better words'), {
		code: 'not_saved',
	});
	assert.deepEqual(phone.journalTexts(), ['First words']);
	await phone.launch();
	assert.equal(phone.stores.journal.unsavedText(entry.id, 'text'), 'Better words');
});

for (const [name, spoil] of Object.entries({
	offline: (network) => network.cut(),
	'behind a sign-in page': (network) => network.spoil(/^DELETE/, signInPage, signInPage),
})) {
	test(`${name}, a public entry is kept until the server has deleted it`, async (t) => {
		const phone = await world.openPhone(t);
		await phone.write('Shared', true);
		spoil(phone.network);
		await assert.rejects(phone.stores.journal.erase(phone.entry('Shared')), {
			code: 'unreachable',
		});
		await phone.reconnect();
		assert.equal(await phone.stores.journal.erase(phone.entry('Shared')), 'erased');
		assert.deepEqual([phone.journalTexts(), await world.wall()], [[], []]);
	});
}

test('a public entry far down the wall shows its counts and status, offline too', async (t) => {
	const phone = await world.openPhone(t, { isLive: true });
	await phone.write('Shared', true);
	const id = phone.entry('Shared').sharedPrayerId;
	await world.postMany(31);
	await (await world.stranger()).buy(id);
	await eventually(() => assert.equal(phone.stores.ownPrayers.get(id).candleCount, 1));
	await world.query("update prayers set status = 'underReview' where id = $1", [id]);
	await eventually(() => assert.equal(phone.stores.ownPrayers.get(id).status, 'underReview'));
	phone.network.cut();
	await phone.launch();
	const { candleCount, status } = phone.stores.ownPrayers.get(id);
	assert.deepEqual([candleCount, status], [1, 'underReview']);
});

test('damaged entries are left as they are, and all the others open', async (t) => {
	const phone = await world.openPhone(t);
	const whole = Array.from({ length: 600 }, (_, index) => makeEntry(`Entry ${index}`));
	const damaged = Object.entries({
		'vela.1.entry.cut': '{"id":"cut","text":"Half a pra',
		'vela.1.entry.empty': '',
		'vela.1.entry.shape': '{"id":"shape","text":7}',
		'vela.1.entry.misfiled': JSON.stringify({ ...whole[0], text: 'Impostor' }),
		'vela.1.entry.unreadable': JSON.stringify(makeEntry('Huge', { id: 'unreadable' })),
	});
	await phone.storage.multiSet([...damaged, ...Object.entries(storedEntries(whole))]);
	phone.disk.faults = { read: /unreadable/ };
	await phone.launch();
	await phone.write('Written meanwhile', false);
	await phone.stores.journal.entries.load();
	assert.deepEqual(
		phone.journalTexts(),
		[...whole.map(({ text }) => text), 'Written meanwhile'].sort(),
	);
	assert.equal(phone.stores.journal.entries.getState().damagedIds.length, damaged.length);
	for (const [key, value] of damaged) assert.equal(phone.disk.items.get(key), value);
});

test('whichever other record is damaged, the app and the journal open', async (t) => {
	const prayer = await world.post();
	const phone = await world.openPhone(t);
	await phone.write('Mine', false);
	await phone.stores.praying.pray(prayer);
	await phone.stores.safety.hide(prayer);
	await phone.stores.settings.change({ goal: 5 });
	await phone.type('A draft', false);
	for (const [key, value] of [...phone.disk.items].filter(([key]) => !key.includes('.entry.'))) {
		phone.disk.items.set(key, value.slice(0, -2));
		await phone.launch();
		assert.deepEqual(phone.journalTexts(), ['Mine'], key);
		phone.disk.items.set(key, value);
	}
});

test('storage that cannot be read stops the app without a write, and a retry opens it', async (t) => {
	const phone = await world.openPhone(t);
	await phone.write('Mine', false);
	const kept = new Map(phone.disk.items);
	phone.disk.faults = { read: EVERY_KEY };
	await phone.launch();
	assert.deepEqual(phone.app.getState(), { stores: null, hasFailed: true });
	assert.deepEqual(phone.disk.items, kept);
	phone.disk.faults = {};
	await phone.app.start();
	await eventually(() => assert.deepEqual(phone.journalTexts(), ['Mine']));
});

test('a setting that cannot be stored goes back, and takes no later change with it', async (t) => {
	const phone = await world.openPhone(t);
	const { settings } = phone.stores;
	t.mock.method(phone.storage, 'setItem', () => Promise.reject(new Error('Full')), { times: 1 });
	const outcomes = await Promise.allSettled([
		settings.change({ goal: 7 }),
		settings.change({ lockOn: true }),
	]);
	assert.deepEqual(
		outcomes.map(({ status }) => status),
		['rejected', 'fulfilled'],
	);
	assert.deepEqual([settings.getState().goal, settings.getState().lockOn], [3, true]);
	await phone.launch();
	assert.deepEqual(phone.stores.settings.getState(), settings.getState());
});
