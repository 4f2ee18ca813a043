import assert from 'node:assert/strict';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { addressDatabase } from '../../dev/database';
import { createUser, send } from '../support/client';
import { addScratchDatabase, type ScratchDatabase } from '../support/database';
import { startDatabaseProxy } from '../support/proxy';
import { buildTestSettings } from '../support/server';
import { buildProductionServer, type ProductionBuild } from '../support/server-process';

describe('the production server', () => {
	let build: ProductionBuild;
	let database: ScratchDatabase;
	let settings: Record<string, string>;
	before(async () => {
		build = await buildProductionServer();
		database = await addScratchDatabase();
		settings = buildTestSettings(database.url);
	});
	after(() => Promise.all([build.remove(), database.drop()]));

	async function readRefusal(changes: Record<string, string>) {
		const server = build.spawn({ ...settings, ...changes });
		await assert.rejects(server.ready().then(() => server.stop()));
		const { code, output } = await server.ended;
		assert.equal(code, 1);
		assert.doesNotMatch(output, /^\s+at /m);
		return output;
	}

	it('is built from the server, the common code and packages alone', () => {
		const inputs = Object.keys(build.metafile.inputs);
		const own = inputs.filter((input) => !input.includes('node_modules/'));
		assert.deepEqual([...new Set(own.map((input) => input.split('/')[0]))].sort(), [
			'common',
			'server',
		]);
		assert.ok(!inputs.some((input) => input.includes('@fastify/cors')));
	});

	it('migrates, serves phones, takes no purchase and stops cleanly', async (t) => {
		const server = build.spawn(settings);
		t.after(() => server.stop());
		const url = await server.ready();
		const wall = await send(url, '/prayers', { headers: { origin: 'http://localhost:8081' } });
		assert.deepEqual(wall.body, { prayers: [], nextCursor: null });
		assert.equal(wall.headers.get('access-control-allow-origin'), null);

		const [author, user] = [await createUser(url), await createUser(url)];
		const { id } = await author.post('For a safe release');
		assert.equal(
			(await author.call('PUT', '/push-token', { token: 'token', lang: 'en' })).status,
			204,
		);
		assert.equal((await user.pray(id)).body.prayCount, 1);
		const purchase = await user.buy(id);
		assert.deepEqual([purchase.status, purchase.body.error], [503, 'unavailable']);

		assert.match(await readRefusal({ PORT: new URL(url).port }), /is in use.*set PORT/);
		assert.equal((await server.stop()).code, 0);
	});

	it('has no default for its database or its key', async () => {
		assert.match(
			await readRefusal({ DATABASE_URL: '', IDENTITY_KEY: ' ' }),
			/DATABASE_URL is not set.*\nIDENTITY_KEY is not set/,
		);
	});

	it('names every wrong setting, and repeats no value', async () => {
		const wrong = {
			DATABASE_URL: 'mysql://me:hunter2@localhost/vela',
			IDENTITY_KEY: 'hunter2',
			HOST: 'http://here',
			PORT: '70000',
			TRUST_PROXY: 'true',
			RATE_LIMIT_SCALE: '0',
		};
		const output = await readRefusal(wrong);
		for (const name of Object.keys(wrong))
			assert.match(output, new RegExp(`^${name} is not valid. Set it to (?!undefined)`, 'm'));
		assert.doesNotMatch(output, /hunter2/);
	});

	it('says what to set when the database is missing, refuses the login or cannot be reached', async (t) => {
		const proxy = await startDatabaseProxy(database.url);
		t.after(proxy.stop);
		proxy.cut();
		const stranger = Object.assign(new URL(database.url), { username: 'vela_nobody' }).href;
		const cases = [
			[addressDatabase(database.url, 'vela_absent'), /has no database "vela_absent"/],
			[stranger, /refused the login of "vela_nobody"/],
			[proxy.url, /Cannot reach PostgreSQL/],
		] as const;
		for (const [DATABASE_URL, reason] of cases) {
			const output = await readRefusal({ DATABASE_URL });
			assert.match(output, reason);
			assert.match(output, /Set DATABASE_URL.*\n.*README/);
		}
	});

	it('reads a .env as people write it', async (t) => {
		const file = path.join(build.folder, '.env');
		await writeFile(
			file,
			`DATABASE_URL="${database.url} "\r\nIDENTITY_KEY= ${settings.IDENTITY_KEY.toUpperCase()} \r\nTRUST_PROXY=\r\nPORT=0\r\n`,
		);
		const server = build.spawn({});
		t.after(() => Promise.all([server.stop(), rm(file)]));
		assert.equal((await send(await server.ready(), '/health')).status, 200);
	});
});
