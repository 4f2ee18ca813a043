import { randomUUID } from 'node:crypto';

import { LANGUAGES } from '@common/languages';

import type { Queries } from '../../server/db/connection';
import { identities, prayers } from '../../server/db/schema';

import { SAMPLE_TEXTS } from './texts';

const AUTHOR_COUNT = 55;
const PRAY_COUNTS = [3, 12, 1, 27, 0, 8, 41, 2, 5, 0, 16, 7, 63];

/** The three languages, spread evenly through one list. */
export const SAMPLE_PRAYERS = LANGUAGES.flatMap((lang) =>
	SAMPLE_TEXTS[lang].map((text, index, all) => ({ text, lang, depth: (index + 1) / all.length })),
)
	.sort((one, other) => one.depth - other.depth)
	.map(({ text, lang }) => ({ text, lang }));

/** Spreads the samples over the last ten days. The first few authors have written twice. */
export async function addSamplePrayers(queries: Queries): Promise<void> {
	const authorIds = Array.from({ length: AUTHOR_COUNT }, () => randomUUID());
	const rows = SAMPLE_PRAYERS.map((sample, index) => {
		const prayCount = PRAY_COUNTS[index % PRAY_COUNTS.length] ?? 0;
		const minutesAgo = 2 + 4 * index + 3 * index ** 2;
		return {
			...sample,
			id: randomUUID(),
			authorId: authorIds[index % AUTHOR_COUNT] ?? '',
			createdAt: new Date(Date.now() - minutesAgo * 60_000),
			prayCount,
			candleCount: Math.floor(prayCount / 8),
			giftCount: Math.floor(prayCount / 25),
		};
	});
	await queries.insert(identities).values(authorIds.map((anonId) => ({ anonId })));
	await queries.insert(prayers).values(rows);
}
