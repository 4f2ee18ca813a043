import type { Archive } from '@/services/archive';
import { type DayLog, dayLogSchema } from '@/types/records';
import { toLocalDay } from '@/utils/days';

import { type Collection, createCollection } from './collection';

export interface RhythmStore extends Collection<DayLog> {
	creditPray(): Promise<void>;
	creditPost(moment: Date): Promise<void>;
}

export function createRhythmStore(archive: Archive): RhythmStore {
	const days = createCollection(archive, {
		name: 'day',
		schema: dayLogSchema,
		idOf: ({ date }) => date,
	});

	async function credit(moment: Date, change: (log: DayLog) => Partial<DayLog>): Promise<void> {
		await days.load();
		const day = toLocalDay(moment);
		const log = { prayedForCount: 0, posted: false, ...days.get(day.date), ...day };
		await days.hold({ ...log, ...change(log) });
	}

	return {
		...days,
		creditPray: () => credit(new Date(), (log) => ({ prayedForCount: log.prayedForCount + 1 })),
		creditPost: (moment) => credit(moment, () => ({ posted: true })),
	};
}
