import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createApprovingBilling } from '../../dev/stand-ins/billing';
import { eventually } from '../support/client-events';

import { setClock } from './support/clock';
import { createMemoryDisk, EVERY_KEY } from './support/memory-disk';
import { createGate, loseAnswer, loseRequest, refuse } from './support/network';
import { atEveryWrite, settle, shareServer } from './support/phone';

const PURCHASE = /purchases/;
const world = shareServer();
const unreachable = () => Promise.reject(new Error('The store is offline'));

async function openShop(t) {
	const { storage, items } = createMemoryDisk();
	const billing = createApprovingBilling(storage, randomUUID);
	const purchase = t.mock.method(billing, 'purchase');
	const prayer = await world.post();
	const phone = await world.openPhone(t, { billing });
	return {
		phone,
		billing,
		prayer,
		countPurchases: () => purchase.mock.callCount(),
		setOutcome: (outcome: string) => items.set('dev.billing.outcome', outcome),
		lightCandle: (id = prayer.id) => phone.stores.offerings.give(id, 'candle'),
		/** Waits until nothing is owed, and gives the newest prayer's candles. */
		async countCandles() {
			await eventually(async () =>
				assert.deepEqual(
					[await billing.unfinished(), phone.stores.offerings.all()],
					[[], []],
				),
			);
			return (await world.wall())[0].candleCount;
		},
	};
}

test('a candle and each gift raise the counts at once', async (t) => {
	const { phone, prayer, countCandles } = await openShop(t);
	for (const kind of ['candle', 'gift1', 'gift2', 'gift3'] as const)
		assert.equal(await phone.stores.offerings.give(prayer.id, kind), 'delivered');
	assert.deepEqual(phone.wall(), [{ ...prayer, candleCount: 1, giftCount: 3 }]);
	assert.equal(await countCandles(), 1);
});

for (const outcome of ['failed', 'cancelled']) {
	test(`a ${outcome} purchase says so and changes nothing`, async (t) => {
		const { phone, setOutcome, lightCandle, countCandles } = await openShop(t);
		setOutcome(outcome);
		await assert.rejects(lightCandle(), { code: `purchase_${outcome}` });
		await assert.rejects(phone.stores.plus.join('plus_yearly'), {
			code: `purchase_${outcome}`,
		});
		assert.deepEqual(
			[await countCandles(), phone.stores.settings.getState().plusActive],
			[0, false],
		);
	});
}

test('pending purchases arrive once they are approved, after a restart', async (t) => {
	const { phone, setOutcome, lightCandle, countCandles } = await openShop(t);
	setOutcome('pending');
	assert.deepEqual(
		[await lightCandle(), await phone.stores.plus.join('plus_monthly')],
		['pending', false],
	);
	phone.app.stop();
	setOutcome('bought');
	await phone.launch();
	assert.deepEqual(
		[await countCandles(), phone.stores.settings.getState().plusActive],
		[1, true],
	);
});

for (const [name, fault] of Object.entries({ loseRequest, loseAnswer })) {
	test(`a paid candle arrives once after ${name} and a restart`, async (t) => {
		const { phone, lightCandle, countCandles } = await openShop(t);
		phone.network.spoil(PURCHASE, fault, fault);
		assert.equal(await lightCandle(), 'queued');
		await phone.launch();
		assert.deepEqual(
			[await countCandles(), phone.stores.news.take()],
			[1, ['offeringDelivered']],
		);
	});
}

test('a paid candle that the server turned away is sent again while the app stays open', async (t) => {
	const moveClock = setClock(t, '2027-11-06T12:00:59.950');
	const { phone, lightCandle, countCandles } = await openShop(t);
	phone.network.spoil(PURCHASE, refuse(402, 'not_verified'));
	assert.equal(await lightCandle(), 'queued');
	moveClock('2027-11-06T12:01');
	assert.equal(await countCandles(), 1);
});

test('a kill at any write of a purchase gives exactly the candles that were paid for', (t) =>
	atEveryWrite(async (changes) => {
		const { phone, lightCandle, countCandles, countPurchases } = await openShop(t);
		const wasKilled = await phone.killAfter(changes, lightCandle);
		await phone.launch();
		assert.equal(await countCandles(), countPurchases());
		return wasKilled;
	}));

test('nothing is bought on a full disk', async (t) => {
	const { phone, lightCandle, countPurchases } = await openShop(t);
	phone.disk.faults = { write: EVERY_KEY };
	await assert.rejects(lightCandle(), { code: 'not_saved' });
	assert.equal(countPurchases(), 0);
});

