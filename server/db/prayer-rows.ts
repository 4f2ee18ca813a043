import { and, desc, sql } from 'drizzle-orm';

import { type Counts, PAGE_SIZE, type Prayer, type WallPage } from '@common/contract';
import { deriveAuthorKey } from '@common/signing';

import type { Queries } from './connection';
import { encodeCursor, type WallPosition } from './cursor';
import { prayers } from './schema';

export const COUNT_COLUMNS = {
	id: prayers.id,
	prayCount: prayers.prayCount,
	candleCount: prayers.candleCount,
	giftCount: prayers.giftCount,
};

export const PRAYER_COLUMNS = {
	...COUNT_COLUMNS,
	text: prayers.text,
	lang: prayers.lang,
	createdAt: prayers.createdAt,
	authorId: prayers.authorId,
};

// A literal rather than a parameter, so that every plan can use the partial indexes.
const IS_VISIBLE = sql`${prayers.status} = 'visible'`;

type PrayerRow = Pick<typeof prayers.$inferSelect, keyof typeof PRAYER_COLUMNS>;

export function toPrayer({ authorId, createdAt, ...shown }: PrayerRow): Prayer {
	return { ...shown, createdAt: createdAt.toISOString(), authorKey: deriveAuthorKey(authorId) };
}

export async function readWallPage(queries: Queries, after?: WallPosition): Promise<WallPage> {
	const isOlder =
		after && sql`(${prayers.createdAt}, ${prayers.id}) < (${after.createdAt}, ${after.id})`;
	const rows = await queries
		.select(PRAYER_COLUMNS)
		.from(prayers)
		.where(and(IS_VISIBLE, isOlder))
		.orderBy(desc(prayers.createdAt), desc(prayers.id))
		.limit(PAGE_SIZE + 1);
	const page = rows.slice(0, PAGE_SIZE).map(toPrayer);
	const last = rows.length > PAGE_SIZE ? page.at(-1) : undefined;
	return { prayers: page, nextCursor: last ? encodeCursor(last) : null };
}

export async function readVisiblePrayers(
	queries: Queries,
	ids: readonly string[],
): Promise<ReadonlyMap<string, Prayer>> {
	const rows = await queries
		.select(PRAYER_COLUMNS)
		.from(prayers)
		.where(and(IS_VISIBLE, sql`${prayers.id} = any(${sql.param(ids)})`));
	return new Map(rows.map((row) => [row.id, toPrayer(row)]));
}

export function zeroCounts(id: string): Counts {
	return { id, prayCount: 0, candleCount: 0, giftCount: 0 };
}
