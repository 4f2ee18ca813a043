import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { eventually } from '../support/client-events';
import { makeEntry, storedEntries } from '../support/records';

import { refuse } from './support/network';
import { shareServer } from './support/phone';

const FIRST_PAGE = /^GET \/prayers$/;
const world = shareServer();
const idsOf = (prayers) => prayers.map(({ id }) => id);
const cachedOn = (phone) => JSON.parse(phone.disk.items.get('vela.1.wall'));

function invent(index: number) {
	const createdAt = new Date(Date.UTC(2099, 0, 1) + index).toISOString();
	const counts = { prayCount: 0, candleCount: 0, giftCount: 0 };
	return {
		id: randomUUID(),
		text: `Live ${index}`,
		lang: 'en' as const,
		authorKey: 'a',
		createdAt,
		...counts,
	};
}

test('pages thirty at a time, newest first, with no gap or twin while others post', async (t) => {
	const prayers = await world.postMany(70);
	const phone = await world.openPhone(t);
	const { wall } = phone.stores;
	assert.deepEqual(phone.wall(), prayers.slice(0, 30));
	await world.post();
	await Promise.all([wall.loadMore(), wall.loadMore()]);
	assert.deepEqual(phone.wall(), prayers.slice(0, 60));

	phone.network.spoil(/cursor/, refuse(500, 'internal'));
	await wall.loadMore();
	assert.equal(wall.getState().paging, 'failed');
	await wall.loadMore();
	await wall.loadMore();
	assert.deepEqual(phone.wall(), prayers);
	assert.equal(phone.network.sent(/cursor/).length, 3);
});

test('events that come during a fetch are applied after it', async (t) => {
	const [kept, deleted] = await world.postMany(2);
	const phone = await world.openPhone(t);
	const page = phone.network.delay(FIRST_PAGE);
	const refreshing = phone.stores.wall.refresh();
	await page.answered;
	const added = invent(0);
	phone.liveWall.emit('prayer:new', added);
	phone.liveWall.emit('prayer:count', { ...kept, prayCount: 4 }, { ...added, candleCount: 1 });
	phone.liveWall.emit('prayer:removed', { id: deleted.id });
	page.release();
	await refreshing;
	assert.deepEqual(phone.wall(), [
		{ ...added, candleCount: 1 },
		{ ...kept, prayCount: 4 },
	]);
});

test('a slow page does not undo a newer one', async (t) => {
	const phone = await world.openPhone(t);
	const page = phone.network.delay(FIRST_PAGE);
	const slow = phone.stores.wall.refresh();
	await page.answered;
	await world.post('Newer');
	await phone.stores.wall.refresh();
	page.release();
	await slow;
	assert.deepEqual(phone.wallTexts(), ['Newer']);
});

test('counts only grow, whether an event or a page is behind', async (t) => {
	const prayer = await world.post();
	const phone = await world.openPhone(t);
	phone.liveWall.emit('prayer:count', { ...prayer, prayCount: 5 });
	phone.liveWall.emit('prayer:count', { ...prayer, prayCount: 3, giftCount: 1 });
	await phone.stores.wall.refresh();
	assert.deepEqual(phone.wall(), [{ ...prayer, prayCount: 5, giftCount: 1 }]);
});

for (const event of ['connect', 'disconnect'] as const) {
	test(`on ${event} the fresh page replaces the list and the cache`, async (t) => {
		const author = await world.stranger();
		const deleted = await author.post('Deleted meanwhile');
		const phone = await world.openPhone(t);
		await author.call('DELETE', `/prayers/${deleted.id}`);
		const added = await author.post('Added meanwhile');
		phone.liveWall.emit(event);
		await eventually(() =>
			assert.deepEqual([phone.wall(), cachedOn(phone)], [[added], [added]]),
		);
	});
}

test('further down, a new prayer waits until the reader goes to the top', async (t) => {
	await world.post('Old');
	const phone = await world.openPhone(t);
	phone.stores.wall.setAtTop(false);
	phone.liveWall.emit('prayer:new', invent(0));
	assert.deepEqual(phone.wallTexts(), ['Old']);
	phone.stores.wall.goToTop();
	assert.deepEqual(phone.wallTexts(), ['Live 0', 'Old']);
});