test('a candle for a prayer that has gone pays for the next, and not for a gift', async (t) => {
	const { phone, lightCandle, countCandles, countPurchases } = await openShop(t);
	await world.query('delete from prayers');
	assert.equal(await lightCandle(), 'unspent');
	await phone.launch();
	const { id } = await world.post();
	await phone.stores.offerings.give(id, 'gift3');
	assert.equal(countPurchases(), 2);
	assert.equal(await lightCandle(id), 'delivered');
	assert.deepEqual([await countCandles(), countPurchases()], [1, 2]);
});

test('a paid candle that was never sent is still there to spend after Delete everything', async (t) => {
	const { phone, lightCandle, countCandles, countPurchases } = await openShop(t);
	phone.network.spoil(PURCHASE, refuse(500, 'internal'));
	await lightCandle();
	await phone.app.deleteEverything();
	await phone.online();
	await phone.stores.identity.chooseLanguage('en').then(settle);
	await lightCandle();
	assert.deepEqual([countPurchases(), await countCandles()], [1, 1]);
});

test('a candle that the store will not finish is announced once', async (t) => {
	const { phone, billing, lightCandle, countCandles } = await openShop(t);
	const finish = t.mock.method(billing, 'finish', unreachable);
	assert.equal(await lightCandle(), 'delivered');
	await phone.stores.offerings.resume();
	finish.mock.restore();
	await phone.stores.offerings.resume();
	assert.deepEqual([await countCandles(), phone.stores.news.take()], [1, []]);
});

for (const isStoreOffline of [false, true]) {
	test(`Plus lasts until its date ${isStoreOffline ? 'offline' : 'online'}; then Aurora is back and the journal stays`, async (t) => {
		const moveClock = setClock(t, '2027-05-10T09:00');
		const { phone, billing } = await openShop(t);
		const tier = () => [
			phone.stores.settings.getState().plusActive,
			phone.stores.settings.getState().theme,
		];
		assert.equal(await phone.stores.plus.join('plus_monthly'), true);
		assert.deepEqual(await billing.unfinished(), []);
		await phone.stores.settings.change({ theme: 'ember' });
		await phone.write('Mine', false);
		if (isStoreOffline) t.mock.method(billing, 'entitlement', unreachable);
		moveClock('2027-06-09T09:00');
		await phone.launch();
		assert.deepEqual(tier(), [true, 'ember']);
		moveClock('2027-06-11T09:00');
		await phone.leaveAndReturn();
		assert.deepEqual([tier(), phone.journalTexts()], [[false, 'aurora'], ['Mine']]);
	});
}

test('a slow check from before a purchase does not take Plus away', async (t) => {
	const { phone, billing } = await openShop(t);
	const gate = createGate();
	t.mock.method(
		billing,
		'entitlement',
		() => gate.opened.then(() => ({ isActive: false, expiresAt: null })),
		{ times: 1 },
	);
	const slow = phone.stores.plus.checkEntitlement();
	assert.equal(await phone.stores.plus.join('plus_yearly'), true);
	gate.open();
	await slow;
	assert.equal(phone.stores.settings.getState().plusActive, true);
});

test('Restore finds a subscription, finds none, or says that the store failed', async (t) => {
	const { phone, billing, setOutcome } = await openShop(t);
	assert.equal(await phone.stores.plus.restore(), false);
	await billing.purchase('plus_yearly');
	assert.equal(await phone.stores.plus.restore(), true);
	setOutcome('failed');
	await assert.rejects(phone.stores.plus.restore(), { code: 'store_unavailable' });
	assert.equal(phone.stores.settings.getState().plusActive, true);
});

test('a check made during Restore’s sign-in does not outrank what Restore finds', async (t) => {
	const { phone, billing } = await openShop(t);
	t.mock.method(billing, 'restore', () =>
		phone.leaveAndReturn().then(() => ({ isActive: true, expiresAt: null })),
	);
	assert.equal(await phone.stores.plus.restore(), true);
});

test('prices that fail to load can be asked for again', async (t) => {
	const { phone, billing } = await openShop(t);
	const { plus } = phone.stores;
	t.mock.method(billing, 'getProducts', unreachable, { times: 1 });
	await plus.loadProducts();
	assert.equal(plus.getState().shop, 'failed');
	await plus.loadProducts();
	assert.deepEqual(plus.getState(), { shop: 'open', products: await billing.getProducts() });
});

test('with no billing port, purchases are unavailable', async (t) => {
	const { id } = await world.post();
	const { offerings, plus } = (await world.openPhone(t)).stores;
	await plus.loadProducts();
	assert.equal(plus.getState().shop, 'absent');
	for (const act of [
		() => offerings.give(id, 'candle'),
		() => plus.join('plus_yearly'),
		plus.restore,
	])
		await assert.rejects(act, { code: 'store_unavailable' });
	assert.deepEqual(offerings.all(), []);
});
