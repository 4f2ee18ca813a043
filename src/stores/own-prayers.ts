import { shallow } from 'zustand/vanilla/shallow';

import type { Push } from '@/ports/push';
import type { Api } from '@/services/api';
import type { Archive } from '@/services/archive';
import { type Standing, standingSchema } from '@/types/records';
import { leaveForNextTime } from '@/utils/failure';
import { createLine } from '@/utils/in-turn';
import type { WallChange } from '@/utils/wall-list';
import type { Counts, OwnPrayer, Prayer } from '@common/contract';
import { raiseCounts } from '@common/counts';
import type { PrayedNotice } from '@common/notice';

import { type Collection, createCollection } from './collection';
import type { IdentityStore } from './identity';
import type { NewsStore } from './news';

const SOON_MS = 1000;
const LATER_MS = 60_000;
const NOTICE_INTERVAL_MS = 3_600_000;

/** How the user's public prayers stand on the server, and which notices they have been shown. */
export interface OwnPrayersStore extends Collection<Standing> {
	sync(): Promise<void>;
	/** Syncs without telling of notices, which another phone has shown. */
	takeOver(): Promise<void>;
	apply(change: WallChange): void;
}

interface Needs {
	readonly api: Api;
	readonly archive: Archive;
	readonly identity: IdentityStore;
	readonly news: NewsStore;
	readonly push: Push | undefined;
	readonly signal: AbortSignal;
}

export function createOwnPrayersStore({
	api,
	archive,
	identity,
	news,
	push,
	signal,
}: Needs): OwnPrayersStore {
	const own = createCollection(archive, {
		name: 'standing',
		schema: standingSchema,
		idOf: ({ id }) => id,
	});
	const inTurn = createLine();
	const timers = new Map<number, ReturnType<typeof setTimeout>>();
	let queuedSync: Promise<void> | undefined;

	function update(standing: Standing): void {
		if (!shallow(standing, own.get(standing.id))) own.hold(standing).catch(leaveForNextTime);
	}

	const isUntold = ({ toldAt }: Standing, notifiedAt: string | null): boolean =>
		(notifiedAt ?? '') > (toldAt ?? '');

	/** True for whichever of push and app asks first. */
	function claim({ prayerId, notifiedAt }: PrayedNotice): boolean {
		const standing = own.get(prayerId);
		if (!standing || !isUntold(standing, notifiedAt)) return false;
		update({ ...standing, notifiedAt, toldAt: notifiedAt });
		return true;
	}

	function reconcile(prayer: OwnPrayer, isQuiet: boolean): Standing {
		const known = own.get(prayer.id);
		const standing = { ...raiseCounts(prayer, known ?? prayer), toldAt: known?.toldAt ?? null };
		if (!isUntold(standing, prayer.notifiedAt)) return standing;
		if (!isQuiet) news.tell('prayedForYou');
		return { ...standing, toldAt: prayer.notifiedAt };
	}

	async function fetchStandings(isQuiet: boolean): Promise<void> {
		queuedSync = undefined;
		await own.load();
		const gone = new Set(own.getState().byId.keys());
		const [prayers, shown] = await Promise.all([api.ownPrayers(), push?.shownNotices()]);
		shown?.forEach(claim);
		for (const { id } of prayers) gone.delete(id);
		const changed = prayers
			.map((prayer) => reconcile(prayer, isQuiet))
			.filter((standing) => !shallow(standing, own.get(standing.id)));
		await own.hold(...changed);
		for (const id of gone) await own.remove(id);
	}

	const sync = (): Promise<void> => (queuedSync ??= inTurn(() => fetchStandings(false)));

	function syncAfter(delay: number): void {
		if (timers.has(delay)) return;
		const run = (): void => {
			timers.delete(delay);
			sync().catch(leaveForNextTime);
		};
		timers.set(delay, setTimeout(run, delay));
	}

	function hearCounts(counts: Counts): void {
		const known = own.get(counts.id);
		if (!known) return;
		update(raiseCounts(known, counts));
		if (counts.prayCount <= known.prayCount) return;
		const isWithinHour =
			known.notifiedAt !== null &&
			Date.now() - Date.parse(known.notifiedAt) < NOTICE_INTERVAL_MS;
		syncAfter(isWithinHour ? LATER_MS : SOON_MS);
	}

	function hearNew({ id, authorKey, prayCount, candleCount, giftCount }: Prayer): void {
		if (authorKey !== identity.getState().authorKey) return;
		const fresh = { id, prayCount, candleCount, giftCount, notifiedAt: null, toldAt: null };
		update({ ...fresh, ...own.get(id), status: 'visible' });
	}

	const stopListening = push?.onNotice(claim);
	signal.addEventListener('abort', () => {
		stopListening?.();
		timers.forEach((timer) => clearTimeout(timer));
	});

	return {
		...own,
		sync,
		takeOver: () => inTurn(() => fetchStandings(true)),
		apply(change) {
			if (change.type === 'new') hearNew(change.prayer);
			else if (change.type === 'counts') change.counts.forEach(hearCounts);
			else if (own.get(change.id)) syncAfter(SOON_MS);
		},
	};
}
