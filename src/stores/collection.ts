import { createStore } from 'zustand/vanilla';

import type { Archive, ShelfPlan } from '@/services/archive';
import { inBatches, type ProgressListener } from '@/utils/batches';

import type { Readable } from './readable';

/**
 * `byId` is one map for the collection's life, so that a save costs the same at any size.
 * The state object is new after each change: depend on it, or on one record, never on the map.
 */
export interface CollectionState<Item> {
	readonly byId: ReadonlyMap<string, Item>;
	readonly damagedIds: readonly string[];
	readonly isLoaded: boolean;
}

export interface Collection<Item> extends Readable<CollectionState<Item>> {
	/** Reads storage the first time. */
	load(): Promise<void>;
	idsAtLaunch(): Promise<readonly string[]>;
	get(id: string): Item | undefined;
	all(): Item[];
	/** Shows the records once they are stored. */
	save(items: readonly Item[], onProgress?: ProgressListener): Promise<void>;
	/** Shows the records at once, and keeps them in memory even if storing them fails. */
	hold(...items: readonly Item[]): Promise<void>;
	remove(id: string): Promise<void>;
	/** Takes the record out of memory at once, even if removing it from storage fails. */
	drop(id: string): Promise<void>;
}

/** A shelf of stored records, mirrored in memory. */
export function createCollection<Item>(archive: Archive, plan: ShelfPlan<Item>): Collection<Item> {
	const shelf = archive.shelf(plan);
	const byId = new Map<string, Item>();
	const store = createStore<CollectionState<Item>>(() => ({
		byId,
		damagedIds: [],
		isLoaded: false,
	}));
	let loading: Promise<void> | undefined;

	function show(items: readonly Item[]): void {
		for (const item of items) byId.set(plan.idOf(item), item);
	}

	async function read(): Promise<void> {
		const { items, damagedIds } = await shelf.readAll();
		// What was saved during the read is newer than what the read found.
		show(items.filter((item) => !byId.has(plan.idOf(item))));
		store.setState({ damagedIds, isLoaded: true });
	}

	const load = (): Promise<void> => (loading ??= read());

	return {
		...store,
		load,
		idsAtLaunch: shelf.ids,
		get: (id) => byId.get(id),
		all: () => [...byId.values()],
		async save(items, onProgress) {
			if (items.length === 0) return;
			try {
				await inBatches(
					items,
					(batch) => shelf.write(batch).then(() => show(batch)),
					onProgress,
				);
			} finally {
				store.setState({});
			}
		},
		hold(...items) {
			show(items);
			store.setState({});
			return inBatches(items, shelf.write);
		},
		drop(id) {
			byId.delete(id);
			store.setState({});
			return shelf.remove(id);
		},
		async remove(id) {
			if (!store.getState().isLoaded) await load();
			const removed = byId.get(id);
			await shelf.remove(id);
			if (byId.get(id) === removed) byId.delete(id);
			store.setState({});
		},
	};
}
