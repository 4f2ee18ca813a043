import assert from 'node:assert/strict';
import { after, before, type TestContext } from 'node:test';

import { ERROR_STATUSES, type ErrorCode } from '@common/contract';

import { createUser, createUsers, readWall } from '../support/client';
import { eventually } from '../support/client-events';
import type { ScratchDatabase } from '../support/database';
import { type ServerOptions, startServer, type TestServer } from '../support/server';

type Queryable = Pick<ScratchDatabase, 'query'>;

/** One server for all the tests of a `describe`. */
export function shareServer(options?: ServerOptions) {
	const server = {} as TestServer;
	before(async () => void Object.assign(server, await startServer(options)));
	after(() => server.stop());
	return server;
}

/** A server for one test. */
export async function ownServer(t: TestContext, options?: ServerOptions) {
	const server = await startServer(options);
	t.after(server.stop);
	return server;
}

export function atOnce<Result>(count: number, act: (index: number) => Promise<Result>) {
	return Promise.all(Array.from({ length: count }, (_, index) => act(index)));
}

export function tally(answers: readonly { status: number }[]) {
	const statuses: Record<number, number> = {};
	for (const { status } of answers) statuses[status] = (statuses[status] ?? 0) + 1;
	return statuses;
}

export function assertRefused(
	answer: { status: number; body?: { error?: string; message?: string } },
	code: ErrorCode,
) {
	assert.deepEqual([answer.status, answer.body?.error], [ERROR_STATUSES[code], code]);
	assert.ok(answer.body?.message);
}

export async function postAsStranger(url: string, text = 'For a quiet night') {
	const author = await createUser(url);
	const prayer = await author.post(text);
	return { author, prayer, id: prayer.id };
}

export async function reportThrice(url: string, id: string) {
	const reporters = await createUsers(url, 3);
	assert.deepEqual(tally(await Promise.all(reporters.map((user) => user.report(id)))), {
		204: 3,
	});
	return reporters;
}

export async function findOnWall(url: string, id: string) {
	return (await readWall(url)).prayers.find((prayer) => prayer.id === id);
}

export async function readRow({ query }: Queryable, id: string) {
	return (await query('select * from prayers where id = $1', [id]))[0];
}

/** Adds prayers by one new author. `age` is an SQL interval expression. Returns their ids. */
export async function insertPrayers(
	{ query }: Queryable,
	{ count = 1, lang = 'en', prayCount = 0, age = "random() * interval '1 day'" },
) {
	const rows = await query(
		`with author as (insert into identities values (gen_random_uuid()) returning anon_id)
		insert into prayers (id, author_id, text, lang, pray_count, created_at)
		select gen_random_uuid(), anon_id, 'Prayer ' || n, $2, $3, now() - ${age}
		from author, generate_series(1, $1) as n returning id`,
		[count, lang, prayCount],
	);
	return rows.map((row): string => row.id);
}

export async function assertCountsMatchRows({ query }: Queryable) {
	const wrong = await query(`
		select id from prayers
		where pray_count <> (select count(*) from pray_actions where prayer_id = prayers.id)
			or report_count <> (select count(*) from reports where prayer_id = prayers.id and active and not overruled)`);
	assert.deepEqual(wrong, []);
}

/** Runs the statement in a transaction that stays open, so that requests queue behind its locks. */
export async function holdOpen(database: ScratchDatabase, sql: string, params: unknown[]) {
	const client = await database.pool.connect();
	await client.query('begin');
	await client.query(sql, params);
	return {
		waitForBlocked: (count: number) =>
			eventually(async () => {
				const blocked = await database.query(
					"select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
				);
				assert.equal(blocked.length, count);
			}),
		commit: () => client.query('commit').finally(() => client.release()),
	};
}

/** A push gateway that keeps the arguments of each call. */
export function recordPushes() {
	const registrations: unknown[] = [];
	const notices: unknown[] = [];
	return {
		registrations,
		notices,
		register: async (...call: unknown[]) => void registrations.push(call),
		notifyPrayed: async (...call: unknown[]) => void notices.push(call),
	};
}
