import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

import { readErrorCode, StartupFailure } from '../startup-failure';

export const MISSING_DATABASE = '3D000';
const MISSING_PRIVILEGE = '42501';

function describeFailure(client: Client, error: unknown): string {
	const code = readErrorCode(error);
	const server = `PostgreSQL at ${client.host}:${client.port}`;
	if (code === MISSING_DATABASE) return `${server} has no database "${client.database}".`;
	if (code?.startsWith('28')) return `${server} refused the login of "${client.user}".`;
	const reason = error instanceof Error && error.message !== '' ? error.message : code;
	if (code === MISSING_PRIVILEGE) return `${server} refused "${client.user}": ${reason}.`;
	return `Cannot reach ${server} (${reason}).`;
}

function explainFailure(client: Client, cause: unknown): StartupFailure {
	const lines = [
		describeFailure(client, cause),
		'Set DATABASE_URL, in the environment or in .env, to postgres://user:password@host:port/database.',
		'The README says how to install and start PostgreSQL.',
	];
	return new StartupFailure(lines.join('\n'), { cause });
}

/** Runs start-up work on a connection of its own, with no limit on how long a query takes. */
export async function withSetupClient<Result>(
	databaseUrl: string,
	work: (client: Client) => Promise<Result>,
): Promise<Result> {
	const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
	// The query in hand rejects with the same error.
	client.on('error', () => undefined);
	try {
		await client
			.connect()
			.catch((error: unknown) => Promise.reject(explainFailure(client, error)));
		return await work(client);
	} catch (error) {
		const cause = error instanceof Error ? (error.cause ?? error) : error;
		throw readErrorCode(cause) === MISSING_PRIVILEGE ? explainFailure(client, cause) : error;
	} finally {
		await client.end();
	}
}

export async function applyMigrations(client: Client, migrationsFolder: string): Promise<void> {
	// Processes that start together take turns. The lock ends with the connection.
	await client.query("select pg_advisory_lock(hashtext('vela migrations'))");
	await migrate(drizzle(client), { migrationsFolder });
}
