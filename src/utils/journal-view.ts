import { startOfMonth } from 'date-fns/startOfMonth';

import type { JournalEntry } from '@/types/records';

import { foldText } from './fold-text';

export const JOURNAL_FILTERS = ['all', 'open', 'answered'] as const;

export type JournalFilter = (typeof JOURNAL_FILTERS)[number];

export interface JournalRow {
	readonly entry: JournalEntry;
	/** When its local month began, in ISO 8601. */
	readonly month: string;
	readonly isFirstOfMonth: boolean;
}

const foldedWords = new WeakMap<JournalEntry, string>();

function wordsOf(entry: JournalEntry): string {
	const words =
		foldedWords.get(entry) ??
		foldText(`${entry.text} ${entry.answered ? (entry.answerNote ?? '') : ''}`);
	foldedWords.set(entry, words);
	return words;
}

/** Every word of the query must occur, in any order, whatever its case and accents. */
export function searchJournal(
	entries: readonly JournalEntry[],
	filter: JournalFilter,
	query: string,
): readonly JournalEntry[] {
	const terms = foldText(query).split(' ').filter(Boolean);
	return entries.filter(
		(entry) =>
			(filter === 'all' || entry.answered === (filter === 'answered')) &&
			terms.every((term) => wordsOf(entry).includes(term)),
	);
}

/** Takes entries that are newest first. */
export function groupByMonth(entries: readonly JournalEntry[]): readonly JournalRow[] {
	let month = '';
	return entries.map((entry) => {
		const isFirstOfMonth = month === '' || entry.createdAt < month;
		if (isFirstOfMonth) month = startOfMonth(entry.createdAt).toISOString();
		return { entry, month, isFirstOfMonth };
	});
}

/** The rows from that month back, or all of them if none is that old. */
export function rowsFromMonth(rows: readonly JournalRow[], month: string): readonly JournalRow[] {
	const first = rows.findIndex((row) => row.month <= month);
	return first > 0 ? rows.slice(first) : rows;
}
