import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { PAGE_SIZE } from '@common/contract';

import { useStores } from './use-stores';

interface WallRows {
	/** Ids alone, so that a count does not render the list again. */
	readonly ids: readonly string[];
	readonly hasWaiting: boolean;
}

/** The wall without what the reader hid, blocked or reported. */
export function useWallRows(): WallRows {
	const { safety, wall } = useStores();
	useStore(safety.hides);
	useStore(safety.blocks);
	useStore(safety.reports);
	const ids = useStore(
		wall,
		useShallow(({ list }) => list.prayers.filter(safety.allows).map(({ id }) => id)),
	);
	const hasWaiting = useStore(wall, ({ list }) => list.waiting.some(safety.allows));
	// A page with nothing to show does not grow the list, so the list would never ask for the next.
	const emptyPageCursor = useStore(wall, ({ list, paging, isOffline }) =>
		paging !== 'idle' || isOffline || list.prayers.slice(-PAGE_SIZE).some(safety.allows)
			? null
			: list.nextCursor,
	);

	useEffect(() => {
		if (emptyPageCursor !== null) void wall.loadMore();
	}, [emptyPageCursor, wall]);

	return { ids, hasWaiting };
}
