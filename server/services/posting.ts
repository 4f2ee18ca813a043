import { and, eq } from 'drizzle-orm';

import type { NewPrayer, Prayer } from '@common/contract';
import { findProfanity } from '@common/profanity';
import { cleanText, findTextProblem } from '@common/text';

import type { Queries } from '../db/connection';
import { lockPrayer, type PrayerAction, writeAs } from '../db/locks';
import { PRAYER_COLUMNS, toPrayer } from '../db/prayer-rows';
import { prayers, usedPrayerIds } from '../db/schema';
import { Refusal } from '../refusal';

import type { ServiceContext } from './context';

interface Posted {
	readonly prayer: Prayer;
	readonly isNew: boolean;
}

/** True for the first to use the id. A rival post or delete waits here until that one has ended. */
async function claimId(transaction: Queries, id: string): Promise<boolean> {
	const { rowCount } = await transaction
		.insert(usedPrayerIds)
		.values({ id })
		.onConflictDoNothing();
	return rowCount === 1;
}

function acceptText({ text, lang }: NewPrayer): string {
	if (findTextProblem(text)) throw new Refusal('invalid_text');
	const clean = cleanText(text);
	if (findProfanity(clean, lang).length > 0) throw new Refusal('please_rephrase');
	return clean;
}

export async function postPrayer(
	{ database, wall }: ServiceContext,
	authorId: string,
	draft: NewPrayer,
): Promise<Posted> {
	const text = acceptText(draft);
	const posted = await writeAs(database, authorId, async (transaction, caller) => {
		if (caller.isBanned) throw new Refusal('banned');
		const isNew = await claimId(transaction, draft.id);
		const [row] = isNew
			? await transaction
					.insert(prayers)
					.values({ ...draft, text, authorId })
					.onConflictDoNothing()
					.returning(PRAYER_COLUMNS)
			: await transaction
					.select(PRAYER_COLUMNS)
					.from(prayers)
					.where(and(eq(prayers.id, draft.id), eq(prayers.authorId, authorId)));
		if (!row) throw new Refusal('id_taken');
		return { prayer: toPrayer(row), isNew };
	});
	wall.dropFirstPage();
	return posted;
}

export async function deletePrayer(
	{ database, wall }: ServiceContext,
	{ anonId, prayerId }: PrayerAction,
): Promise<void> {
	const wasStored = await writeAs(database, anonId, async (transaction) => {
		// The post that this undoes may still be on its way.
		await claimId(transaction, prayerId);
		const prayer = await lockPrayer(transaction, prayerId);
		if (!prayer) return false;
		if (prayer.authorId !== anonId) throw new Refusal('not_yours');
		await transaction.delete(prayers).where(eq(prayers.id, prayerId));
		return true;
	});
	if (wasStored) wall.dropFirstPage();
}
