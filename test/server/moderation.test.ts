import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { createUser, createUsers } from '../support/client';
import { eventually, watchWall } from '../support/client-events';

import {
	assertRefused,
	atOnce,
	findOnWall,
	holdOpen,
	postAsStranger,
	readRow,
	reportThrice,
	shareServer,
	tally,
} from './helpers';

describe('reports and moderation', () => {
	const server = shareServer();
	const moderate = (action: string, id: string) =>
		server.query(`select moderation.${action}($1)`, [id]);
	const readQueue = (...ids: string[]) =>
		server.query('select * from moderation.queue where prayer_id = any($1)', [ids]);
	const draft = () => ({ id: randomUUID(), text: 'Again', lang: 'en' });

	async function assertState(id: string, status: string, reportCount: number) {
		const row = await readRow(server, id);
		assert.deepEqual([row.status, row.report_count], [status, reportCount]);
	}

	it('hides a prayer for three reports at once, and tells its author', async (t) => {
		const heard = await watchWall(t, server.url);
		const { author, id } = await postAsStranger(server.url);
		assert.ok(await findOnWall(server.url, id));
		const [reporter] = await reportThrice(server.url, id);
		assert.equal(await findOnWall(server.url, id), undefined);
		assert.equal((await reporter.report(id)).status, 204);
		assert.equal(
			(await author.call('GET', '/me/prayers')).body.prayers[0].status,
			'underReview',
		);
		await eventually(() => assert.ok(heard.removed.includes(id)));
	});

	it('counts report, undo, report once', async () => {
		const { id } = await postAsStranger(server.url);
		const user = await createUser(server.url);
		assert.deepEqual(tally(await atOnce(5, () => user.report(id))), { 204: 5 });
		await assertState(id, 'visible', 1);
		assert.deepEqual(
			tally(await atOnce(5, () => user.call('DELETE', `/prayers/${id}/report`))),
			{ 204: 5 },
		);
		await assertState(id, 'visible', 0);
		await user.report(id, 'harmful');
		await assertState(id, 'visible', 1);
		assert.deepEqual((await readQueue(id))[0].reasons, ['harmful']);
	});

	it('refuses a report of one’s own prayer or of none, and undoes one of none', async () => {
		const { author, id } = await postAsStranger(server.url);
		assertRefused(await author.report(id), 'own_prayer');
		assertRefused(await author.report(randomUUID()), 'not_found');
		assert.equal((await author.call('DELETE', `/prayers/${randomUUID()}/report`)).status, 204);
	});

	it('does not republish when reporters undo or leave', async () => {
		const { id } = await postAsStranger(server.url);
		const [first, second] = await reportThrice(server.url, id);
		await first.call('DELETE', `/prayers/${id}/report`);
		await second.call('DELETE', '/me');
		await assertState(id, 'underReview', 1);
	});

	for (const approval of [
		'select moderation.approve($1)',
		"update prayers set status = 'visible' where id = $1",
	]) {
		it(`is not hidden again by the same three after: ${approval}`, async (t) => {
			const { id } = await postAsStranger(server.url);
			const reporters = await reportThrice(server.url, id);
			const heard = await watchWall(t, server.url);
			await server.query(approval, [id]);
			await eventually(() => assert.ok(heard.added.some((prayer) => prayer.id === id)));
			assert.ok(await findOnWall(server.url, id));
			for (const reporter of reporters) {
				await reporter.call('DELETE', `/prayers/${id}/report`);
				await reporter.report(id);
			}
			await assertState(id, 'visible', 0);
			assert.deepEqual(await readQueue(id), []);
			await reportThrice(server.url, id);
			await assertState(id, 'underReview', 3);
		});
	}

	it('lists the queue oldest first, and removes a prayer from it and from phones', async (t) => {
		const older = await postAsStranger(server.url, 'Older');
		const newer = await postAsStranger(server.url, 'Newer');
		const reporter = await createUser(server.url);
		await reportThrice(server.url, newer.id);
		await reporter.report(older.id);
		const queue = await readQueue(newer.id, older.id);
		assert.deepEqual(
			queue.map(({ text }) => text),
			['Older', 'Newer'],
		);
		assert.deepEqual(queue[0], {
			prayer_id: older.id,
			author_id: older.author.anonId,
			text: 'Older',
			status: 'visible',
			report_count: 1,
			reasons: ['spam'],
			reporter_ids: [reporter.anonId],
		});

		const heard = await watchWall(t, server.url);
		await moderate('remove', older.id);
		await eventually(() => assert.ok(heard.removed.includes(older.id)));
		await reportThrice(server.url, older.id);
		await assertState(older.id, 'removed', 4);
		assert.deepEqual(await readQueue(older.id), []);
	});

	it('lets a banned identity read, pray and delete, but not post or report', async () => {
		const { author, id } = await postAsStranger(server.url);
		const other = await postAsStranger(server.url);
		await moderate('ban', author.anonId);
		await assertState(id, 'removed', 0);
		assertRefused(await author.call('POST', '/prayers', draft()), 'banned');
		assertRefused(await author.report(other.id), 'banned');
		assert.equal((await author.pray(other.id)).status, 200);
		assert.equal((await author.call('GET', '/me/prayers')).body.prayers[0].status, 'removed');
		assert.equal((await author.call('DELETE', `/prayers/${id}`)).status, 204);
		await moderate('unban', author.anonId);
		assert.equal((await author.call('POST', '/prayers', draft())).status, 201);
	});

	it('refuses a post that arrives during the ban', async () => {
		const { author } = await postAsStranger(server.url);
		const ban = await holdOpen(server.database, 'select moderation.ban($1)', [author.anonId]);
		const posting = author.call('POST', '/prayers', draft());
		await ban.waitForBlocked(1).finally(ban.commit);
		assertRefused(await posting, 'banned');
	});

	it('dismisses a person’s reports, and restores what no one else reported', async () => {
		const [wronged, disputed] = await atOnce(2, () => postAsStranger(server.url));
		const [honest, ...gang] = await createUsers(server.url, 4);
		await honest.report(disputed.id);
		await Promise.all(
			gang.flatMap((user) => [user.report(wronged.id), user.report(disputed.id)]),
		);
		for (const user of gang) await moderate('dismiss_reports_by', user.anonId);
		await Promise.all(gang.map((user) => user.report(wronged.id)));
		await assertState(wronged.id, 'visible', 0);
		await assertState(disputed.id, 'underReview', 1);
	});

	it('never waits for an author who is leaving, which would deadlock', async (t) => {
		const { author, id } = await postAsStranger(server.url);
		const leaving = await holdOpen(server.database, 'select lock_identity($1)', [
			author.anonId,
		]);
		t.after(leaving.commit);
		const hurry = (action: string, target: string) =>
			server.query(`set local lock_timeout = '4s'; select moderation.${action}('${target}')`);
		await reportThrice(server.url, id);
		await hurry('approve', id);
		for (const { anonId } of await reportThrice(server.url, id))
			await hurry('dismiss_reports_by', anonId);
		await assertState(id, 'visible', 0);
		const user = await createUser(server.url);
		assert.deepEqual(
			tally([
				await user.pray(id),
				await user.buy(id),
				await user.report(id),
				await user.call('DELETE', '/me'),
			]),
			{ 200: 2, 204: 2 },
		);
	});

	it('says so when an id matches nothing', async () => {
		for (const action of ['approve', 'remove', 'ban', 'unban', 'dismiss_reports_by']) {
			await assert.rejects(moderate(action, randomUUID()), /No (prayer|identity) has the id/);
		}
	});

	it('shows a moderator the queue and no table', async (t) => {
		const [login] = await server.query(
			'select rolsuper or rolcreaterole as can from pg_roles where rolname = current_user',
		);
		if (!login.can) return t.skip('The login in DATABASE_URL cannot create roles');
		const { id } = await postAsStranger(server.url);
		await reportThrice(server.url, id);
		// Roles belong to the whole server, so this one lives in a transaction that never commits.
		const role = `moderator_${id.slice(0, 8)}`;
		const client = await server.database.pool.connect();
		t.after(() => client.release(true));
		await client.query(`
			begin;
			create role ${role};
			grant ${role} to current_user;
			grant usage on schema moderation to ${role};
			grant select on moderation.queue to ${role};
			grant execute on all functions in schema moderation to ${role};
			set role ${role}`);
		const approve =
			'select moderation.approve(prayer_id) from moderation.queue where prayer_id = $1';
		assert.equal((await client.query(approve, [id])).rowCount, 1);
		assert.equal((await client.query(approve, [id])).rowCount, 0);
		const tables = await server.query(
			"select tablename from pg_tables where schemaname = 'public'",
		);
		const forbidden = [
			...tables.map(({ tablename }) => `select from ${tablename}`),
			`select erase_identity('${id}')`,
		];
		for (const statement of forbidden) {
			await assert.rejects(client.query(`savepoint attempt; ${statement}`), {
				code: '42501',
			});
			await client.query('rollback to attempt');
		}
	});
});
