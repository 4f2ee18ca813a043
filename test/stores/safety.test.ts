import assert from 'node:assert/strict';
import { test } from 'node:test';

import { shareServer } from './support/phone';

const world = shareServer();
const countReports = async () =>
	(await world.query('select report_count from prayers'))[0].report_count;

test('hides and blocks stay on the phone, outlast a restart and are undone apart', async (t) => {
	const other = await world.post('Another author');
	const [second, first] = await world.postMany(2);
	const phone = await world.openPhone(t);
	await phone.stores.safety.hide(first);
	assert.deepEqual(phone.wall(), [second, other]);
	await phone.stores.safety.block(first);
	await phone.launch();
	assert.deepEqual(phone.wall(), [other]);
	await phone.stores.safety.undo('blocks', first.authorKey);
	assert.deepEqual(phone.wall(), [second, other]);
	await phone.stores.safety.undo('hides', first.id);
	await phone.launch();
	assert.deepEqual(phone.wall(), [second, first, other]);
	assert.doesNotMatch(JSON.stringify(phone.network.requests), /x-anon-id/);
});

test('a report takes the prayer off the reporter’s wall, and its undo brings it back', async (t) => {
	const prayer = await world.post(`Buy\n\nnow ${'🙏'.repeat(200)}`);
	const phone = await world.openPhone(t);
	await phone.stores.safety.report(prayer, 'spam');
	await phone.launch();
	assert.deepEqual([phone.wall(), await countReports()], [[], 1]);
	assert.equal(
		phone.stores.safety.reports.get(prayer.id).excerpt,
		`Buy now ${'🙏'.repeat(112)}…`,
	);
	await phone.stores.safety.undo('reports', prayer.id);
	assert.deepEqual([phone.wall(), await countReports()], [[prayer], 0]);
});

test('a report or an undo that cannot be sent says so and changes nothing', async (t) => {
	const prayer = await world.post();
	const phone = await world.openPhone(t);
	const { safety } = phone.stores;
	phone.network.cut();
	await assert.rejects(safety.report(prayer, 'other'), { code: 'unreachable' });
	assert.deepEqual(phone.wall(), [prayer]);
	await phone.reconnect();
	await safety.report(prayer, 'other');
	phone.network.cut();
	await assert.rejects(safety.undo('reports', prayer.id), { code: 'unreachable' });
	assert.deepEqual([phone.wall(), await countReports()], [[], 1]);
});
