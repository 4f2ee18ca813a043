import type { Prayer, WallPage } from '@common/contract';
import type { Language } from '@common/languages';

import { decodeCursor } from '../db/cursor';
import { readVisiblePrayers, readWallPage } from '../db/prayer-rows';
import { readCandidates } from '../db/quiet-time-candidates';
import { Refusal } from '../refusal';

import type { ServiceContext } from './context';

export async function readOlderPage(
	{ database }: ServiceContext,
	cursor: string,
): Promise<WallPage> {
	const after = decodeCursor(cursor);
	if (after) return readWallPage(database, after);
	throw new Refusal('invalid_request', { message: "cursor: Expected a page's nextCursor" });
}

export async function readQuietTime(
	{ database, rankOffers }: ServiceContext,
	anonId: string,
	lang: Language,
): Promise<Prayer[]> {
	const ids = rankOffers(await readCandidates(database, anonId, lang));
	const visible = await readVisiblePrayers(database, ids);
	return ids.flatMap((id) => visible.get(id) ?? []);
}
