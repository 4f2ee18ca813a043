import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createUser } from '../support/client';
import { eventually } from '../support/client-events';
import { addScratchDatabase } from '../support/database';
import { startDatabaseProxy } from '../support/proxy';
import { startServer } from '../support/server';

import { openPhone, shareServer } from './support/phone';

const world = shareServer();

test('a post, a pray and a delete cross between two phones', async (t) => {
	const author = await world.openPhone(t, { isLive: true });
	const reader = await world.openPhone(t, { isLive: true });
	await author.write('For my mother', true);
	await eventually(() => assert.deepEqual(reader.wallTexts(), ['For my mother']));
	await reader.stores.praying.pray(reader.wall()[0]);
	await eventually(() =>
		assert.deepEqual(
			author.wall().map(({ prayCount }) => prayCount),
			[1],
		),
	);
	await author.stores.journal.eraseShared(author.wall()[0].id);
	assert.deepEqual([author.wall(), author.journalTexts()], [[], []]);
	await eventually(() => assert.deepEqual(reader.wall(), []));
});

test('a phone whose link dies shows the cache, then catches up and is live again', async (t) => {
	await world.post('Before');
	const phone = await world.openPhone(t, { isLive: true });
	phone.network.cut();
	await eventually(() => assert.equal(phone.stores.wall.getState().isOffline, true));
	await world.post('During');
	assert.deepEqual(phone.wallTexts(), ['Before']);
	phone.network.mend();
	await phone.online();
	await world.post('After');
	await eventually(() => assert.deepEqual(phone.wallTexts(), ['After', 'During', 'Before']));
});

test('an open phone catches up when the database goes away and returns', async (t) => {
	const database = await addScratchDatabase();
	const link = await startDatabaseProxy(database.url);
	const server = await startServer({ database, settings: { DATABASE_URL: link.url } });
	t.after(() => server.stop().then(link.stop).then(database.drop));
	await (await createUser(server.url)).post('Removed during the outage');
	const phone = await openPhone(t, server.url, { isLive: true });

	link.cut();
	assert.equal(await phone.write('Written during the outage', true), null);
	assert.equal(phone.stores.composer.getState().error.code, 'unavailable');
	await database.query("update prayers set status = 'removed'");
	link.restore();

	await eventually(() => assert.deepEqual(phone.wall(), []));
	assert.equal(await phone.stores.composer.submit(), 'wall');
	await eventually(() => assert.deepEqual(phone.wallTexts(), ['Written during the outage']));
	phone.app.stop();
});
