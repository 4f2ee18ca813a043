import { buildDevApp } from '../../dev/server-app';
import { DEV_DEFAULTS } from '../../dev/settings';
import { type Environment, parseConfig } from '../../server/config';
import type { ServerPorts } from '../../server/ports';

import { addScratchDatabase, type ScratchDatabase } from './database';

export interface ServerOptions {
	/** A free one by default. */
	readonly port?: number;
	/** As the environment would give them, such as `{ RATE_LIMIT_SCALE: '1' }`. */
	readonly settings?: Environment;
	/** Laid over the dev stand-ins; `undefined` takes one away. */
	readonly ports?: ServerPorts;
	/** A database to share or to come back to. `stop` leaves it in place. */
	readonly database?: ScratchDatabase;
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

export function buildTestSettings(databaseUrl: string, port = 0) {
	return {
		DATABASE_URL: databaseUrl,
		IDENTITY_KEY: DEV_DEFAULTS.IDENTITY_KEY,
		HOST: '127.0.0.1',
		PORT: String(port),
		RATE_LIMIT_SCALE: '100000',
	};
}

/** The dev server, in this process, on a scratch database. Its log goes to `logLines`. */
export async function startServer(options: ServerOptions = {}) {
	const database = options.database ?? (await addScratchDatabase());
	const logLines: string[] = [];
	let app: Awaited<ReturnType<typeof buildDevApp>> | undefined;
	let stopping: Promise<void> | undefined;

	async function close() {
		await app?.close();
		if (!options.database) await database.drop();
	}

	try {
		const config = parseConfig({
			...buildTestSettings(database.url, options.port),
			...options.settings,
		});
		app = await buildDevApp({
			config,
			createPorts: () => options.ports ?? {},
			logStream: { write: (line) => logLines.push(line) },
		});
		return {
			url: await app.listen({ host: config.host, port: config.port }),
			database,
			databaseUrl: database.url,
			query: database.query,
			logLines,
			stop: () => (stopping ??= close()),
		};
	} catch (error) {
		await close();
		throw error;
	}
}
