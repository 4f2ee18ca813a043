import { setTimeout as sleep } from 'node:timers/promises';

import { drizzle } from 'drizzle-orm/node-postgres';
import { Client } from 'pg';

import type { Queries } from '../db/connection';

export type ChannelHandlers = Readonly<Record<string, (payload: string) => Promise<void>>>;

interface ListenerOptions {
	readonly databaseUrl: string;
	/** Called for each connection. Its own `queries` never wait behind a busy pool. */
	readonly subscribe: (queries: Queries) => ChannelHandlers;
	readonly onLost: (error: unknown) => void;
	readonly onBack: () => void;
}

interface Link {
	/** Resolves with the reason, once the link can no longer be trusted. */
	readonly lost: Promise<unknown>;
	readonly end: () => void;
}

const PING_INTERVAL_MS = 5000;
const TIMEOUT_MS = 2000;
const RETRY_MS = 500;

async function openLink({ databaseUrl, subscribe }: ListenerOptions): Promise<Link> {
	const client = new Client({
		connectionString: databaseUrl,
		application_name: 'vela listener',
		connectionTimeoutMillis: PING_INTERVAL_MS,
		query_timeout: TIMEOUT_MS,
	});
	const handlers = subscribe(drizzle(client));
	let end: (reason?: unknown) => void = () => undefined;
	// A connection can die without a word; only a query finds that out.
	const ping = setInterval(() => client.query('select 1').catch(end), PING_INTERVAL_MS);
	const lost = new Promise((resolve) => (end = resolve)).finally(() => {
		clearInterval(ping);
		void client.end();
	});
	client.on('error', end);
	client.on('notification', ({ channel, payload = '' }) =>
		handlers[channel]?.(payload).catch(end),
	);
	try {
		await client.connect();
		for (const channel of Object.keys(handlers)) await client.query(`listen ${channel}`);
	} catch (error) {
		end(error);
		throw error;
	}
	return { lost, end };
}

/** Keeps one LISTEN connection open, until the function that it returns is called. */
export async function startListener(options: ListenerOptions): Promise<() => Promise<void>> {
	let link: Link | null = await openLink(options);
	let isStopped = false;

	async function keepOpen(): Promise<void> {
		while (!isStopped) {
			if (link) {
				const reason = await link.lost;
				if (isStopped) return;
				options.onLost(reason);
			}
			await sleep(RETRY_MS);
			// The outage has been reported once; failed attempts add nothing.
			link = await openLink(options).catch(() => null);
			if (link) options.onBack();
		}
		link?.end();
	}

	const running = keepOpen();
	return () => {
		isStopped = true;
		link?.end();
		return running;
	};
}
