import assert from 'node:assert/strict';
import { test } from 'node:test';

import { shareServer } from './support/phone';

const world = shareServer();
const isLocked = (phone) => phone.stores.lock.getState().isLocked;

function composerOn(phone) {
	const { draft, other } = phone.stores.composer.getState();
	return [draft.text, draft.isPublic ? 'public' : 'private', other];
}

async function openWithLock(t) {
	const phone = await world.openPhone(t);
	assert.equal(await phone.stores.lock.turn(true), 'done');
	return phone;
}

test('the journal locks in the background and at launch, but not for Face ID’s own prompt', async (t) => {
	const phone = await openWithLock(t);
	phone.device.setPresence('inactive');
	assert.equal(isLocked(phone), false);
	await phone.leaveAndReturn();
	assert.equal(isLocked(phone), true);
	await Promise.all([phone.stores.lock.unlock(), phone.stores.lock.unlock()]);
	assert.deepEqual([isLocked(phone), phone.lock.prompts], [false, 2]);
	phone.lock.isCovered = false;
	await phone.launch();
	assert.deepEqual([isLocked(phone), phone.lock.isCovered], [true, true]);
});

test('only the owner can open the journal or turn the lock off', async (t) => {
	const phone = await openWithLock(t);
	const { lock } = phone.stores;
	phone.lock.isOwner = false;
	assert.equal(await lock.turn(false), 'declined');
	await phone.leaveAndReturn();
	assert.deepEqual([await lock.unlock(), isLocked(phone)], [false, true]);
	phone.lock.isOwner = true;
	assert.deepEqual(
		[await lock.turn(false), isLocked(phone), phone.lock.isCovered],
		['done', false, false],
	);
});

test('the lock needs a passcode, and removing it shuts nobody out', async (t) => {
	const phone = await openWithLock(t);
	Object.assign(phone.lock, { isPasscodeSet: false, isOwner: false });
	await phone.launch();
	const { lock } = phone.stores;
	assert.deepEqual(
		[await lock.unlock(), await lock.turn(false), await lock.turn(true)],
		[true, 'done', 'noPasscode'],
	);
});

test('a locked draft stays unseen, and does not stand in the way of a public prayer', async (t) => {
	const phone = await openWithLock(t);
	await phone.type('Only for me', false);
	await phone.launch();
	const { composer } = phone.stores;
	phone.lock.isOwner = false;
	assert.equal(await phone.write('For everyone', true), 'wall');
	composer.open();
	await composer.openOther();
	assert.deepEqual(composerOn(phone), ['', 'public', 'locked']);
	phone.lock.isOwner = true;
	await composer.openOther();
	assert.deepEqual(composerOn(phone), ['Only for me', 'private', 'none']);
});

test('leaving the app puts away a private draft on screen, and leaves a public one', async (t) => {
	const phone = await openWithLock(t);
	await phone.type('Only for me', false);
	await phone.leaveAndReturn();
	assert.deepEqual(composerOn(phone), ['', 'private', 'locked']);
	await phone.type('For everyone', true);
	await phone.leaveAndReturn();
	assert.deepEqual(composerOn(phone), ['For everyone', 'public', 'locked']);
});

test('damaged settings leave the journal locked', async (t) => {
	const phone = await openWithLock(t);
	phone.disk.items.set('vela.1.settings', '{"goal":3,"lockOn":tr');
	await phone.launch();
	assert.equal(isLocked(phone), true);
});

test('every draft that the lock put away can be reached again', async (t) => {
	const phone = await openWithLock(t);
	const { composer } = phone.stores;
	for (const text of ['First', 'Second', 'Third']) {
		await phone.type(text, false);
		await phone.leaveAndReturn();
	}
	const reached = new Set();
	for (let turn = 0; turn < 3; turn++) {
		await composer.openOther();
		reached.add(composer.getState().draft.text);
	}
	assert.deepEqual(reached, new Set(['First', 'Second', 'Third']));
});
