import assert from 'node:assert/strict';
import { test } from 'node:test';

import { eventually } from '../support/client-events';
import { makeEntry, storedDays, storedEntries } from '../support/records';

import { toPickedFile } from './support/memory-ports';
import { atEveryWrite, shareServer } from './support/phone';

const world = shareServer();
const credentialsOn = (phone) => phone.stores.identity.credentials();

async function pack(phone) {
	const code = await phone.stores.moving.makeCode();
	await phone.stores.moving.shareFile(code);
	return { code, bytes: phone.files.shared.at(-1).contents };
}

async function restore(phone, { code, bytes, size = bytes.length }, onProgress?) {
	phone.files.picked = { ...toPickedFile(bytes), size };
	return phone.stores.moving.restore(await phone.stores.moving.pickFile(), code, onProgress);
}

async function arrangeMove(t) {
	const [old, next] = [await world.openPhone(t), await world.openPhone(t)];
	await old.write('Shared', true);
	await old.write('Kept', false);
	return { old, next, file: await pack(old) };
}

function belongingsOn({ stores: { journal, praying, rhythm, safety } }) {
	const shelves = [journal.entries, rhythm, safety.hides, safety.blocks, safety.reports];
	return [
		praying.getState().prayedIds,
		...shelves.map((shelf) => new Map(shelf.getState().byId)),
	];
}

test('five years move whole, twice is the same as once, and the new phone can delete a public prayer', async (t) => {
	const [prayed, hidden, reported] = await world.postMany(3);
	const { old, next } = await arrangeMove(t);
	const entries = Array.from({ length: 1998 }, (_, index) =>
		makeEntry(`Señor, cœur 🙏 ${index}`),
	);
	await old.storage.multiSet(
		Object.entries({ ...storedEntries(entries), ...storedDays(Array(1826).fill(2)) }),
	);
	await old.launch();
	const { praying, safety } = old.stores;
	await Promise.all([
		praying.pray(prayed),
		safety.hide(hidden),
		safety.block(hidden),
		safety.report(reported, 'spam'),
	]);
	const file = await pack(old);
	assert.equal(Buffer.from(file.bytes).includes('Señor'), false);

	const [replaced, progress] = [await credentialsOn(next), []];
	assert.deepEqual(await restore(next, file, (step) => progress.push(step)), {
		entryCount: 2000,
		verdict: 'adopted',
	});
	assert.deepEqual(progress, [0.25, 0.5, 0.75, 1]);
	assert.deepEqual(belongingsOn(next), belongingsOn(old));
	await restore(next, file);
	assert.deepEqual(belongingsOn(next), belongingsOn(old));
	assert.equal(await world.knows(replaced.anonId), false);
	assert.equal(await next.stores.journal.erase(next.entry('Shared')), 'erased');
	assert.equal((await world.wallTexts()).includes('Shared'), false);
});

test('settings and the lock move, and the paid tier never does', async (t) => {
	const { old, next } = await arrangeMove(t);
	const moved = { goal: 7, reminderTime: '21:30', lockOn: true };
	const expected = { ...next.stores.settings.getState(), ...moved };
	await old.stores.settings.change({
		...moved,
		theme: 'ember',
		plusActive: true,
		plusExpiresAt: '2099-01-01T00:00:00.000Z',
	});
	await restore(next, await pack(old));
	assert.deepEqual(next.stores.settings.getState(), expected);
	assert.equal(next.stores.lock.getState().isLocked, true);
});

test('reminders carry on after a move, and a notice already told is not told again', async (t) => {
	const { old, next } = await arrangeMove(t);
	await old.stores.notifying.turnReminder(true);
	await (await world.stranger()).pray(old.entry('Shared').sharedPrayerId);
	await old.stores.ownPrayers.sync();
	await restore(next, await pack(old));
	await next.stores.ownPrayers.sync();
	assert.deepEqual([next.notifications.pending.size, next.stores.news.take()], [30, []]);
});

