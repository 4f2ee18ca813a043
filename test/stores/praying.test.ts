import assert from 'node:assert/strict';
import { test } from 'node:test';

import { loseAnswer, loseRequest, repeat } from './support/network';
import { atEveryWrite, shareServer } from './support/phone';

const PRAY = /\/pray$/;
const world = shareServer();

async function tally(phone) {
	const { prayedIds, pending } = phone.stores.praying.getState();
	return {
		prayed: prayedIds.size,
		pending: pending.size,
		credited: phone.stores.rhythm.all().reduce((sum, day) => sum + day.prayedForCount, 0),
		counted: (await world.wall())[0]?.prayCount ?? 0,
	};
}

const ONCE = { prayed: 1, pending: 0, credited: 1, counted: 1 };
const NEVER = { prayed: 0, pending: 0, credited: 0, counted: 0 };

test('Pray shows at once, counts once and stays done after a restart', async (t) => {
	const prayer = await world.post();
	const phone = await world.openPhone(t);
	const answer = phone.network.delay(PRAY);
	const tap = phone.stores.praying.pray(prayer);
	assert.equal(phone.stores.praying.getState().pending.get(prayer.id), 1);
	await phone.stores.praying.pray(prayer);
	answer.release();
	await tap;
	assert.equal(phone.wall()[0].prayCount, 1);
	await phone.launch();
	await phone.stores.praying.pray(prayer);
	assert.deepEqual(await tally(phone), ONCE);
	assert.deepEqual([phone.network.sent(PRAY).length, phone.device.pulses], [1, 1]);
});

for (const [name, fault] of Object.entries({ loseRequest, loseAnswer, repeat })) {
	test(`a Pray counts once through ${name}`, async (t) => {
		const prayer = await world.post();
		const phone = await world.openPhone(t);
		phone.network.spoil(PRAY, fault);
		await phone.stores.praying.pray(prayer);
		assert.deepEqual(await tally(phone), ONCE);
	});
}

test('an answer that never comes is given up on and asked for again', async (t) => {
	const prayer = await world.post();
	const phone = await world.openPhone(t);
	phone.network.delay(PRAY);
	await phone.stores.praying.pray(prayer);
	assert.deepEqual(await tally(phone), ONCE);
});

test('a failure undoes the tap after one retry, and the next tap is credited once', async (t) => {
	const prayer = await world.post();
	const phone = await world.openPhone(t);
	phone.network.spoil(PRAY, loseAnswer, loseAnswer);
	await assert.rejects(phone.stores.praying.pray(prayer), { code: 'unreachable' });
	assert.equal(phone.stores.wall.getState().isOffline, true);
	assert.deepEqual(await tally(phone), { ...NEVER, counted: 1 });
	assert.equal(phone.network.sent(PRAY).length, 2);

	await phone.reconnect();
	await phone.stores.praying.pray(phone.wall()[0]);
	assert.deepEqual(await tally(phone), ONCE);
	assert.equal(phone.wall()[0].prayCount, 1);
});

test('a prayer that has gone leaves the wall and earns no credit', async (t) => {
	const prayer = await world.post();
	const phone = await world.openPhone(t);
	await world.query('delete from prayers');
	await assert.rejects(phone.stores.praying.pray(prayer), { code: 'not_found' });
	assert.deepEqual([phone.wall(), await tally(phone)], [[], NEVER]);
});

test('one’s own prayer cannot be prayed for', async (t) => {
	const phone = await world.openPhone(t);
	await phone.write('Mine', true);
	await assert.rejects(phone.stores.praying.pray(phone.wall()[0]), { code: 'own_prayer' });
	assert.deepEqual(await tally(phone), NEVER);
});

test('a kill at any write of a Pray never credits it twice', (t) =>
	atEveryWrite(async (changes) => {
		const prayer = await world.post();
		const phone = await world.openPhone(t);
		const wasKilled = await phone.killAfter(changes, () => phone.stores.praying.pray(prayer));
		await phone.launch();
		await phone.stores.praying.pray(prayer);
		const { credited, ...rest } = await tally(phone);
		assert.deepEqual(rest, { prayed: 1, pending: 0, counted: 1 });
		assert.ok(credited <= 1, 'Credited twice');
		return wasKilled;
	}));
