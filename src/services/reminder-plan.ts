import { addDays } from 'date-fns/addDays';

import { translator } from '@/i18n';
import type { DatedNotification, Notifications } from '@/ports/notifications';
import { toDateKey } from '@/utils/days';
import { atTime } from '@/utils/time-of-day';
import type { Language } from '@common/languages';

const ID_PREFIX = 'reminder-';
/** A repeating notification cannot skip a day, and iOS keeps only 64 one-offs. */
const DAYS_AHEAD = 30;

interface Wish {
	readonly time: string;
	readonly language: Language;
	readonly isGoalMet: boolean;
}

export function planReminders(
	now: Date,
	{ time, language, isGoalMet }: Wish,
): readonly DatedNotification[] {
	const t = translator(language);
	const words = { title: t('reminder.notificationTitle'), body: t('reminder.notificationBody') };
	const firstDay = isGoalMet || atTime(now, time) <= now ? 1 : 0;
	return Array.from({ length: DAYS_AHEAD }, (_, index) => {
		const day = addDays(now, firstDay + index);
		return { id: ID_PREFIX + toDateKey(day), at: atTime(day, time).getTime(), ...words };
	});
}

/** Makes the phone's scheduled reminders match the plan, touching only those that differ. */
export async function carryOutPlan(
	notifications: Notifications,
	plan: readonly DatedNotification[],
	signal: AbortSignal,
): Promise<void> {
	const scheduled = (await notifications.scheduled()).filter(({ id }) =>
		id.startsWith(ID_PREFIX),
	);
	for (const { id } of scheduled) {
		if (!signal.aborted && !plan.some((wanted) => wanted.id === id))
			await notifications.cancel(id);
	}
	for (const wanted of plan) {
		const isSet = scheduled.some(
			({ id, at, body }) => id === wanted.id && at === wanted.at && body === wanted.body,
		);
		if (!signal.aborted && !isSet) await notifications.schedule(wanted);
	}
}
