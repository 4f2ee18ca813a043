import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createApprovingBilling } from '../../dev/stand-ins/billing';
import { receiptVerifier } from '../../dev/stand-ins/purchase-verifier';

function openStore(items = new Map<string, string>()) {
	const storage = {
		getItem: async (key) => items.get(key) ?? null,
		setItem: async (key, value) => void items.set(key, value),
	};
	return { items, billing: createApprovingBilling(storage, randomUUID) };
}

test('purchases verify, and stay unfinished across a restart until each is finished', async () => {
	const { items, billing } = openStore();
	const outcomes = await Promise.all([billing.purchase('candle'), billing.purchase('gift2')]);
	const [candle, gift] = outcomes.map(({ transaction }) => transaction);
	assert.equal(await receiptVerifier.verify(gift.transactionId, gift.proof), 'gift2');

	const restarted = openStore(items).billing;
	assert.deepEqual(await restarted.unfinished(), [candle, gift]);
	await restarted.finish(candle);
	assert.deepEqual(await restarted.unfinished(), [gift]);
});

for (const status of ['cancelled', 'failed']) {
	test(`a ${status} purchase never goes through`, async () => {
		const { items, billing } = openStore(new Map([['dev.billing.outcome', status]]));
		assert.deepEqual(await billing.purchase('plus_yearly'), { status });
		items.set('dev.billing.outcome', 'bought');
		assert.deepEqual(await billing.unfinished(), []);
		assert.deepEqual(await billing.entitlement(), { isActive: false, expiresAt: null });
	});
}

test('a pending purchase goes through, once, when the outcome is back to bought', async () => {
	const { items, billing } = openStore(new Map([['dev.billing.outcome', 'pending']]));
	const told = [];
	billing.onTransaction((transaction) => told.push(transaction));
	assert.deepEqual(await billing.purchase('candle'), { status: 'pending' });
	assert.deepEqual(await billing.unfinished(), []);

	items.set('dev.billing.outcome', 'bought');
	const lists = await Promise.all([billing.unfinished(), billing.unfinished()]);
	assert.equal(told.length, 1);
	assert.deepEqual(lists, [told, told]);
});

test('a subscription runs for its term, then lapses', async (t) => {
	t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-07-07T12:00:00Z') });
	const { billing } = openStore();
	const expiresAt = '2027-08-07T12:00:00.000Z';
	await billing.purchase('plus_monthly');
	assert.deepEqual(await billing.restore(), { isActive: true, expiresAt });
	t.mock.timers.setTime(Date.parse(expiresAt));
	assert.deepEqual(await billing.entitlement(), { isActive: false, expiresAt });
});
