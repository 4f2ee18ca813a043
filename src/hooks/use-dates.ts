import { useStore } from 'zustand';

import { type DateStyle, formatDate } from '@/i18n/dates';
import { toDateKey } from '@/utils/days';
import { atTime } from '@/utils/time-of-day';

import { useStores } from './use-stores';

/** A day on which no clock changes, so that every time of day exists. */
const PLAIN_DAY = new Date(2001, 0, 15);

interface Dates {
	readonly format: (moment: Date | string, style: DateStyle) => string;
	/** With its year only if that is not this year. */
	readonly formatDay: (instant: string) => string;
	/** `time` is HH:mm. The result follows the phone's 12- or 24-hour clock. */
	readonly formatTime: (time: string) => string;
	readonly isToday: (instant: string) => boolean;
}

export function useDates(): Dates {
	const { identity, surroundings } = useStores();
	const language = useStore(identity, (state) => state.language);
	const today = useStore(surroundings, (state) => state.today.date);
	const clock = useStore(surroundings, ({ locale }) => (locale.uses24HourClock ? 24 : 12));
	const format: Dates['format'] = (moment, style) => formatDate(moment, style, language);
	const dateOf = (instant: string): string => toDateKey(new Date(instant));

	return {
		format,
		formatDay: (instant) =>
			format(instant, dateOf(instant).startsWith(today.slice(0, 4)) ? 'day' : 'full'),
		formatTime: (time) => format(atTime(PLAIN_DAY, time), `time${clock}`),
		isToday: (instant) => dateOf(instant) === today,
	};
}
