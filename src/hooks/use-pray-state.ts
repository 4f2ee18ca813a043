import { useStore } from 'zustand';

import type { Prayer } from '@common/contract';

import { useStores } from './use-stores';

export interface PrayState {
	readonly status: 'own' | 'open' | 'offline' | 'pending' | 'prayed';
	/** With the reader's own Pray, while it is under way. */
	readonly prayCount: number;
}

export function usePrayState(prayer: Prayer): PrayState {
	const { identity, praying, wall } = useStores();
	const isOwn = useStore(identity, ({ authorKey }) => authorKey === prayer.authorKey);
	const hasPrayed = useStore(praying, ({ prayedIds }) => prayedIds.has(prayer.id));
	const countWithOwn = useStore(praying, ({ pending }) => pending.get(prayer.id));
	const isOffline = useStore(wall, (state) => state.isOffline);
	const prayCount = Math.max(prayer.prayCount, countWithOwn ?? 0);

	if (isOwn) return { status: 'own', prayCount };
	if (hasPrayed) return { status: 'prayed', prayCount };
	if (countWithOwn !== undefined) return { status: 'pending', prayCount };
	return { status: isOffline ? 'offline' : 'open', prayCount };
}
