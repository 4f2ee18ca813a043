import { eq } from 'drizzle-orm';

import type { Counts, PrayerStatus } from '@common/contract';

import { Refusal } from '../refusal';

import { type Database, inTransaction, type Queries } from './connection';
import { COUNT_COLUMNS } from './prayer-rows';
import { identities, prayers } from './schema';

/** Who acts, and on which prayer. */
export interface PrayerAction {
	readonly anonId: string;
	readonly prayerId: string;
}

interface LockedPrayer {
	readonly authorId: string;
	readonly status: PrayerStatus;
	readonly counts: Counts;
}

/**
 * Every write locks the identity, then the prayer, then the rest. In that order none deadlocks
 * with Delete everything or a ban, and none slips in behind them.
 */
export function writeAs<Result>(
	database: Database,
	anonId: string,
	work: (transaction: Queries, caller: { readonly isBanned: boolean }) => Promise<Result>,
): Promise<Result> {
	return inTransaction(database, async (transaction) => {
		const [caller] = await transaction
			.select({ isBanned: identities.isBanned })
			.from(identities)
			.where(eq(identities.anonId, anonId))
			.for('key share');
		if (!caller) throw new Refusal('unknown_identity');
		return work(transaction, caller);
	});
}

export async function lockPrayer(
	transaction: Queries,
	prayerId: string,
): Promise<LockedPrayer | undefined> {
	const [prayer] = await transaction
		.select({ authorId: prayers.authorId, status: prayers.status, counts: COUNT_COLUMNS })
		.from(prayers)
		.where(eq(prayers.id, prayerId))
		.for('no key update');
	return prayer;
}
