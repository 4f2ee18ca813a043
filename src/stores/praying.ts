import { createStore } from 'zustand/vanilla';

import type { Api } from '@/services/api';
import type { Archive } from '@/services/archive';
import { inBatches } from '@/utils/batches';
import { isFailure } from '@/utils/failure';
import { without } from '@/utils/maps';
import type { WallChange } from '@/utils/wall-list';
import { type Counts, idSchema } from '@common/contract';

import type { Readable } from './readable';
import type { RhythmStore } from './rhythm';

interface PrayingState {
	readonly prayedIds: ReadonlySet<string>;
	/** For each Pray under way, the least count to show. */
	readonly pending: ReadonlyMap<string, number>;
}

export interface PrayingStore extends Readable<PrayingState> {
	load(): Promise<void>;
	/** A failure undoes the tap. */
	pray(prayer: Counts): Promise<void>;
	remember(ids: readonly string[]): Promise<void>;
}

interface Needs {
	readonly api: Api;
	readonly archive: Archive;
	readonly rhythm: RhythmStore;
	readonly pulse: () => void;
	readonly publish: (change: WallChange) => void;
}

export function createPrayingStore({ api, archive, rhythm, pulse, publish }: Needs): PrayingStore {
	const shelf = archive.shelf({ name: 'prayed', schema: idSchema, idOf: (id) => id });
	const store = createStore<PrayingState>(() => ({ prayedIds: new Set(), pending: new Map() }));

	function remember(ids: readonly string[]): Promise<void> {
		store.setState(({ prayedIds }) => ({ prayedIds: new Set([...prayedIds, ...ids]) }));
		return inBatches(ids, shelf.write);
	}

	async function send(id: string): Promise<void> {
		try {
			publish({ type: 'counts', counts: [await api.pray(id)] });
		} catch (error) {
			if (isFailure(error, 'not_found')) publish({ type: 'removed', id });
			// An earlier try landed and its answer was lost. The live wall brings the count.
			if (!isFailure(error, 'already_prayed')) throw error;
		}
	}

	return {
		...store,
		remember,
		async load() {
			store.setState({ prayedIds: new Set(await shelf.ids()) });
		},
		async pray({ id, prayCount }) {
			const { prayedIds, pending } = store.getState();
			if (prayedIds.has(id) || pending.has(id)) return;
			store.setState({ pending: new Map(pending).set(id, prayCount + 1) });
			pulse();
			try {
				await send(id);
				await Promise.all([remember([id]), rhythm.creditPray()]);
			} finally {
				store.setState((state) => ({ pending: without(state.pending, id) }));
			}
		},
	};
}
