import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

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

function mergeEntry(journal: Journal, arriving: JournalEntry): JournalEntry | null {
	const here = journal.byId.get(arriving.id);
	if (!here && !journal.damagedIds.includes(arriving.id)) return arriving;
	const answerNote = here?.answerNote ?? arriving.answerNote;
	if (here?.text !== arriving.text || (arriving.answerNote ?? answerNote) !== answerNote) {
		const copy = copyOf(here ? makePrivate(arriving) : arriving);
		return journal.byId.has(copy.id) ? null : copy;
	}
	const { answered, answeredAt } = here.answered ? here : arriving;
	const isSame = answered === here.answered && answerNote === here.answerNote;
	return isSame ? null : { ...here, answered, answeredAt, answerNote };
}

/** The entries to write so that no words are lost: where two versions differ, both are kept. */
export function mergeEntries(journal: Journal, arriving: readonly JournalEntry[]): JournalEntry[] {
	return arriving.flatMap((entry) => mergeEntry(journal, entry) ?? []);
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
