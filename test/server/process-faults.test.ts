import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { after, before, describe, it, type TestContext } from 'node:test';

import { createUsers, readWall, send } from '../support/client';
import { eventually, watchWall } from '../support/client-events';
import { addScratchDatabase, type ScratchDatabase } from '../support/database';
import { buildTestSettings } from '../support/server';
import { buildProductionServer, type ProductionBuild } from '../support/server-process';

import { atOnce, holdOpen, postAsStranger, readRow, tally } from './helpers';
import { startLoad } from './load';

describe('a server process', () => {
	let build: ProductionBuild;
	let database: ScratchDatabase;
	before(
		async () =>
			void ([build, database] = await Promise.all([
				buildProductionServer(),
				addScratchDatabase(),
			])),
	);
	after(() => Promise.all([build.remove(), database.drop()]));

	async function launch(t: TestContext) {
		const server = build.spawn(buildTestSettings(database.url));
		t.after(() => server.stop('SIGKILL'));
		return { ...server, url: await server.ready() };
	}

	it('loses no acknowledged write when killed under load, and its peer shows the right counts', async (t) => {
		const [victim, survivor] = await atOnce(2, () => launch(t));
		const heard = await watchWall(t, survivor.url);
		const load = await startLoad(victim.url);
		t.after(load.stop);
		await load.waitForProgress();
		await readWall(survivor.url);
		await victim.stop('SIGKILL');
		await load.stop();

		await load.assertNothingLost(database);
		await eventually(async () => {
			for (const { id, prayCount } of (await readWall(survivor.url)).prayers) {
				const stored = (await readRow(database, id)).pray_count;
				assert.deepEqual(
					[prayCount, heard.counts.get(id)?.prayCount ?? 0],
					[stored, stored],
				);
				assert.ok(heard.added.some((prayer) => prayer.id === id));
			}
		});
	});

	it('finishes the requests in hand on SIGTERM, and waits for no idle connection', async (t) => {
		const server = await launch(t);
		await watchWall(t, server.url);
		const spare = connect(Number(new URL(server.url).port), '127.0.0.1');
		t.after(() => spare.destroy());
		await once(spare, 'connect');
		const { id } = await postAsStranger(server.url);
		const users = await createUsers(server.url, 5);

		const lock = await holdOpen(database, 'select from prayers where id = $1 for update', [id]);
		const praying = Promise.all(users.map((user) => user.pray(id)));
		try {
			await lock.waitForBlocked(5);
			void server.stop('SIGTERM');
			await eventually(() => assert.rejects(send(server.url, '/health')));
		} finally {
			await lock.commit();
		}

		assert.deepEqual(tally(await praying), { 200: 5 });
		assert.equal((await server.ended).code, 0);
		assert.equal((await readRow(database, id)).pray_count, 5);
	});
});
