import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { createUsers, type TestUser } from '../support/client';
import { eventually } from '../support/client-events';
import type { ScratchDatabase } from '../support/database';

import { assertCountsMatchRows } from './helpers';

/** Eight people who post and pray for each other without pause, noting what was acknowledged. */
export async function startLoad(url: string) {
	const posted: string[] = [];
	const prayed: string[] = [];
	const statuses = new Set<number>();
	let isRunning = true;

	async function attempt(call: Promise<{ status: number }>) {
		const { status } = await call.catch(() => ({ status: 0 }));
		statuses.add(status);
		if (status === 0 || status >= 500) await sleep(10);
		return status === 200 || status === 201;
	}

	async function keepBusy(user: TestUser) {
		while (isRunning) {
			const id = randomUUID();
			if (
				await attempt(user.call('POST', '/prayers', { id, text: 'Under load', lang: 'en' }))
			)
				posted.push(id);
			for (const recent of posted.slice(-4)) {
				if (await attempt(user.pray(recent))) prayed.push(`${recent}_${user.anonId}`);
			}
		}
	}

	const running = Promise.all((await createUsers(url, 8)).map(keepBusy));

	return {
		/** 0 stands for no answer. */
		statuses,
		waitForProgress() {
			const goal = prayed.length + 100;
			return eventually(() => assert.ok(prayed.length >= goal));
		},
		async stop() {
			isRunning = false;
			await running;
		},
		async assertNothingLost(database: ScratchDatabase) {
			const rows = await database.query(
				'select id::text from prayers union all select id from pray_actions',
			);
			const stored = new Set(rows.map(({ id }) => id));
			assert.deepEqual(
				[...posted, ...prayed].filter((id) => !stored.has(id)),
				[],
			);
			await assertCountsMatchRows(database);
		},
	};
}
