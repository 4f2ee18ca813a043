import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Api } from '@/services/api';
import type { Archive } from '@/services/archive';
import { leaveForNextTime } from '@/utils/failure';
import {
	appendPage,
	applyChange,
	isNewer,
	replaceTop,
	revealWaiting,
	type WallChange,
	type WallList,
} from '@/utils/wall-list';
import { PAGE_SIZE, prayerSchema, type WallPage } from '@common/contract';

import type { Readable } from './readable';

const MAX_CACHED = 2 * PAGE_SIZE;
const MAX_REFETCHED = 20 * PAGE_SIZE;
/** Paging stops here, which bounds the wall's memory. */
export const MAX_LOADED = 200 * PAGE_SIZE;
const CACHE_DELAY_MS = 1000;

interface WallState {
	readonly list: WallList;
	readonly isAtTop: boolean;
	/** The server has answered since launch, so an empty list is an empty wall. */
	readonly isFresh: boolean;
	readonly isOffline: boolean;
	readonly paging: 'idle' | 'loading' | 'failed';
	/** The prayer that last arrived live, which fades in. */
	readonly arrivedId: string | null;
	/** Grows each time that the list should scroll to its top. */
	readonly topRequests: number;
}

export interface WallStore extends Readable<WallState> {
	loadCache(): Promise<void>;
	/** Never rejects: a failure shows as `isOffline`. */
	refresh(): Promise<void>;
	loadMore(): Promise<void>;
	apply(change: WallChange): void;
	setAtTop(isAtTop: boolean): void;
	goToTop(): void;
	markOffline(): void;
}

export function createWallStore(api: Api, archive: Archive): WallStore {
	const cache = archive.slot('wall', z.array(prayerSchema));
	const store = createStore<WallState>(() => ({
		list: { prayers: [], waiting: [], nextCursor: null, hasGap: false },
		isAtTop: true,
		isFresh: false,
		isOffline: false,
		paging: 'idle',
		arrivedId: null,
		topRequests: 0,
	}));
	const { getState, setState } = store;
	const recordings = new Set<WallChange[]>();
	let cacheTimer: ReturnType<typeof setTimeout> | undefined;
	let [lastStarted, lastSettled] = [0, 0];

	function writeCache(): void {
		clearTimeout(cacheTimer);
		cacheTimer = undefined;
		const { waiting, prayers } = getState().list;
		cache
			.write([...waiting, ...prayers.slice(0, MAX_CACHED)].slice(0, MAX_CACHED))
			.catch(leaveForNextTime);
	}

	/** A page is older than the events that came while it was fetched, so they are applied again. */
	async function withReplay(
		fetchPage: () => Promise<WallPage>,
		merge: (page: WallPage) => WallList | null,
	): Promise<void> {
		const changes: WallChange[] = [];
		recordings.add(changes);
		try {
			const merged = merge(await fetchPage());
			if (merged === null) return;
			const { isAtTop } = getState();
			setState({
				list: changes.reduce((list, change) => applyChange(list, change, isAtTop), merged),
			});
		} finally {
			recordings.delete(changes);
		}
		closeGap();
	}

	function closeGap(): void {
		const { isAtTop, list } = getState();
		if (isAtTop && list.hasGap && recordings.size === 0) void refresh();
	}

	/** The first page, and for a reader further down the pages that they have open. */
	async function fetchTop(): Promise<WallPage> {
		let { prayers, nextCursor } = await api.wallPage(null);
		while (nextCursor !== null && prayers.length < MAX_REFETCHED && !getState().isAtTop) {
			const [end, tail] = [prayers.at(-1), getState().list.prayers.at(-1)];
			if (!end || !tail || !isNewer(end, tail)) break;
			const page = await api.wallPage(nextCursor);
			[prayers, nextCursor] = [[...prayers, ...page.prayers], page.nextCursor];
		}
		return { prayers, nextCursor };
	}

	async function refresh(): Promise<void> {
		const turn = ++lastStarted;
		const isOutdated = (): boolean => turn < lastSettled;
		try {
			await withReplay(fetchTop, (page) =>
				isOutdated() ? null : replaceTop(getState().list, page, getState().isAtTop),
			);
			if (isOutdated()) return;
			lastSettled = turn;
			setState(({ paging }) => ({
				isFresh: true,
				isOffline: false,
				paging: paging === 'failed' ? 'idle' : paging,
			}));
			writeCache();
		} catch {
			if (!isOutdated()) setState({ isOffline: true });
		}
	}

	function setAtTop(isAtTop: boolean): void {
		if (isAtTop === getState().isAtTop) return;
		setState(({ list }) => ({ isAtTop, list: isAtTop ? revealWaiting(list) : list }));
		if (isAtTop && getState().list.hasGap) void refresh();
	}

	return {
		...store,
		refresh,
		setAtTop,
		async loadCache() {
			const prayers = (await cache.read().catch(leaveForNextTime)) ?? [];
			setState(({ list }) => ({ list: { ...list, prayers } }));
		},
		async loadMore() {
			const { list, paging, isOffline } = getState();
			const cursor = list.nextCursor;
			if (
				cursor === null ||
				paging === 'loading' ||
				isOffline ||
				list.prayers.length >= MAX_LOADED
			)
				return;
			setState({ paging: 'loading' });
			await withReplay(
				() => api.wallPage(cursor),
				(page) =>
					getState().list.nextCursor === cursor
						? appendPage(getState().list, page)
						: null,
			).then(
				() => setState({ paging: 'idle' }),
				() => setState({ paging: 'failed' }),
			);
		},
		apply(change) {
			for (const changes of recordings) changes.push(change);
			const before = getState();
			const list = applyChange(before.list, change, before.isAtTop);
			if (list === before.list) return;
			setState({
				list,
				arrivedId: change.type === 'new' ? change.prayer.id : before.arrivedId,
			});
			cacheTimer ??= setTimeout(writeCache, change.type === 'counts' ? CACHE_DELAY_MS : 0);
			closeGap();
		},
		goToTop() {
			setAtTop(true);
			setState(({ topRequests }) => ({ topRequests: topRequests + 1 }));
		},
		markOffline: () => setState({ isOffline: true }),
	};
}
