import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it, type TestContext } from 'node:test';

import {
	actAs,
	createUsers,
	makeCredentials,
	register,
	send,
	type TestUser,
} from '../support/client';

import { assertRefused, atOnce, ownServer, tally } from './helpers';

const post = (user: TestUser) =>
	user.call('POST', '/prayers', { id: randomUUID(), text: 'Peace', lang: 'en' });

async function startScaled(t: TestContext, scale: number, settings = {}) {
	return (await ownServer(t, { settings: { RATE_LIMIT_SCALE: String(scale), ...settings } })).url;
}

describe('rate limits', () => {
	it('gives an identity 40 posts, 30 reports and 240 other calls, and says when to return', async (t) => {
		const url = await startScaled(t, 1);
		const [user, neighbour] = await createUsers(url, 2);
		const { id } = await neighbour.post('Peace');
		const forger = actAs(url, { ...makeCredentials(), anonId: user.anonId });
		assert.deepEqual(tally(await atOnce(45, () => post(forger))), { 401: 45 });

		assert.deepEqual(tally(await atOnce(41, () => post(user))), { 201: 40, 429: 1 });
		assert.deepEqual(tally(await atOnce(130, () => user.report(id))), { 204: 30, 429: 100 });
		assert.deepEqual(tally(await atOnce(241, () => user.pray(randomUUID()))), {
			404: 240,
			429: 1,
		});
		const refused = await post(user);
		assertRefused(refused, 'rate_limited');
		const seconds = Number(refused.headers.get('retry-after'));
		assert.ok(seconds > 3000 && seconds <= 3600);
		assert.equal((await post(neighbour)).status, 201);
		assertRefused(await neighbour.report(id), 'own_prayer');
	});

	it('limits what all the identities at one address do', async (t) => {
		const url = await startScaled(t, 0.05);
		const users = await createUsers(url, 30);
		assertRefused(await register(url, makeCredentials()), 'rate_limited');
		assert.deepEqual(tally(await Promise.all([...users, ...users].map(post))), {
			201: 30,
			429: 30,
		});
		assert.deepEqual(tally(await Promise.all(users.map((user) => user.report(randomUUID())))), {
			404: 6,
			429: 24,
		});
	});

	const readFrom = (url: string, address: (index: number) => string) =>
		atOnce(8, (index) =>
			send(url, '/prayers', { headers: { 'x-forwarded-for': address(index) } }),
		).then(tally);

	it('does not believe X-Forwarded-For by default', async (t) => {
		const url = await startScaled(t, 0.001);
		assert.deepEqual(await readFrom(url, (index) => `192.0.2.${index}`), { 200: 6, 429: 2 });
	});

	it('tells addresses apart behind a trusted proxy, however they are written', async (t) => {
		const url = await startScaled(t, 0.001, { TRUST_PROXY: 'Loopback, 10.0.0.0/8' });
		for (const distinct of ['192.0.2.#', '::ffff:192.0.2.#', '2001:db8:#::1']) {
			assert.deepEqual(await readFrom(url, (index) => distinct.replace('#', `${index}`)), {
				200: 8,
			});
		}
		for (const same of [
			'2001:db8:aa::#',
			'[2001:db8:bb::1]:400#',
			'198.51.100.1:400#',
			'192.0.2.#, 198.51.100.2',
		]) {
			assert.deepEqual(await readFrom(url, (index) => same.replace('#', `${index}`)), {
				200: 6,
				429: 2,
			});
		}
	});
});
