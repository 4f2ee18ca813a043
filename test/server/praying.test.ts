import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { PUSH_RELAY_NAMESPACE } from '../../dev/stand-ins/push-relay';
import { createUser, createUsers } from '../support/client';
import { connectSocket, eventually } from '../support/client-events';

import {
	assertRefused,
	atOnce,
	findOnWall,
	ownServer,
	postAsStranger,
	readRow,
	recordPushes,
	shareServer,
	tally,
} from './helpers';

describe('praying', () => {
	const pushGateway = recordPushes();
	const server = shareServer({ ports: { pushGateway } });

	async function prayAsCrowd(id: string, size: number) {
		const crowd = await createUsers(server.url, size);
		return Promise.all(crowd.map((user) => user.pray(id)));
	}

	it('counts exactly 50 for 50 people at once', async () => {
		const { id } = await postAsStranger(server.url);
		await findOnWall(server.url, id);
		const answers = await prayAsCrowd(id, 50);
		assert.deepEqual(tally(answers), { 200: 50 });
		assert.equal(new Set(answers.map(({ body }) => body.prayCount)).size, 50);
		assert.equal((await findOnWall(server.url, id))?.prayCount, 50);
	});

	it('counts 1 for one person tapping 20 times at once', async () => {
		const { id } = await postAsStranger(server.url);
		const user = await createUser(server.url);
		assert.deepEqual(tally(await atOnce(20, () => user.pray(id))), { 200: 1, 409: 19 });
		assert.deepEqual((await user.pray(id)).body, {
			error: 'already_prayed',
			message: 'already prayed',
		});
		assert.equal((await readRow(server, id)).pray_count, 1);
		assert.deepEqual(
			await server.query('select id from pray_actions where prayer_id = $1', [id]),
			[{ id: `${id}_${user.anonId}` }],
		);
	});

	it('refuses one’s own prayer, and one that is not on the wall', async () => {
		const { author, id } = await postAsStranger(server.url);
		assertRefused(await author.pray(id), 'own_prayer');
		assertRefused(await author.pray(randomUUID()), 'not_found');
		await server.query("update prayers set status = 'underReview' where id = $1", [id]);
		assertRefused((await prayAsCrowd(id, 1))[0], 'not_found');
		const row = await readRow(server, id);
		assert.deepEqual([row.pray_count, row.notified_at], [0, null]);
	});

	it('sends one notice for 20 people at once, and another only after an hour', async () => {
		const { author, id } = await postAsStranger(server.url);
		await author.call('PUT', '/push-token', { token: 'old', lang: 'en' });
		await author.call('PUT', '/push-token', { token: 'new', lang: 'fr' });
		assert.deepEqual(pushGateway.registrations.at(-1), [author.anonId, 'new', 'fr']);

		await prayAsCrowd(id, 20);
		const [{ notifiedAt }] = (await author.call('GET', '/me/prayers')).body.prayers;
		assert.deepEqual(pushGateway.notices, [[id, { token: 'new', lang: 'fr', notifiedAt }]]);

		for (const [elapsed, notices] of [
			['59 minutes', 1],
			['61 minutes', 2],
		]) {
			await server.query(
				'update prayers set notified_at = now() - $2::interval where id = $1',
				[id, elapsed],
			);
			await prayAsCrowd(id, 5);
			assert.equal(pushGateway.notices.length, notices);
		}
	});

	it('tells an author with no token through their own prayers', async () => {
		const { author, id } = await postAsStranger(server.url);
		const own = {
			id,
			prayCount: 0,
			candleCount: 0,
			giftCount: 0,
			status: 'visible',
			notifiedAt: null,
		};
		assert.deepEqual((await author.call('GET', '/me/prayers')).body, { prayers: [own] });
		await prayAsCrowd(id, 1);
		const notifiedAt = (await readRow(server, id)).notified_at.toISOString();
		assert.deepEqual((await author.call('GET', '/me/prayers')).body, {
			prayers: [{ ...own, prayCount: 1, notifiedAt }],
		});
	});

	it('answers the pray when the gateway fails or hangs', async (t) => {
		for (const failure of [
			() => Promise.reject(new Error('No route to token-77')),
			() => new Promise(() => undefined),
		]) {
			const notify = t.mock.method(pushGateway, 'notifyPrayed', failure);
			const { author, id } = await postAsStranger(server.url);
			await author.call('PUT', '/push-token', { token: 'token-77', lang: 'en' });
			assert.deepEqual(tally(await prayAsCrowd(id, 1)), { 200: 1 });
			assert.equal(notify.mock.callCount(), 1);
			notify.mock.restore();
		}
		assert.match(server.logLines.join(''), /Could not push a notice/);
		assert.doesNotMatch(server.logLines.join(''), /token-77/);
	});

	it('relays the dev notice to the author’s phone, in their language', async (t) => {
		const { url } = await ownServer(t);
		const { author, id } = await postAsStranger(url);
		await author.call('PUT', '/push-token', { token: 'phone-a', lang: 'es' });
		const relay = await connectSocket(url + PUSH_RELAY_NAMESPACE, { token: 'phone-a' });
		t.after(() => relay.close());
		const heard: string[][] = [];
		relay.on('notice', (notice, text) => heard.push([notice.prayerId, text]));
		await (await createUser(url)).pray(id);
		await eventually(() => assert.deepEqual(heard, [[id, 'Alguien oró por ti']]));
	});
});
