import { and, eq, not, sql } from 'drizzle-orm';

import type { ReportReason } from '@common/contract';

import { lockPrayer, type PrayerAction, writeAs } from '../db/locks';
import { reports } from '../db/schema';
import { Refusal } from '../refusal';

import type { ServiceContext } from './context';

/** A trigger on `reports` keeps the count, and sends the prayer to review at three. */
export async function reportPrayer(
	{ database, wall }: ServiceContext,
	{ anonId, prayerId }: PrayerAction,
	reason: ReportReason,
): Promise<void> {
	const hasLeftWall = await writeAs(database, anonId, async (transaction, caller) => {
		if (caller.isBanned) throw new Refusal('banned');
		const before = await lockPrayer(transaction, prayerId);
		if (!before) throw new Refusal('not_found');
		if (before.authorId === anonId) throw new Refusal('own_prayer');
		await transaction
			.insert(reports)
			.values({ prayerId, reporterId: anonId, reason })
			.onConflictDoUpdate({
				target: [reports.prayerId, reports.reporterId],
				set: { isActive: true, reason, createdAt: sql`now()` },
				setWhere: not(reports.isActive),
			});
		const after = await lockPrayer(transaction, prayerId);
		return after?.status !== before.status;
	});
	if (hasLeftWall) wall.dropFirstPage();
}

export async function undoReport(
	{ database }: ServiceContext,
	{ anonId, prayerId }: PrayerAction,
): Promise<void> {
	await writeAs(database, anonId, async (transaction) => {
		await lockPrayer(transaction, prayerId);
		await transaction
			.update(reports)
			.set({ isActive: false })
			.where(and(eq(reports.prayerId, prayerId), eq(reports.reporterId, anonId)));
	});
}
