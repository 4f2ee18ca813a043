import { setImmediate as yieldToRequests } from 'node:timers/promises';

import type { Prayer } from '@common/contract';

import type { Queries } from '../db/connection';
import { readVisiblePrayers } from '../db/prayer-rows';

const BATCH_SIZE = 200;

/**
 * Takes the ids of changed prayers and announces each as it now stands, in the order they came.
 * A prayer that is off the wall is announced as undefined.
 */
export function createAnnouncer(
	queries: Queries,
	announce: (id: string, prayer: Prayer | undefined) => void,
): (id: string) => Promise<void> {
	const waiting: string[] = [];
	let isDraining = false;

	return async (changedId) => {
		waiting.push(changedId);
		if (isDraining) return;
		isDraining = true;
		while (waiting.length > 0) {
			const ids = waiting.splice(0, BATCH_SIZE);
			const visible = await readVisiblePrayers(queries, ids);
			for (const id of new Set(ids)) {
				announce(id, visible.get(id));
				await yieldToRequests();
			}
		}
		isDraining = false;
	};
}