test('what is already on the phone is kept, an entry edited since included', async (t) => {
	const { next, file } = await arrangeMove(t);
	await next.write('Already here', false);
	await restore(next, file);
	await next.stores.journal.revise(next.entry('Kept'), 'text', 'Kept, and edited');
	await restore(next, file);
	await restore(next, file);
	assert.deepEqual(next.journalTexts(), ['Already here', 'Kept', 'Kept, and edited', 'Shared']);
});

test('a deleted identity is not adopted or registered again, and its public entries come back private', async (t) => {
	const { old, next, file } = await arrangeMove(t);
	const [deleted, own] = [await credentialsOn(old), await credentialsOn(next)];
	await old.app.deleteEverything();
	assert.equal((await restore(next, file)).verdict, 'forgotten');
	assert.deepEqual(
		[
			next.entry('Shared').isPublic,
			await credentialsOn(next),
			await world.knows(deleted.anonId),
		],
		[false, own, false],
	);
});

test('an identity that is queued for deletion is not adopted', async (t) => {
	const { old, file } = await arrangeMove(t);
	old.network.cut();
	await old.app.deleteEverything();
	await old.stores.identity.chooseLanguage('en');
	assert.equal((await restore(old, file)).verdict, 'forgotten');
	await old.launch();
	assert.deepEqual(old.journalTexts(), ['Kept', 'Shared']);
});

test('a phone with public prayers keeps its identity, and adopts the file’s once they are deleted', async (t) => {
	const { old, next, file } = await arrangeMove(t);
	await next.write('Posted here', true);
	assert.equal((await restore(next, file)).verdict, 'taken');
	assert.deepEqual(
		[next.entry('Shared').isPublic, next.entry('Shared').sharedPrayerId],
		[false, null],
	);
	assert.equal(await next.stores.journal.erase(next.entry('Posted here')), 'erased');
	assert.equal((await restore(next, file)).verdict, 'adopted');
	assert.deepEqual(
		next.stores.journal.entries.getState().byId,
		old.stores.journal.entries.getState().byId,
	);
});

test('each refusal says what is wrong and changes nothing', async (t) => {
	const { next, file } = await arrangeMove(t);
	const { bytes, code } = file;
	const flip = (at: number) => bytes.map((byte, index) => (index === at ? byte ^ 3 : byte));
	const kept = () => [new Map(next.disk.items), new Map(next.disk.keychain), belongingsOn(next)];
	const before = kept();
	next.network.cut();
	for (const [refusal, change] of [
		['code_wrong', { code: await next.stores.moving.makeCode() }],
		['code_wrong', { code: `0${code.slice(1)}` }],
		['code_incomplete', { code: code.slice(0, -1) }],
		['file_damaged', { bytes: bytes.slice(0, -1) }],
		['file_damaged', { bytes: new Uint8Array() }],
		['file_damaged', { bytes: flip(100) }],
		['file_foreign', { bytes: new TextEncoder().encode('%PDF-1.7') }],
		['file_newer', { bytes: flip(8) }],
		['file_too_large', { size: 64 * 1024 * 1024 + 1 }],
		['unreachable', {}],
	] as const) {
		await assert.rejects(restore(next, { ...file, ...change }), { code: refusal });
		assert.deepEqual(kept(), before, refusal);
	}
});

test('a restore that is killed at any write is finished by restoring again', async (t) => {
	const { old, file } = await arrangeMove(t);
	await atEveryWrite(async (changes) => {
		const next = await world.openPhone(t);
		await next.write('Already here', false);
		const wasKilled = await next.killAfter(changes, () => restore(next, file));
		await next.launch();
		await restore(next, file);
		assert.deepEqual(next.journalTexts(), ['Already here', 'Kept', 'Shared']);
		assert.deepEqual(
			[next.entry('Shared'), await credentialsOn(next)],
			[old.entry('Shared'), await credentialsOn(old)],
		);
		await eventually(() => assert.equal(next.stores.deletions.getState().isPending, false));
		return wasKilled;
	});
});
