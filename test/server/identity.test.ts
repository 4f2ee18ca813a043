import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { deriveSigningKey, signRequest } from '@common/signing';

import { actAs, createUser, createUsers, makeCredentials, register, send } from '../support/client';
import { addScratchDatabase } from '../support/database';
import { startServer } from '../support/server';

import {
	assertRefused,
	atOnce,
	findOnWall,
	ownServer,
	postAsStranger,
	shareServer,
	tally,
} from './helpers';

describe('identity and signing', () => {
	const server = shareServer();

	it('registers once, accepts the same pair again and refuses another secret', async () => {
		const credentials = makeCredentials();
		assert.deepEqual(tally(await atOnce(5, () => register(server.url, credentials))), {
			200: 4,
			201: 1,
		});
		const shouted = {
			anonId: credentials.anonId.toUpperCase(),
			secret: credentials.secret.toUpperCase(),
		};
		assert.equal((await register(server.url, shouted)).status, 200);
		assert.equal((await actAs(server.url, shouted).call('GET', '/me/prayers')).status, 200);
		assertRefused(
			await register(server.url, { ...makeCredentials(), anonId: credentials.anonId }),
			'identity_taken',
		);
	});

	it('stores nothing that could sign', async () => {
		const user = await createUser(server.url);
		const [row] = await server.query('select * from identities where anon_id = $1', [
			user.anonId,
		]);
		const sealed = Buffer.from(row.sealed_hash, 'base64');
		assert.equal(sealed.length, 60);
		assert.ok(!sealed.includes(Buffer.from(user.secret, 'hex')));
		assert.ok(!sealed.includes(Buffer.from(deriveSigningKey(user.secret))));
	});

	it('refuses a signature for another body, path, method, time or identity', async () => {
		const [user, other] = await createUsers(server.url, 2);
		const { id } = await postAsStranger(server.url);
		const timestamp = String(Date.now());
		const request = {
			method: 'POST',
			path: `/prayers/${id}/report`,
			body: '{"reason":"spam"}',
			timestamp,
		};
		const headers = signRequest(user, request);
		const forgeries = [
			{ body: '{"reason":"other"}' },
			{ body: '{"reason": "spam"}' },
			{ path: `/prayers/${id}/pray` },
			{ path: `${request.path}?again` },
			{ method: 'DELETE' },
			{ headers: { ...headers, 'x-anon-id': other.anonId } },
			{ headers: { ...headers, 'x-timestamp': String(Number(timestamp) + 1) } },
			{ headers: { ...headers, 'x-signature': 'abc' } },
			{ headers: {} },
		];
		for (const forgery of forgeries) {
			const forged = { ...request, headers, ...forgery };
			assertRefused(await send(server.url, forged.path, forged), 'bad_signature');
		}
		assert.equal((await send(server.url, request.path, { ...request, headers })).status, 204);
	});

	it('needs a known identity for every call but three', async () => {
		const prayer = `/prayers/${randomUUID()}`;
		const calls = [
			'POST /prayers',
			`DELETE ${prayer}`,
			`POST ${prayer}/pray`,
			`POST ${prayer}/report`,
			`DELETE ${prayer}/report`,
			'POST /purchases',
			'PUT /push-token',
			'GET /me/prayers',
			'GET /me/quiet-time?lang=en',
			'DELETE /me',
		];
		for (const [method, path] of calls.map((call) => call.split(' '))) {
			assertRefused(await send(server.url, path, { method }), 'bad_signature');
			assertRefused(
				await actAs(server.url, makeCredentials()).call(method, path),
				'unknown_identity',
			);
		}
	});

	it('gives a phone with a wrong clock a time that it can sign with', async () => {
		const user = await createUser(server.url);
		const askAt = (time: number) =>
			send(server.url, '/me/prayers', {
				headers: signRequest(user, {
					method: 'GET',
					path: '/me/prayers',
					body: '',
					timestamp: String(time),
				}),
			});
		assert.equal((await askAt(Date.now() - 4 * 60_000)).status, 200);
		for (const time of [0, Date.now() - 6 * 60_000, Date.now() + 6 * 60_000]) {
			const answer = await askAt(time);
			assertRefused(answer, 'clock_skew');
			assert.equal((await askAt(answer.body.serverTime)).status, 200);
		}
	});

	it('refuses a wrong IDENTITY_KEY, and recovers from a lost one once the hashes are cleared', async (t) => {
		const database = await addScratchDatabase();
		t.after(database.drop);
		const first = await ownServer(t, { database });
		const { author, id } = await postAsStranger(first.url);
		await first.stop();

		const rekeyed = { database, settings: { IDENTITY_KEY: 'f'.repeat(64) } };
		await assert.rejects(startServer(rekeyed), /IDENTITY_KEY does not open/);
		await database.query('UPDATE identities SET sealed_hash = NULL');
		const second = await ownServer(t, rekeyed);
		assertRefused(
			await actAs(second.url, author).call('GET', '/me/prayers'),
			'unknown_identity',
		);
		const returned = await createUser(second.url, author);
		assert.equal((await returned.call('DELETE', `/prayers/${id}`)).status, 204);
		assert.equal(await findOnWall(second.url, id), undefined);
	});
});
