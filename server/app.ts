import path from 'node:path';

import { fastify, type FastifyInstance, LogController } from 'fastify';
import type { Server as SocketServer } from 'socket.io';

import type { ServerConfig } from './config';
import { openPool } from './db/connection';
import { applyMigrations, withSetupClient } from './db/setup';
import { drainOnClose } from './draining';
import { buildLogOptions, type Log, type LogStream } from './log';
import type { ServerPorts } from './ports';
import { startLiveWall } from './realtime/live-wall';
import { attachSockets } from './realtime/sockets';
import { addRoutes } from './routes';
import { answerError } from './routes/errors';
import type { ServiceContext } from './services/context';
import { openKeyring } from './services/keyring';
import { createOfferRanker } from './services/offer-ranker';
import { createRateLimits } from './services/rate-limits';

export interface AppOptions {
	readonly config: ServerConfig;
	readonly createPorts?: (host: { readonly io: SocketServer; readonly log: Log }) => ServerPorts;
	/** Standard output by default. */
	readonly logStream?: LogStream;
}

/** Beside the server's folder, in the repository and in a build alike. */
export const MIGRATIONS_FOLDER = path.join(__dirname, '..', 'drizzle');

const BODY_LIMIT_BYTES = 16 * 1024;

function createFastify({ config, logStream }: AppOptions): FastifyInstance {
	const app = fastify({
		logger: buildLogOptions(logStream),
		logController: new LogController({ disableRequestLogging: true }),
		childLoggerFactory: (logger) => logger,
		bodyLimit: BODY_LIMIT_BYTES,
		requestTimeout: 30_000,
		trustProxy: config.trustedProxies.length > 0 && [...config.trustedProxies],
		frameworkErrors: answerError,
		return503OnClosing: false,
	});
	drainOnClose(app);
	return app;
}

async function openContext(
	app: FastifyInstance,
	{ config, createPorts }: AppOptions,
): Promise<ServiceContext> {
	const { log } = app;
	const { databaseUrl } = config;
	const database = openPool(databaseUrl, log);
	app.addHook('onClose', () => database.$client.end());
	const keyring = await openKeyring(database, config.identityKey);
	const sockets = attachSockets(app.server);
	app.addHook('preClose', async () => sockets.close());
	const wall = await startLiveWall({ database, databaseUrl, sockets, log });
	app.addHook('onClose', wall.stop);
	return {
		database,
		wall,
		keyring,
		limits: createRateLimits(config.rateLimitScale),
		rankOffers: createOfferRanker(),
		ports: createPorts?.({ io: sockets.io, log }) ?? {},
		log,
	};
}

/** Migrates the database and builds a server that is ready to listen. */
export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
	await withSetupClient(options.config.databaseUrl, (client) =>
		applyMigrations(client, MIGRATIONS_FOLDER),
	);
	const app = createFastify(options);
	try {
		addRoutes(app, await openContext(app, options));
	} catch (error) {
		await app.close();
		throw error;
	}
	return app;
}
