import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { DeviceLocale } from '@/ports/device';
import type { DayLog } from '@/types/records';

const WEEKS_SHOWN = 12;
/** A clock that jumps this many minutes ahead has crossed the date line. */
const DATE_LINE_JUMP = 12 * 60;

export type LocalDay = Pick<DayLog, 'date' | 'utcOffset'>;

export interface Streaks {
	readonly current: number;
	readonly best: number;
}

export interface Week {
	readonly start: Date;
	readonly prayedForCount: number;
	readonly daysPrayed: number;
}

export function toDateKey(moment: Date | number): string {
	return lightFormat(moment, 'yyyy-MM-dd');
}

export function toLocalDay(moment: Date): LocalDay {
	return { date: toDateKey(moment), utcOffset: 0 - moment.getTimezoneOffset() };
}

function isActive(day: DayLog | undefined): boolean {
	return day !== undefined && (day.posted || day.prayedForCount > 0);
}

function follows(earlier: LocalDay, later: LocalDay): boolean {
	const jump = (later.utcOffset ?? NaN) - (earlier.utcOffset ?? NaN);
	const gap = differenceInCalendarDays(parseISO(later.date), parseISO(earlier.date));
	return gap <= (jump >= DATE_LINE_JUMP ? 2 : 1);
}

export function measureStreaks(days: Iterable<DayLog>, today: LocalDay): Streaks {
	const active = [...days].filter(isActive).sort((a, b) => (a.date < b.date ? -1 : 1));
	// A traveller can have prayed "tomorrow". Any later date came from a wrong clock.
	const tomorrow = toDateKey(addDays(parseISO(today.date), 1));
	let [run, best, current] = [0, 0, 0];
	for (const [index, day] of active.entries()) {
		const previous = active[index - 1];
		run = previous && follows(previous, day) ? run + 1 : 1;
		best = Math.max(best, run);
		const isLatest = day.date <= tomorrow && (active[index + 1]?.date ?? '9') > tomorrow;
		if (isLatest && follows(day, today)) current = run;
	}
	return { current, best };
}

/** The last twelve weeks, oldest first. */
export function sumWeeks(
	days: ReadonlyMap<string, DayLog>,
	today: string,
	weekStartsOn: DeviceLocale['weekStartsOn'],
): readonly Week[] {
	const thisWeek = startOfWeek(parseISO(today), { weekStartsOn });
	return Array.from({ length: WEEKS_SHOWN }, (_, index) => {
		const start = addDays(thisWeek, 7 * (index + 1 - WEEKS_SHOWN));
		const logs = Array.from({ length: 7 }, (_, day) =>
			days.get(toDateKey(addDays(start, day))),
		);
		return {
			start,
			prayedForCount: logs.reduce((sum, log) => sum + (log?.prayedForCount ?? 0), 0),
			daysPrayed: logs.filter(isActive).length,
		};
	});
}
