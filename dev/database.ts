import { drizzle } from 'drizzle-orm/node-postgres';
import { Client, escapeIdentifier } from 'pg';

import { MIGRATIONS_FOLDER } from '../server/app';
import { applyMigrations, MISSING_DATABASE, withSetupClient } from '../server/db/setup';
import { readErrorCode } from '../server/startup-failure';

import { addSamplePrayers } from './samples';

/** The address of another database on the same server. */
export function addressDatabase(databaseUrl: string, name: string): string {
	const url = new URL(databaseUrl);
	url.pathname = `/${name}`;
	return url.href;
}

/** Runs a statement that cannot run inside the database that it is about. */
export async function administer(
	databaseUrl: string,
	write: (quotedName: string) => string,
): Promise<void> {
	const name = escapeIdentifier(new Client(databaseUrl).database ?? '');
	await withSetupClient(addressDatabase(databaseUrl, 'postgres'), (client) =>
		client.query(write(name)),
	);
}

export function addDatabase(databaseUrl: string): Promise<void> {
	return administer(
		databaseUrl,
		(name) => `create database ${name} template template0 encoding 'UTF8'`,
	);
}

async function migrateWithSamples(client: Client): Promise<void> {
	const { rowCount } = await client.query("select where to_regclass('prayers') is null");
	await applyMigrations(client, MIGRATIONS_FOLDER);
	if (rowCount === 1) await addSamplePrayers(drizzle(client));
}

/** Creates the database if it is missing, and gives a new one its sample prayers. */
export async function prepareDevDatabase(databaseUrl: string): Promise<void> {
	try {
		await withSetupClient(databaseUrl, migrateWithSamples);
	} catch (error) {
		const isMissing = error instanceof Error && readErrorCode(error.cause) === MISSING_DATABASE;
		if (!isMissing) throw error;
		await addDatabase(databaseUrl);
		await withSetupClient(databaseUrl, migrateWithSamples);
	}
}
