import { type Counts, PAGE_SIZE, type Prayer, type WallPage } from '@common/contract';
import { raiseCounts } from '@common/counts';

/** Live prayers pile up to this many before the list starts again from its first page. */
const MAX_LIVE = 300;

export type WallChange =
	| { readonly type: 'new'; readonly prayer: Prayer }
	| { readonly type: 'counts'; readonly counts: readonly Counts[] }
	| { readonly type: 'removed'; readonly id: string };

export interface WallList {
	readonly prayers: readonly Prayer[];
	/** Newer prayers, held back so that nothing moves under a reader further down. */
	readonly waiting: readonly Prayer[];
	readonly nextCursor: string | null;
	/** Prayers were dropped or went unchecked, so the top of the list needs a fresh page. */
	readonly hasGap: boolean;
}

/** The server's order. */
export function isNewer(prayer: Prayer, other: Prayer): boolean {
	return prayer.createdAt === other.createdAt
		? prayer.id > other.id
		: prayer.createdAt > other.createdAt;
}

/** Applies counts or a removal. Returns the same array if it holds none of those prayers. */
export function amend(prayers: readonly Prayer[], change: WallChange): readonly Prayer[] {
	if (change.type === 'new') return prayers;
	if (change.type === 'removed') {
		const kept = prayers.filter(({ id }) => id !== change.id);
		return kept.length === prayers.length ? prayers : kept;
	}
	const heard = new Map(change.counts.map((counts) => [counts.id, counts]));
	const raised = prayers.map((prayer) => raiseCounts(prayer, heard.get(prayer.id) ?? prayer));
	return raised.some((prayer, index) => prayer !== prayers[index]) ? raised : prayers;
}

function insert(prayers: readonly Prayer[], prayer: Prayer): readonly Prayer[] {
	const index = prayers.findIndex((other) => isNewer(prayer, other));
	return index < 0
		? [...prayers, prayer]
		: [...prayers.slice(0, index), prayer, ...prayers.slice(index)];
}

function restartFrom(prayers: readonly Prayer[]): WallList {
	return { prayers: prayers.slice(0, PAGE_SIZE), waiting: [], nextCursor: null, hasGap: true };
}

function add(list: WallList, prayer: Prayer, isAtTop: boolean): WallList {
	const isSame = ({ id }: Prayer): boolean => id === prayer.id;
	if (list.prayers.some(isSame) || list.waiting.some(isSame)) return list;
	const [head, tail] = [list.prayers[0], list.prayers.at(-1)];
	// An old prayer that a moderator has approved arrives with its own page.
	if (tail && list.nextCursor !== null && isNewer(tail, prayer)) return list;
	if (!isAtTop && head && isNewer(prayer, head)) {
		const waiting = insert(list.waiting, prayer);
		const hasGap = list.hasGap || waiting.length > MAX_LIVE;
		return { ...list, waiting: waiting.slice(0, MAX_LIVE), hasGap };
	}
	const prayers = insert(list.prayers, prayer);
	return isAtTop && prayers.length > MAX_LIVE ? restartFrom(prayers) : { ...list, prayers };
}

export function applyChange(list: WallList, change: WallChange, isAtTop: boolean): WallList {
	if (change.type === 'new') return add(list, change.prayer, isAtTop);
	const [prayers, waiting] = [amend(list.prayers, change), amend(list.waiting, change)];
	return prayers === list.prayers && waiting === list.waiting
		? list
		: revealIfBare({ ...list, prayers, waiting });
}

/** With nothing left on show, the reader has no place to keep. */
function revealIfBare(list: WallList): WallList {
	return list.prayers.length === 0 ? revealWaiting(list) : list;
}

export function revealWaiting(list: WallList): WallList {
	if (list.waiting.length === 0) return list;
	const prayers = [...list.waiting, ...list.prayers];
	return list.hasGap ? restartFrom(prayers) : { ...list, prayers, waiting: [] };
}

export function appendPage(list: WallList, page: WallPage): WallList {
	const tail = list.prayers.at(-1);
	const older = page.prayers.filter((prayer) => !tail || isNewer(tail, prayer));
	return { ...list, prayers: [...list.prayers, ...older], nextCursor: page.nextCursor };
}

/** Fresh prayers replace the stretch that they cover: merging would keep deleted ones. */
export function replaceTop(list: WallList, page: WallPage, isAtTop: boolean): WallList {
	const fresh = amend(page.prayers, {
		type: 'counts',
		counts: [...list.waiting, ...list.prayers],
	});
	const [head, end] = [list.prayers[0], fresh.at(-1)];
	if (isAtTop || !head || !end) {
		return { prayers: fresh, waiting: [], nextCursor: page.nextCursor, hasGap: false };
	}
	const beyond =
		page.nextCursor === null ? [] : list.prayers.filter((prayer) => isNewer(end, prayer));
	return revealIfBare({
		prayers: [...fresh.filter((prayer) => !isNewer(prayer, head)), ...beyond],
		waiting: fresh.filter((prayer) => isNewer(prayer, head)),
		nextCursor: beyond.length > 0 ? list.nextCursor : page.nextCursor,
		hasGap: beyond.length > 0,
	});
}
