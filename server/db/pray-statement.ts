import { DrizzleQueryError } from 'drizzle-orm';
import type { Pool } from 'pg';

import type { Counts, PushToken } from '@common/contract';

import type { PrayerAction } from './locks';

interface Counted extends Counts {
	readonly refusal: null;
	/** Set if this pray claimed the hour's notice. */
	readonly notifiedAt: Date | null;
	/** Where that notice goes, if the author has a push token. */
	readonly recipient: PushToken | null;
}

type PrayOutcome =
	| Counted
	| { readonly refusal: 'unknown_identity' | 'not_found' | 'own_prayer' | 'already_prayed' };

// Each step reads the one before it, which fixes the order of the locks: see `writeAs`.
const PRAY = `
	with caller as (
		select from identities where anon_id = $1 for key share
	), target as (
		select id, author_id, coalesce(notified_at <= now() - interval '1 hour', true) as is_due
		from prayers
		where id = $2 and status = 'visible' and exists (select from caller)
		for no key update
	), recorded as (
		insert into pray_actions (prayer_id, anon_id)
		select id, $1 from target where author_id <> $1
		on conflict do nothing
		returning prayer_id
	), counted as (
		update prayers
		set pray_count = pray_count + 1,
			notified_at = case when (select is_due from target) then now() else notified_at end
		where id = (select prayer_id from recorded)
		returning id, pray_count, candle_count, gift_count, notified_at
	)
	select
		case
			when target.id is null then 'not_found'
			when author_id = $1 then 'own_prayer'
			when counted.id is null then 'already_prayed'
		end as refusal,
		counted.id,
		pray_count as "prayCount",
		candle_count as "candleCount",
		gift_count as "giftCount",
		case when is_due then notified_at end as "notifiedAt",
		case when is_due then (
			select json_build_object('token', token, 'lang', lang)
			from push_tokens where anon_id = author_id
		) end as recipient
	from caller left join target on true left join counted on true`;

/** Records a pray, counts it and claims the hourly notice, in one round trip and one transaction. */
export async function runPrayStatement(
	pool: Pool,
	{ anonId, prayerId }: PrayerAction,
): Promise<PrayOutcome> {
	const { rows } = await pool
		.query<PrayOutcome>({ name: 'pray', text: PRAY, values: [anonId, prayerId] })
		// Fails like every other query, so that an outage is told from a bug in one place.
		.catch((cause: Error) => Promise.reject(new DrizzleQueryError(PRAY, [], cause)));
	return rows[0] ?? { refusal: 'unknown_identity' };
}
