import { createStore } from 'zustand/vanilla';

import type { Ports } from '@/ports';
import { wipeArchive } from '@/services/archive';
import { eraseCredentials, readCredentials } from '@/services/keychain';
import { leaveForNextTime } from '@/utils/failure';

import { startChores } from './chores';
import { createDeletionsStore } from './deletions';
import type { Readable } from './readable';
import { createStores, type Stores } from './stores';

interface AppState {
	/** Null until what the first screen needs has been read. */
	readonly stores: Stores | null;
	readonly hasFailed: boolean;
}

export interface AppStore extends Readable<AppState> {
	/** Never rejects: storage that cannot be read shows as `hasFailed`, and is left untouched. */
	start(): Promise<void>;
	stop(): void;
	deleteEverything(): Promise<void>;
}

export function createAppStore(ports: Ports): AppStore {
	const store = createStore<AppState>(() => ({ stores: null, hasFailed: false }));
	const deletions = createDeletionsStore(ports);
	let life = new AbortController();

	async function wipe(): Promise<void> {
		await Promise.all([
			wipeArchive(ports.storage),
			ports.notifications.clear(),
			ports.files.eraseCopies(),
			ports.lock.setSwitcherCover(false).catch(leaveForNextTime),
		]);
		// Last: while the identity is both here and listed for deletion, a launch wipes again.
		await eraseCredentials(ports.secrets);
	}

	async function isWipeUnfinished(): Promise<boolean> {
		const credentials = await readCredentials(ports.secrets);
		return deletions.has(credentials?.anonId ?? '');
	}

	async function start(): Promise<void> {
		life.abort();
		life = new AbortController();
		const { signal } = life;
		try {
			if (await isWipeUnfinished().catch(leaveForNextTime)) await wipe();
			if (signal.aborted) return;
			const stores = createStores(ports, deletions, signal);
			const { identity, settings, wall, safety, praying, posting, journal } = stores;
			// Not the journal's entries or the day log, which the wall does not wait for.
			await Promise.all([
				...[identity, settings, safety, praying, posting].map((part) => part.load()),
				wall.loadCache(),
				journal.loadUnsaved(),
			]);
			if (signal.aborted) return;
			store.setState({ stores, hasFailed: false });
			startChores(stores, signal);
		} catch {
			if (!signal.aborted) store.setState({ stores: null, hasFailed: true });
		}
	}

	return {
		...store,
		start,
		stop: () => life.abort(),
		async deleteEverything() {
			const credentials = await store.getState().stores?.identity.credentials();
			if (!credentials) return;
			await deletions.add(credentials);
			life.abort();
			const isDeleted = await deletions.ask(credentials).then(() => true, leaveForNextTime);
			try {
				await wipe();
				if (isDeleted) await deletions.strike(credentials.anonId);
			} finally {
				await start();
			}
		},
	};
}
