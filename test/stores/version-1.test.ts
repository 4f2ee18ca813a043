import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { eventually } from '../support/client-events';

import { setClock } from './support/clock';
import { toPickedFile } from './support/memory-ports';
import { shareServer } from './support/phone';

// These files are what version 1 wrote. People hold such files for years: never make them again.
const readFixture = (name: string) =>
	readFileSync(path.join(__dirname, '../fixtures/version-1', name));
const CODE = 'ACDE-FHJK-MNPR-TWXY-YXWT-RPNM-KJHF-EDCA';
const { storage, keychain } = JSON.parse(readFixture('phone.json').toString());
const world = shareServer();

function frozen(kind: string) {
	const records = Object.keys(storage)
		.filter((key) => key.split('.')[2] === kind)
		.map((key) => storage[key]);
	assert.notDeepEqual(records, [], kind);
	return records;
}

function assertHolds(collections) {
	for (const [kind, collection] of Object.entries(collections))
		assert.deepEqual(new Set(collection.all()), new Set(frozen(kind)));
}

async function assertBelongings({ identity, journal, praying, rhythm, safety }) {
	assertHolds({
		entry: journal.entries,
		day: rhythm,
		hide: safety.hides,
		block: safety.blocks,
		report: safety.reports,
	});
	assert.deepEqual([...praying.getState().prayedIds], frozen('prayed'));
	assert.deepEqual(await identity.credentials(), keychain['vela.identity']);
}

test('a phone that version 1 wrote opens whole, and sends what it still owed', async (t) => {
	setClock(t, '2027-01-07T09:00', 'Europe/Paris');
	const phone = await world.makePhone(t);
	for (const key in storage) phone.disk.items.set(key, JSON.stringify(storage[key]));
	for (const key in keychain) phone.disk.keychain.set(key, JSON.stringify(keychain[key]));
	phone.network.cut();
	await phone.launch();

	const { identity, journal, offerings, ownPrayers, posting, settings, wall } = phone.stores;
	await assertBelongings(phone.stores);
	assertHolds({ draft: posting.drafts, offering: offerings, standing: ownPrayers });
	assert.deepEqual([settings.getState()], frozen('settings'));
	assert.deepEqual([wall.getState().list.prayers], frozen('wall'));
	assert.equal(identity.getState().language, 'fr');
	assert.equal(
		journal.unsavedText(phone.entry('Señor, cœur 🙏\n"Amen"').id, 'text'),
		'An unsaved edit',
	);

	await phone.reconnect();
	await eventually(() =>
		assert.deepEqual(
			new Set(phone.network.sent(/^DELETE/).map(({ line }) => line)),
			new Set(['DELETE /me', `DELETE /prayers/${frozen('withdrawal')[0]}`]),
		),
	);
});

test('a move file that version 1 wrote restores whole', async (t) => {
	await world.stranger(keychain['vela.identity']);
	const phone = await world.openPhone(t);
	const { moving, settings } = phone.stores;
	phone.files.picked = toPickedFile(readFixture('move.vela'));
	assert.deepEqual(await moving.restore(await moving.pickFile(), CODE), {
		entryCount: 2,
		verdict: 'adopted',
	});
	await assertBelongings(phone.stores);
	const { goal, reminderOn, reminderTime, lockOn } = settings.getState();
	assert.deepEqual([goal, reminderOn, reminderTime, lockOn], [5, true, '21:30', true]);
});
