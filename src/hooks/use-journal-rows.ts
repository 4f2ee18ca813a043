import { useMemo } from 'react';
import { useStore } from 'zustand';

import {
	groupByMonth,
	type JournalFilter,
	type JournalRow,
	searchJournal,
} from '@/utils/journal-view';
import { newestFirst } from '@/utils/newest-first';

import { useStores } from './use-stores';

export function useJournalRows(filter: JournalFilter, query: string): readonly JournalRow[] {
	const entries = useStore(useStores().journal.entries);
	const sorted = useMemo(() => [...entries.byId.values()].sort(newestFirst), [entries]);
	return useMemo(
		() => groupByMonth(searchJournal(sorted, filter, query)),
		[sorted, filter, query],
	);
}
