import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns/subDays';

import type { DayLog, JournalEntry, Settings } from '@/types/records';
import { toDateKey } from '@/utils/days';
import type { Credentials } from '@common/contract';
import type { Language } from '@common/languages';

// Each `stored…` gives keys and values as a phone's storage would hold them.

export function makeEntry(text: string, changes: Partial<JournalEntry> = {}): JournalEntry {
	return {
		id: randomUUID(),
		text,
		isPublic: false,
		sharedPrayerId: null,
		createdAt: new Date().toISOString(),
		answered: false,
		answeredAt: null,
		answerNote: null,
		...changes,
	};
}

export function storedEntries(entries: readonly JournalEntry[]) {
	return Object.fromEntries(
		entries.map((entry) => [`vela.1.entry.${entry.id}`, JSON.stringify(entry)]),
	);
}

/** `counts[0]` is today's, `counts[1]` yesterday's, and so on. */
export function storedDays(counts: readonly number[], today = new Date()) {
	const days: DayLog[] = counts.map((prayedForCount, ago) => ({
		date: toDateKey(subDays(today, ago)),
		prayedForCount,
		posted: false,
	}));
	return Object.fromEntries(days.map((day) => [`vela.1.day.${day.date}`, JSON.stringify(day)]));
}

export function storedSettings(settings: Partial<Settings>) {
	return { 'vela.1.settings': JSON.stringify(settings) };
}

export function storedIdentity({ anonId, secret }: Credentials, language: Language) {
	const identity = { anonId, language, createdAt: new Date().toISOString(), isRegistered: true };
	return {
		'vela.1.identity': JSON.stringify(identity),
		'dev.secret.vela.identity': JSON.stringify({ anonId, secret }),
	};
}

export const STORED_PLUS = {
	'dev.billing.entitlement': JSON.stringify({ expiresAt: '2099-03-14T12:00:00.000Z' }),
};

/** Spread evenly over the five years from 2022 to 2026. */
export function makeYearsOfEntries(count: number): JournalEntry[] {
	const [start, end] = [Date.UTC(2022, 0, 1), Date.UTC(2027, 0, 1)];
	return Array.from({ length: count }, (_, index) =>
		makeEntry(`Entry ${index}. Give me patience for today, and rest tonight.`, {
			createdAt: new Date(start + ((end - start) * index) / count).toISOString(),
		}),
	);
}
