import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { DatabaseError, Pool } from 'pg';

import type { Log } from '../log';
import { Refusal, refuseAsUnavailable } from '../refusal';

export type Queries = NodePgDatabase;
export type Database = Queries & { readonly $client: Pool };

export const POOL_SIZE = 10;

// SQLSTATE classes that say "not now": connection, read-only standby, login, missing database,
// conflict, resources, lock timeout, shutdown and I/O.
const PASSING_FAULT = /^(08|25|28|3D|40|53|55|57|58)/;

export function openPool(databaseUrl: string, log: Log): Database {
	const pool = new Pool({
		connectionString: databaseUrl,
		application_name: 'vela',
		max: POOL_SIZE,
		connectionTimeoutMillis: 3000,
		query_timeout: 5000,
		lock_timeout: 4000,
		idle_in_transaction_session_timeout: 10_000,
	});
	// Unheard, either event would end the process. A busy client's query rejects as well.
	pool.on('error', (error) => log.warn({ err: error }, 'Lost an idle database connection'));
	pool.on('connect', (client) => client.on('error', () => undefined));
	return drizzle(pool);
}

export function isDatabaseOutage(error: unknown): boolean {
	if (!(error instanceof DrizzleQueryError)) return false;
	return !(error.cause instanceof DatabaseError) || PASSING_FAULT.test(error.cause.code ?? '');
}

/**
 * Drizzle's own transaction leaks its client when BEGIN fails and reuses it when ROLLBACK times
 * out. Here a client goes back to the pool only once its transaction is known to have ended.
 */
export async function inTransaction<Result>(
	database: Database,
	work: (transaction: Queries) => Promise<Result>,
): Promise<Result> {
	const client = await database.$client.connect().catch(refuseAsUnavailable);
	const transaction = drizzle(client);
	let hasEnded = false;
	try {
		await transaction.execute(sql`begin`);
		const result = await work(transaction);
		await transaction.execute(sql`commit`);
		hasEnded = true;
		return result;
	} catch (error) {
		if (!(error instanceof Refusal)) throw error;
		await transaction.execute(sql`rollback`);
		hasEnded = true;
		throw error;
	} finally {
		client.release(!hasEnded);
	}
}
