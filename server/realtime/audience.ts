import { LRUCache } from 'lru-cache';

import type { Counts, Prayer } from '@common/contract';
import { raiseCounts } from '@common/counts';

import { zeroCounts } from '../db/prayer-rows';

import { createCountTicker } from './count-ticker';
import type { WallSockets } from './sockets';

interface Audience {
	/** Sends the counts with the next tick, if they are news. */
	readonly tellCounts: (counts: Counts) => void;
	readonly tellChange: (id: string, prayer: Prayer | undefined) => void;
	readonly stop: () => Promise<void>;
}

const REMEMBERED_PRAYERS = 5000;
// A Socket.IO client drops the link over a packet of more than 100 elements, the name included.
const COUNTS_PER_EVENT = 99;

/** The phones connected to this process, and the counts that they have been told. */
export function createAudience(sockets: WallSockets): Audience {
	const told = new LRUCache<string, Counts>({ max: REMEMBERED_PRAYERS });
	const ticker = createCountTicker(COUNTS_PER_EVENT, sockets.emitCounts);

	return {
		tellCounts(counts) {
			const known = told.get(counts.id) ?? zeroCounts(counts.id);
			const raised = raiseCounts(known, counts);
			if (raised === known) return;
			told.set(counts.id, raised);
			ticker.add(raised);
		},
		tellChange(id, prayer) {
			// A count may have gone out between the reading of the row and now.
			if (prayer) sockets.emit('prayer:new', raiseCounts(prayer, told.get(id) ?? prayer));
			else sockets.emit('prayer:removed', { id });
		},
		stop: ticker.stop,
	};
}
