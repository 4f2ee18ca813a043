import { randomBytes } from 'node:crypto';

import { Pool } from 'pg';

import { addDatabase, addressDatabase, administer } from '../../dev/database';
import { readDevEnvironment } from '../../dev/settings';
import { parseConfig } from '../../server/config';

export type ScratchDatabase = ReturnType<typeof nameScratchDatabase>;

/** A database that does not exist yet, on the server that DATABASE_URL names. */
export function nameScratchDatabase() {
	const { databaseUrl } = parseConfig(readDevEnvironment());
	const url = addressDatabase(databaseUrl, `vela_test_${randomBytes(6).toString('hex')}`);
	const pool = new Pool({ connectionString: url, max: 2, idleTimeoutMillis: 1000 });
	// Dropping the database ends the connections that are still closing.
	pool.on('error', () => undefined);
	return {
		url,
		pool,
		query: async (sql: string, params?: unknown[]) => (await pool.query(sql, params)).rows,
		async drop() {
			await pool.end();
			await administer(url, (name) => `drop database if exists ${name} with (force)`);
		},
	};
}

export async function addScratchDatabase() {
	const database = nameScratchDatabase();
	await addDatabase(database.url);
	return database;
}
