import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import * as z from 'zod';

import { type Counts, countsSchema } from '@common/contract';

import type { Queries } from '../db/connection';
import type { Log } from '../log';

import { createCountTicker } from './count-ticker';

interface PeerCounts {
	readonly share: (counts: Counts) => void;
	/** The counts in a notification; none if this process sent it. */
	readonly read: (payload: string) => readonly Counts[];
	readonly stop: () => Promise<void>;
}

export const COUNTS_CHANNEL = 'prayer_counts';

// A NOTIFY holds under 8,000 bytes, and one prayer's counts take at most 117.
const BATCH_SIZE = 60;

const messageSchema = z.object({ sender: z.string(), batch: z.array(countsSchema) });

/** Carries counts to the other processes once a tick: a NOTIFY for each pray would queue every commit. */
export function createPeerCounts(queries: Queries, log: Log): PeerCounts {
	const sender = randomUUID();
	const ticker = createCountTicker(BATCH_SIZE, async (batch) => {
		const notify = sql`select pg_notify(${COUNTS_CHANNEL}, ${JSON.stringify({ sender, batch })})`;
		await queries
			.execute(notify)
			.catch((error: unknown) => log.warn({ err: error }, 'Could not share counts'));
	});

	return {
		share: ticker.add,
		read(payload) {
			const message = messageSchema.parse(JSON.parse(payload));
			return message.sender === sender ? [] : message.batch;
		},
		stop: ticker.stop,
	};
}
