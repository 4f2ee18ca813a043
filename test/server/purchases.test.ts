import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { createUser, createUsers, makePurchase } from '../support/client';

import {
	assertRefused,
	atOnce,
	findOnWall,
	holdOpen,
	ownServer,
	postAsStranger,
	readRow,
	shareServer,
	tally,
} from './helpers';

const counts = (id: string, candleCount: number, giftCount = 0) => ({
	status: 200,
	body: { id, prayCount: 0, candleCount, giftCount },
});

describe('candles and gifts', () => {
	const server = shareServer();

	it('counts a candle and each gift, on the wall and for the author', async () => {
		const { author, id } = await postAsStranger(server.url);
		const user = await createUser(server.url);
		await Promise.all([user.buy(id, 'gift1'), user.buy(id, 'gift2'), user.buy(id, 'gift3')]);
		assert.deepEqual(await user.buy(id, 'candle'), counts(id, 1, 3));
		assert.equal((await findOnWall(server.url, id))?.giftCount, 3);
		assert.equal((await author.call('GET', '/me/prayers')).body.prayers[0].candleCount, 1);
	});

	it('counts a transaction once: sent 20 times, for another prayer, or after Delete everything', async () => {
		const [first, second] = await atOnce(2, () => postAsStranger(server.url));
		const [user, successor] = await createUsers(server.url, 2);
		const transactionId = randomUUID();
		assert.deepEqual(
			await atOnce(20, () => user.buy(first.id, 'candle', transactionId)),
			Array(20).fill(counts(first.id, 1)),
		);
		assert.deepEqual(await user.buy(second.id, 'candle', transactionId), counts(second.id, 0));
		await user.call('DELETE', '/me');
		assert.equal((await readRow(server, first.id)).candle_count, 1);
		await first.author.call('DELETE', '/me');
		assert.deepEqual(
			await successor.buy(second.id, 'candle', transactionId),
			counts(second.id, 0),
		);
		assert.deepEqual(
			await successor.buy(first.id, 'candle', transactionId),
			counts(first.id, 0),
		);
	});

	it('counts once a transaction sent for ten prayers at the same moment', async () => {
		const posts = await atOnce(10, () => postAsStranger(server.url));
		const user = await createUser(server.url);
		const answers = await Promise.all(posts.map(({ id }) => user.buy(id, 'candle', 'raced')));
		assert.deepEqual(tally(answers), { 200: 10 });
		assert.equal(answers.filter(({ body }) => body.candleCount > 0).length, 1);
	});

	it('refuses a dearer kind than was paid for, and an invented transaction', async () => {
		const { id } = await postAsStranger(server.url);
		const user = await createUser(server.url);
		const paid = makePurchase(id, 'candle');
		for (const lie of [
			{ kind: 'gift3' },
			{ kind: 'gift3', proof: paid.proof.replace('candle', 'gift3') },
			{ transactionId: 'invented' },
			{ proof: '' },
		]) {
			assertRefused(
				await user.call('POST', '/purchases', { ...paid, ...lie }),
				'not_verified',
			);
		}
		assert.deepEqual(await user.call('POST', '/purchases', paid), counts(id, 1));
	});

	it('leaves a purchase unspent when its prayer is being deleted', async () => {
		const [doomed, next] = await atOnce(2, () => postAsStranger(server.url));
		const user = await createUser(server.url);
		const deletion = await holdOpen(server.database, 'delete from prayers where id = $1', [
			doomed.id,
		]);
		const buying = user.buy(doomed.id, 'candle', 'kept');
		await deletion.waitForBlocked(1).finally(deletion.commit);
		assertRefused(await buying, 'not_found');
		assert.deepEqual(await user.buy(next.id, 'candle', 'kept'), counts(next.id, 1));
	});

	it('answers 503 when the store cannot be asked, so that the phone tries again', async (t) => {
		const purchaseVerifier = { verify: () => Promise.reject(new Error('Store is down')) };
		const { url, query } = await ownServer(t, { ports: { purchaseVerifier } });
		const { author, id } = await postAsStranger(url);
		assertRefused(await author.buy(id), 'unavailable');
		assert.deepEqual(await query('select from offerings'), []);
	});
});
