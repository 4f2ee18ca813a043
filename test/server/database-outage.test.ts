import assert from 'node:assert/strict';
import { describe, it, type TestContext } from 'node:test';

import { createUser, send } from '../support/client';
import { eventually, watchWall } from '../support/client-events';
import { addScratchDatabase } from '../support/database';
import { startDatabaseProxy } from '../support/proxy';
import { startServer } from '../support/server';

import { assertRefused, findOnWall, postAsStranger } from './helpers';
import { startLoad } from './load';

async function startBehindProxy(t: TestContext) {
	const database = await addScratchDatabase();
	const proxy = await startDatabaseProxy(database.url);
	const { url, stop } = await startServer({ database, settings: { DATABASE_URL: proxy.url } });
	t.after(() => stop().finally(proxy.stop).finally(database.drop));
	return { database, proxy, url };
}

describe('when the database goes away', { concurrency: true }, () => {
	it('answers 503 under load, loses nothing, and recovers every time', async (t) => {
		const { database, proxy, url } = await startBehindProxy(t);
		const heard = await watchWall(t, url);
		const load = await startLoad(url);
		t.after(load.stop);

		// Enough outages to empty the pool, if each leaked the connections that it broke.
		for (let outage = 1; outage <= 4; outage++) {
			await load.waitForProgress();
			proxy.cut();
			assertRefused(await send(url, '/health'), 'unavailable');
			await eventually(async () => assertRefused(await send(url, '/prayers'), 'unavailable'));
			proxy.restore();
			await eventually(() => assert.ok(heard.reconnections >= outage));
		}
		await load.waitForProgress();
		await load.stop();

		assert.deepEqual(
			[...load.statuses].filter((status) => status === 0 || status >= 500),
			[503],
		);
		await load.assertNothingLost(database);
		assert.equal((await send(url, '/health')).status, 200);
		const { id } = await postAsStranger(url);
		await eventually(() => assert.equal(heard.added.at(-1)?.id, id));
	});

	it('does not hang on a link that died silently, and has phones catch up on what they missed', async (t) => {
		const { database, proxy, url } = await startBehindProxy(t);
		const heard = await watchWall(t, url);
		const { author, id } = await postAsStranger(url);
		const user = await createUser(url);
		assert.ok(await findOnWall(url, id));

		proxy.silence();
		await database.query('select moderation.remove($1)', [id]);
		const answers = await Promise.all([
			send(url, '/health'),
			user.pray(id),
			author.call('DELETE', `/prayers/${id}/report`),
		]);
		answers.forEach((answer) => assertRefused(answer, 'unavailable'));
		proxy.restore();

		await eventually(() => assert.ok(heard.reconnections > 0));
		await eventually(async () => assert.equal(await findOnWall(url, id), undefined));
	});
});
