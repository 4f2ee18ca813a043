import { desc, eq, sql } from 'drizzle-orm';

import type { OwnPrayer } from '@common/contract';

import { COUNT_COLUMNS } from '../db/prayer-rows';
import { prayers } from '../db/schema';

import type { ServiceContext } from './context';

export async function listOwnPrayers(
	{ database }: ServiceContext,
	anonId: string,
): Promise<OwnPrayer[]> {
	const rows = await database
		.select({ ...COUNT_COLUMNS, status: prayers.status, notifiedAt: prayers.notifiedAt })
		.from(prayers)
		.where(eq(prayers.authorId, anonId))
		.orderBy(desc(prayers.createdAt));
	return rows.map((row) => ({ ...row, notifiedAt: row.notifiedAt?.toISOString() ?? null }));
}

export async function deleteEverything(
	{ database, keyring, wall }: ServiceContext,
	anonId: string,
): Promise<void> {
	// One statement, so that a history too long for the query timeout is still erased to the end.
	await database.execute(sql`select erase_identity(${anonId})`);
	keyring.forget(anonId);
	wall.dropFirstPage();
}
