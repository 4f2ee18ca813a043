import type { Counts } from '@common/contract';

import type { Queries } from '../db/connection';
import { readWallPage } from '../db/prayer-rows';
import type { Log } from '../log';

import { createAnnouncer } from './announcer';
import { createAudience } from './audience';
import { createFirstPage } from './first-page';
import { startListener } from './listener';
import { COUNTS_CHANNEL, createPeerCounts } from './peer-counts';
import type { WallSockets } from './sockets';

export interface LiveWall {
	readonly readFirstPage: () => Promise<Buffer>;
	/** Call after adding or removing a prayer, so that this process's next answer shows it. */
	readonly dropFirstPage: () => void;
	readonly publishCounts: (counts: Counts) => void;
	readonly stop: () => Promise<void>;
}

interface LiveWallOptions {
	readonly database: Queries;
	readonly databaseUrl: string;
	readonly sockets: WallSockets;
	readonly log: Log;
}

/** The trigger on `prayers` sends ids here. */
const CHANGES_CHANNEL = 'prayer_changes';
const SWEEP_INTERVAL_MS = 5000;

export async function startLiveWall({
	database,
	databaseUrl,
	sockets,
	log,
}: LiveWallOptions): Promise<LiveWall> {
	const firstPage = createFirstPage(() => readWallPage(database));
	const audience = createAudience(sockets);
	const peers = createPeerCounts(database, log);
	let isListening = true;

	function hearCounts(counts: Counts): void {
		firstPage.raise(counts);
		audience.tellCounts(counts);
	}

	/** Finds the counts that a process committed and did not live to share. */
	async function sweep(): Promise<void> {
		try {
			firstPage.drop();
			(await readWallPage(database)).prayers.forEach(hearCounts);
		} catch (error) {
			log.warn({ err: error }, 'Could not reread the first page');
		}
	}

	const stopListener = await startListener({
		databaseUrl,
		subscribe(queries) {
			const announce = createAnnouncer(queries, audience.tellChange);
			return {
				[COUNTS_CHANNEL]: async (payload) => peers.read(payload).forEach(hearCounts),
				[CHANGES_CHANNEL]: (id) => {
					firstPage.drop();
					return announce(id);
				},
			};
		},
		onLost(error) {
			isListening = false;
			log.warn({ err: error }, 'Lost the database listener');
		},
		// Notifications are never replayed, so whatever was built on them starts again.
		onBack() {
			isListening = true;
			firstPage.drop();
			sockets.reset();
			log.info('The database listener is back');
		},
	});
	const sweeper = setInterval(sweep, SWEEP_INTERVAL_MS);

	return {
		readFirstPage() {
			if (!isListening) firstPage.drop();
			return firstPage.read();
		},
		dropFirstPage: firstPage.drop,
		publishCounts(counts) {
			hearCounts(counts);
			peers.share(counts);
		},
		async stop() {
			clearInterval(sweeper);
			await Promise.all([stopListener(), peers.stop()]);
			audience.stop();
		},
	};
}
