import assert from 'node:assert/strict';
import { test } from 'node:test';

import { eventually } from '../support/client-events';

import { setClock } from './support/clock';
import { loseAnswer, refuse, signInPage } from './support/network';
import { atEveryWrite, settle, shareServer } from './support/phone';

const DELETE_ME = /^DELETE \/me$/;
const world = shareServer();

async function openUsedPhone(t) {
	const phone = await world.openPhone(t);
	const { identity, lock, moving, notifying } = phone.stores;
	await phone.write('Secret, shared', true);
	await phone.write('Secret, kept', false);
	await phone.type('Secret, unfinished', false);
	await notifying.turnReminder(true);
	await lock.turn(true);
	await moving.shareFile(await moving.makeCode());
	return { phone, anonId: (await identity.credentials()).anonId };
}

async function assertWiped(phone) {
	await settle();
	assert.deepEqual(
		[...phone.disk.items.keys()].filter((key) => key !== 'vela.1.wall'),
		[],
	);
	assert.deepEqual([phone.journalTexts(), phone.draftTexts(), phone.files.shared], [[], [], []]);
	assert.deepEqual([phone.notifications.pending.size, phone.lock.isCovered], [0, false]);
	assert.equal(phone.stores.identity.getState().hasChosenLanguage, false);
}

async function assertFinishes(phone, anonId: string) {
	await eventually(() => assert.deepEqual([...phone.disk.keychain], []));
	assert.deepEqual(
		[await world.knows(anonId), phone.stores.deletions.getState().isPending],
		[false, false],
	);
}

test('online, it empties the server and the phone, and the next identity is new', async (t) => {
	const { phone, anonId } = await openUsedPhone(t);
	await phone.app.deleteEverything();
	assert.deepEqual(
		[await world.wall(), phone.stores.deletions.getState().isPending],
		[[], false],
	);
	await assertWiped(phone);
	await assertFinishes(phone, anonId);
	assert.doesNotMatch(JSON.stringify([...phone.disk.items]), /Secret/);
	await phone.stores.identity.chooseLanguage('en');
	assert.notEqual((await phone.stores.identity.credentials()).anonId, anonId);
});

test('offline, it wipes at once, and finishes after a restart without registering again', async (t) => {
	const { phone, anonId } = await openUsedPhone(t);
	phone.network.cut();
	await phone.app.deleteEverything();
	await assertWiped(phone);
	await phone.launch();
	assert.deepEqual(
		[await world.knows(anonId), phone.stores.deletions.getState().isPending],
		[true, true],
	);
	await phone.reconnect();
	await assertFinishes(phone, anonId);
	assert.equal(phone.network.sent(/identity/).length, 1);
});

test('queued deletions all finish, and spare what was written since', async (t) => {
	const { phone, anonId } = await openUsedPhone(t);
	phone.network.cut();
	for (const text of ['Second life', 'Third life']) {
		await phone.app.deleteEverything();
		await phone.stores.identity.chooseLanguage('en');
		await phone.write(text, false);
	}
	await phone.launch();
	await phone.reconnect();
	await eventually(() => assert.equal(phone.stores.deletions.getState().isPending, false));
	assert.deepEqual([await world.knows(anonId), phone.journalTexts()], [false, ['Third life']]);
});

for (const [name, fault] of Object.entries({ loseAnswer, signInPage })) {
	test(`it still finishes after ${name}`, async (t) => {
		const { phone, anonId } = await openUsedPhone(t);
		phone.network.spoil(DELETE_ME, fault, fault);
		await phone.app.deleteEverything();
		await assertFinishes(phone, anonId);
	});
}

test('a deletion that the server turned away is sent again while the app stays open', async (t) => {
	const moveClock = setClock(t, '2027-11-06T12:00:59.950');
	const { phone, anonId } = await openUsedPhone(t);
	phone.network.spoil(DELETE_ME, refuse(500, 'internal'), refuse(500, 'internal'));
	await phone.app.deleteEverything();
	await eventually(() => assert.equal(phone.network.sent(DELETE_ME).length, 2));
	moveClock('2027-11-06T12:01');
	await assertFinishes(phone, anonId);
});

test('answers in flight are dropped, and a late request brings nothing back', async (t) => {
	const prayer = await world.post('A stranger’s');
	const { phone, anonId } = await openUsedPhone(t);
	const { composer, praying } = phone.stores;
	const answers = [/^POST \/prayers$/, /\/pray$/].map(phone.network.delay);
	composer.change({ isPublic: true });
	const inFlight = Promise.allSettled([composer.submit(), praying.pray(prayer)]);
	await Promise.all(answers.map(({ answered }) => answered));
	await phone.app.deleteEverything();
	for (const { release } of answers) release();
	await inFlight;
	await phone.network
		.sent(/^POST \/prayers$/)
		.at(-1)
		.forward();
	await assertWiped(phone);
	await assertFinishes(phone, anonId);
	assert.deepEqual(await world.wall(), [{ ...prayer, prayCount: 1 }]);
});

test('a kill at any write leaves everything or, by the next launch, nothing', (t) =>
	atEveryWrite(async (changes) => {
		const { phone, anonId } = await openUsedPhone(t);
		const wasKilled = await phone.killAfter(changes, phone.app.deleteEverything);
		await phone.killAfter(1, phone.launch);
		await phone.launch();
		if (changes === 0) {
			assert.deepEqual([phone.journalTexts().length, await world.knows(anonId)], [2, true]);
		} else {
			await assertWiped(phone);
			await assertFinishes(phone, anonId);
		}
		return wasKilled;
	}));

test('if the deletion cannot be noted, nothing is deleted and the app carries on', async (t) => {
	const { phone, anonId } = await openUsedPhone(t);
	phone.disk.faults = { write: /deletions/ };
	await assert.rejects(phone.app.deleteEverything(), { code: 'not_saved' });
	assert.equal(await phone.stores.composer.submit(), 'journal');
	assert.deepEqual([phone.journalTexts().length, await world.knows(anonId)], [3, true]);
});