test('a reader further down keeps their place over a reconnect, and loses what was deleted', async (t) => {
	const prayers = await world.postMany(85);
	const phone = await world.openPhone(t);
	const { wall } = phone.stores;
	wall.setAtTop(false);
	await wall.loadMore();
	const [deleted] = prayers.splice(45, 1);
	await world.query('delete from prayers where id = $1', [deleted.id]);
	const added = await world.post();
	phone.liveWall.emit('connect');
	await eventually(() => assert.deepEqual(wall.getState().list.waiting, [added]));
	assert.deepEqual(phone.wall().slice(0, 59), prayers.slice(0, 59));
	await wall.loadMore();
	assert.deepEqual(phone.wall(), prayers);
});

test('a reader whose every prayer is deleted is shown those that were waiting', async (t) => {
	const { id } = await world.post('Old');
	const phone = await world.openPhone(t);
	phone.stores.wall.setAtTop(false);
	phone.liveWall.emit('prayer:new', invent(0));
	phone.liveWall.emit('prayer:removed', { id });
	assert.deepEqual(phone.wallTexts(), ['Live 0']);
});

for (const isAtTop of [true, false]) {
	test(`10,000 live prayers leave list and cache bounded ${isAtTop ? 'at the top' : 'further down'}`, async (t) => {
		const prayers = await world.postMany(31);
		const phone = await world.openPhone(t);
		const { wall } = phone.stores;
		wall.setAtTop(isAtTop);
		let longest = 0;
		for (let index = 0; index < 10_000; index++) {
			phone.liveWall.emit('prayer:new', invent(index));
			const { list } = wall.getState();
			longest = Math.max(longest, list.prayers.length + list.waiting.length);
		}
		assert.ok(longest <= 330, `The list reached ${longest}`);
		const writes = t.mock.method(phone.storage, 'setItem');
		await eventually(() => assert.notEqual(writes.mock.callCount(), 0));
		assert.ok(cachedOn(phone).length <= 60, 'The cache grew');

		// The server never had those prayers, so the wall has mended once it shows the real ones.
		wall.goToTop();
		await eventually(() => assert.equal(wall.getState().list.hasGap, false));
		await wall.loadMore();
		assert.deepEqual(idsOf(phone.wall()), idsOf(prayers));
	});
}

test('the cached wall is ready without the network, the journal or the day log', async (t) => {
	await world.post('Cached');
	const phone = await world.openPhone(t);
	await phone.storage.multiSet(Object.entries(storedEntries([makeEntry('Mine')])));
	await phone.stores.rhythm.creditPray();
	phone.disk.faults = { stall: /\.(entry|day)\./ };
	phone.network.delay(FIRST_PAGE);
	await phone.launch();
	assert.deepEqual(phone.wallTexts(), ['Cached']);
	assert.equal(phone.stores.wall.getState().isFresh, false);
	assert.equal(phone.stores.journal.entries.getState().isLoaded, false);
});

test('offline with no cache is not an empty wall, and it comes back by itself', async (t) => {
	await world.post('There all along');
	const phone = await world.makePhone(t);
	phone.network.cut();
	await phone.launch();
	await eventually(() => assert.equal(phone.stores.wall.getState().isOffline, true));
	assert.equal(phone.stores.wall.getState().isFresh, false);
	phone.network.mend();
	await phone.online();
	assert.deepEqual(phone.wallTexts(), ['There all along']);
});

test('the wall goes offline as soon as the phone says so', async (t) => {
	const phone = await world.openPhone(t);
	phone.device.setConnected(false);
	assert.equal(phone.stores.wall.getState().isOffline, true);
	await phone.reconnect();
	assert.equal(phone.liveWall.countListeners(), 1);
});

test('the app leaves the wall in the background and catches up in front', async (t) => {
	const phone = await world.openPhone(t);
	phone.device.setPresence('inactive');
	assert.equal(phone.liveWall.countListeners(), 1);
	phone.device.setPresence('background');
	assert.equal(phone.liveWall.countListeners(), 0);
	await world.post('While away');
	phone.device.setPresence('active');
	await eventually(() => assert.deepEqual(phone.wallTexts(), ['While away']));
	assert.equal(phone.liveWall.countListeners(), 1);
});
