import type { Counts } from '@common/contract';

import type { PrayerAction } from '../db/locks';
import { runPrayStatement } from '../db/pray-statement';
import { Refusal } from '../refusal';

import type { ServiceContext } from './context';
import { sendNotice } from './notices';

export async function pray(context: ServiceContext, action: PrayerAction): Promise<Counts> {
	const outcome = await runPrayStatement(context.database.$client, action);
	if (outcome.refusal !== null) throw new Refusal(outcome.refusal);
	const { refusal, notifiedAt, recipient, ...counts } = outcome;
	context.wall.publishCounts(counts);
	if (notifiedAt && recipient) {
		void sendNotice(context, counts.id, { ...recipient, notifiedAt: notifiedAt.toISOString() });
	}
	return counts;
}
