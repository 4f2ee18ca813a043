import { subDays } from 'date-fns/subDays';
import { createStore } from 'zustand/vanilla';

import type { Api } from '@/services/api';
import { amend, type WallChange } from '@/utils/wall-list';
import type { Prayer } from '@common/contract';

import type { IdentityStore } from './identity';
import type { PrayingStore } from './praying';
import type { Readable } from './readable';
import type { SafetyStore } from './safety';
import type { SettingsStore } from './settings';
import type { WallStore } from './wall';

const RECENT_DAYS = 30;
/** The server rotates its ties, so asking again gets past a list that was all passed over. */
const MAX_ASKS = 3;

interface QuietTimeState {
	readonly phase: 'loading' | 'praying' | 'finished' | 'empty' | 'failed';
	/** The first is on screen. */
	readonly queue: readonly Prayer[];
	readonly done: number;
	readonly total: number;
}

export interface QuietTimeStore extends Readable<QuietTimeState> {
	/** Starts a round as long as the daily goal. */
	begin(): Promise<void>;
	retry(): Promise<void>;
	/** Moves past a prayer, counting it if it was prayed for. */
	advance(id: string): void;
	end(): void;
	apply(change: WallChange): void;
}

interface Needs {
	readonly api: Api;
	readonly identity: IdentityStore;
	readonly praying: PrayingStore;
	readonly safety: SafetyStore;
	readonly settings: SettingsStore;
	readonly wall: WallStore;
}

export function createQuietTimeStore({
	api,
	identity,
	praying,
	safety,
	settings,
	wall,
}: Needs): QuietTimeStore {
	const store = createStore<QuietTimeState>(() => ({
		phase: 'loading',
		queue: [],
		done: 0,
		total: 0,
	}));
	const { getState, setState } = store;
	const passed = new Set<string>();
	let turn = 0;

	function isOpen(prayer: Prayer): boolean {
		const isOwn = prayer.authorKey === identity.getState().authorKey;
		return (
			!isOwn &&
			safety.allows(prayer) &&
			!passed.has(prayer.id) &&
			!praying.getState().prayedIds.has(prayer.id)
		);
	}

	async function findPrayers(): Promise<readonly Prayer[]> {
		for (let ask = 0; ask < MAX_ASKS; ask++) {
			const offered = await api.quietTime(identity.getState().language);
			const open = offered.filter(isOpen);
			if (open.length > 0 || offered.length === 0) return open;
		}
		// The server knows nothing of blocks and skips, and they fill all that it offers.
		const since = subDays(new Date(), RECENT_DAYS).toISOString();
		const recent = wall.getState().list.prayers.filter((prayer) => prayer.createdAt > since);
		return recent.filter(isOpen).sort((a, b) => a.prayCount - b.prayCount);
	}

	async function fill(): Promise<void> {
		const mine = ++turn;
		setState({ phase: 'loading', queue: [] });
		try {
			const queue = await findPrayers();
			if (mine === turn) setState({ queue, phase: queue.length > 0 ? 'praying' : 'empty' });
		} catch {
			if (mine === turn) setState({ phase: 'failed' });
		}
	}

	function setQueue(queue: readonly Prayer[]): void {
		if (getState().phase !== 'praying' || queue === getState().queue) return;
		if (queue.length > 0) setState({ queue });
		else void fill();
	}

	for (const list of [safety.hides, safety.blocks, safety.reports]) {
		list.subscribe(() => setQueue(getState().queue.filter(safety.allows)));
	}

	return {
		...store,
		retry: fill,
		begin() {
			setState({ done: 0, total: settings.getState().goal });
			return fill();
		},
		advance(id) {
			if (passed.has(id)) return;
			passed.add(id);
			const done = getState().done + Number(praying.getState().prayedIds.has(id));
			setState({ done });
			if (done >= getState().total) setState({ phase: 'finished', queue: [] });
			else setQueue(getState().queue.filter(isOpen));
		},
		end() {
			turn++;
			passed.clear();
			setState(store.getInitialState());
		},
		apply: (change) => setQueue(amend(getState().queue, change)),
	};
}
