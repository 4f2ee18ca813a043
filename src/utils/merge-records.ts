import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { shallow } from 'zustand/vanilla/shallow';

import type { DayLog, JournalEntry } from '@/types/records';

interface Journal {
	readonly byId: ReadonlyMap<string, JournalEntry>;
	readonly damagedIds: readonly string[];
}

export function makePrivate(entry: JournalEntry): JournalEntry {
	return { ...entry, isPublic: false, sharedPrayerId: null };
}

/** Its id comes from its words, so a second restore finds the copy that the first one made. */
function copyOf(entry: JournalEntry): JournalEntry {
	const words = utf8ToBytes(JSON.stringify([entry.text, entry.answerNote]));
	return { ...entry, id: `${entry.id}-${bytesToHex(sha256(words)).slice(0, 8)}` };
}

/** The record that holds the arriving entry once it is merged. */
function mergeEntry(journal: Journal, arriving: JournalEntry): JournalEntry {
	const here = journal.byId.get(arriving.id);
	if (!here && !journal.damagedIds.includes(arriving.id)) return arriving;
	const answerNote = here?.answerNote ?? arriving.answerNote;
	if (here?.text !== arriving.text || (arriving.answerNote ?? answerNote) !== answerNote)
		return mergeEntry(journal, copyOf(arriving));
	const { answered, answeredAt } = here.answered ? here : arriving;
	// An earlier restore, without the identity, may have made private what is still on the wall.
	const { isPublic, sharedPrayerId } = here.isPublic ? here : arriving;
	return { ...here, answered, answeredAt, answerNote, isPublic, sharedPrayerId };
}

/** The entries to write so that no words are lost: where two versions differ, both are kept. */
export function mergeEntries(journal: Journal, arriving: readonly JournalEntry[]): JournalEntry[] {
	const byId = new Map(journal.byId);
	const sharedIds = new Set([...byId.values()].map(({ sharedPrayerId }) => sharedPrayerId));
	for (const entry of arriving) {
		// Only one entry stands for a prayer on the wall.
		const version = sharedIds.has(entry.sharedPrayerId) ? makePrivate(entry) : entry;
		const merged = mergeEntry({ ...journal, byId }, version);
		byId.set(merged.id, merged);
	}
	return [...byId.values()].filter((entry) => !shallow(entry, journal.byId.get(entry.id)));
}

/** The larger count, not the sum, so that restoring twice is the same as once. */
export function mergeDays(
	days: ReadonlyMap<string, DayLog>,
	arriving: readonly DayLog[],
): DayLog[] {
	return arriving.map((day) => {
		const here = days.get(day.date) ?? day;
		return {
			...here,
			prayedForCount: Math.max(here.prayedForCount, day.prayedForCount),
			posted: here.posted || day.posted,
		};
	});
}
