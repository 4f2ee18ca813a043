import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { createUser, createUsers, send } from '../support/client';
import { eventually, watchWall } from '../support/client-events';

import {
	assertRefused,
	atOnce,
	findOnWall,
	ownServer,
	postAsStranger,
	readRow,
	shareServer,
} from './helpers';

describe('privacy', () => {
	const server = shareServer();

	async function assertNoTableHolds(traces: string[]) {
		const tables = await server.query(
			"select tablename from pg_tables where schemaname = 'public'",
		);
		assert.ok(tables.length >= 7);
		for (const { tablename } of tables) {
			const dump = JSON.stringify(await server.query(`select * from ${tablename}`));
			assert.deepEqual(
				traces.filter((trace) => dump.includes(trace)),
				[],
				tablename,
			);
		}
	}

	it('leaves no trace after Delete everything, and keeps other people’s counts', async (t) => {
		const heard = await watchWall(t, server.url);
		const { author: leaver, id } = await postAsStranger(server.url, 'For Bartholomew');
		const other = await postAsStranger(server.url);
		await leaver.call('PUT', '/push-token', { token: 'leaver-token', lang: 'en' });
		await Promise.all([leaver.pray(other.id), leaver.buy(other.id), leaver.report(other.id)]);
		await Promise.all([other.author.pray(id), other.author.buy(id), other.author.report(id)]);
		assert.ok(await findOnWall(server.url, id));

		assert.equal((await leaver.call('DELETE', '/me')).status, 204);
		assert.equal(await findOnWall(server.url, id), undefined);
		await assertNoTableHolds([leaver.anonId, 'leaver-token', 'Bartholomew']);
		const kept = await readRow(server, other.id);
		assert.deepEqual([kept.pray_count, kept.candle_count, kept.report_count], [1, 1, 0]);
		assert.deepEqual(
			await server.query('select prayer_id, from_anon_id from offerings order by 1'),
			[
				{ prayer_id: other.id, from_anon_id: null },
				{ prayer_id: null, from_anon_id: other.author.anonId },
			],
		);
		assertRefused(await leaver.call('DELETE', '/me'), 'unknown_identity');
		await eventually(() => assert.deepEqual(heard.removed, [id]));
	});

	it('leaves none when a whole circle deletes while praying for and reporting each other', async () => {
		for (let round = 0; round < 6; round++) {
			const circle = await atOnce(4, () => postAsStranger(server.url, 'For Wilhelmina'));
			const calls = circle.flatMap(({ author }) => [
				...circle.flatMap(({ id }) => [
					() => author.pray(id),
					() => author.buy(id),
					() => author.report(id),
				]),
				() => author.call('PUT', '/push-token', { token: 'circle-token', lang: 'en' }),
				() =>
					author.call('POST', '/prayers', {
						id: randomUUID(),
						text: 'Wilhelmina again',
						lang: 'en',
					}),
			]);
			// Each round puts the deletions at another point among the calls.
			calls.splice(
				round * 10,
				0,
				...circle.map(
					({ author }) =>
						() =>
							author.call('DELETE', '/me'),
				),
			);
			const answers = await Promise.all(calls.map((call) => call()));
			assert.deepEqual(
				answers.filter(({ status }) => status >= 500),
				[],
			);
			await assertNoTableHolds([
				...circle.map(({ author }) => author.anonId),
				'circle-token',
				'Wilhelmina',
			]);
		}
	});

	it('puts no anonId in any answer or event', async (t) => {
		const heard = await watchWall(t, server.url);
		const { author, prayer, id } = await postAsStranger(server.url);
		const user = await createUser(server.url);
		const answers = [
			await user.call('GET', '/me/quiet-time?lang=en'),
			await user.pray(id),
			await user.buy(id),
			await send(server.url, '/prayers'),
			await author.call('GET', '/me/prayers'),
		];
		await eventually(() => assert.ok(heard.counts.has(id)));
		for (const shown of [prayer, heard, ...answers].map((value) => JSON.stringify(value))) {
			assert.ok(shown.includes(id));
			assert.ok(!shown.includes(author.anonId) && !shown.includes(user.anonId));
		}
	});

	it('logs no address, user agent, anonId, token or prayer text, even for a failed query', async (t) => {
		const { url, query, logLines } = await ownServer(t);
		// The first line says where the server itself listens.
		logLines.length = 0;
		const [author, user] = await createUsers(url, 2);
		const text = 'For Ignatius\n    at Ignatius (home.js:1:1)';
		await author.call('PUT', '/push-token', { token: 'secret-token', lang: 'en' });
		const [first, second] = await atOnce(2, () => author.post(text));
		await user.pray(first.id);
		await send(url, `/nowhere/${author.anonId}`, { headers: { 'user-agent': 'Telltale/1' } });
		await send(url, `/%zz${author.anonId}`);
		await send(url, '/identity', { method: 'POST', body: text });
		for (const table of ['prayers', 'pray_actions', 'push_tokens'])
			await query(`alter table ${table} add check (false) not valid`);
		const failures = [
			await author.call('POST', '/prayers', { id: randomUUID(), text, lang: 'en' }),
			await user.pray(second.id),
			await user.call('PUT', '/push-token', { token: 'secret-token', lang: 'en' }),
		];
		failures.forEach((answer) => assertRefused(answer, 'internal'));

		const log = logLines.join('');
		assert.equal(log.match(/"message":"23514"/g)?.length, 3);
		for (const trace of [
			'127.0.0.1',
			'Telltale',
			author.anonId,
			user.anonId,
			author.secret,
			'secret-token',
			'Ignatius',
		]) {
			assert.ok(!log.includes(trace), trace);
		}
	});
});
