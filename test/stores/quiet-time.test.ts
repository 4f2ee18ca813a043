import assert from 'node:assert/strict';
import { test } from 'node:test';

import { eventually } from '../support/client-events';

import { shareServer } from './support/phone';

const world = shareServer();
const shownOn = (phone) => phone.stores.quietTime.getState().queue[0];

test('a round lasts as long as the goal, counts toward it, and can go on', async (t) => {
	await world.postMany(4);
	const phone = await world.openPhone(t);
	const { praying, quietTime, rhythm, settings } = phone.stores;
	await settings.change({ goal: 2 });
	await quietTime.begin();
	for (const isPrayed of [true, false, true]) {
		const prayer = shownOn(phone);
		if (isPrayed) await praying.pray(prayer);
		quietTime.advance(prayer.id);
		quietTime.advance(prayer.id);
	}
	assert.deepEqual(quietTime.getState(), { phase: 'finished', queue: [], done: 2, total: 2 });
	assert.equal(
		rhythm.all().reduce((sum, day) => sum + day.prayedForCount, 0),
		2,
	);
	await quietTime.begin();
	assert.equal(quietTime.getState().queue.length, 1);
	quietTime.advance(shownOn(phone).id);
	await eventually(() => assert.equal(quietTime.getState().phase, 'empty'));
});

test('it never offers one’s own prayer, nor one prayed for, hidden, reported or blocked', async (t) => {
	const [open, prayed, hidden, reported] = await world.postMany(4);
	const phone = await world.openPhone(t);
	const { praying, quietTime, safety } = phone.stores;
	await phone.write('Mine', true);
	await Promise.all([
		praying.pray(prayed),
		safety.hide(hidden),
		safety.report(reported, 'spam'),
		safety.block(await world.post()),
	]);
	await quietTime.begin();
	assert.deepEqual(quietTime.getState().queue, [open]);
});

test('a blocked author who fills the server’s list does not bury the others', async (t) => {
	const [flood] = await world.postMany(31);
	const { id } = await world.post();
	await (await world.stranger()).pray(id);
	const phone = await world.openPhone(t);
	await phone.stores.safety.block(flood);
	await phone.stores.quietTime.begin();
	assert.equal(shownOn(phone).id, id);
});

test('the prayer on screen follows its count, and gives way when hidden or removed', async (t) => {
	await world.postMany(3);
	const phone = await world.openPhone(t);
	await phone.stores.quietTime.begin();
	const [first, second, third] = phone.stores.quietTime.getState().queue;
	phone.liveWall.emit('prayer:count', { ...first, prayCount: 2 });
	assert.deepEqual(shownOn(phone), { ...first, prayCount: 2 });
	await phone.stores.safety.hide(first);
	phone.liveWall.emit('prayer:removed', second);
	assert.deepEqual(phone.stores.quietTime.getState(), {
		phase: 'praying',
		queue: [third],
		done: 0,
		total: 3,
	});
});

test('a failed round can be retried, and a list that comes after leaving is dropped', async (t) => {
	const prayer = await world.post();
	const phone = await world.openPhone(t);
	const { quietTime } = phone.stores;
	phone.network.cut();
	await quietTime.begin();
	assert.equal(quietTime.getState().phase, 'failed');
	phone.network.mend();
	await quietTime.retry();
	assert.deepEqual(shownOn(phone), prayer);
	const late = quietTime.begin();
	quietTime.end();
	await late;
	assert.equal(shownOn(phone), undefined);
});
