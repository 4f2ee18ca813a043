import { sql } from 'drizzle-orm';

import { type Language, LANGUAGES } from '@common/languages';

import type { Queries } from './connection';
import { TIER_FLOORS } from './schema';

export type Candidate = {
	readonly id: string;
	readonly prayCount: number;
	readonly isOtherLanguage: boolean;
};

const CANDIDATE_LIMIT = 300;
const TIERS = Array.from({ length: TIER_FLOORS.length + 1 }, (_, tier) => tier);

/** The reader's language tier by tier, then the other languages together. */
function planWalk(readerLanguage: Language): { lang: Language; tier: number }[] {
	const others = LANGUAGES.filter((lang) => lang !== readerLanguage);
	return [[readerLanguage], others].flatMap((group) =>
		TIERS.flatMap((tier) => group.map((lang) => ({ lang, tier }))),
	);
}

/** Walks the index and stops at the limit, so the cost does not grow with the table. */
export async function readCandidates(
	queries: Queries,
	anonId: string,
	lang: Language,
): Promise<Candidate[]> {
	const steps = planWalk(lang);
	const { rows } = await queries.execute<Candidate>(sql`
		select found.id, found.pray_count as "prayCount", step.lang <> ${lang} as "isOtherLanguage"
		from unnest(
			${sql.param(steps.map((step) => step.lang))}::language[],
			${sql.param(steps.map((step) => step.tier))}::smallint[]
		) with ordinality as step (lang, tier, position)
		cross join lateral (
			select id, pray_count from prayers
			where status = 'visible' and lang = step.lang and tier = step.tier
				and created_at > now() - interval '30 days'
				and author_id <> ${anonId}
				and not exists (
					select from pray_actions where prayer_id = prayers.id and anon_id = ${anonId}
				)
				and not exists (
					select from reports
					where prayer_id = prayers.id and reporter_id = ${anonId} and active
				)
			order by created_at
			-- Shown a plain number, the planner may read and sort a whole tier instead.
			limit (select ${CANDIDATE_LIMIT}::integer)
		) as found
		order by step.position
		limit ${CANDIDATE_LIMIT}`);
	return rows;
}
