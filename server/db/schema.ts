import { sql } from 'drizzle-orm';
import {
	boolean,
	index,
	integer,
	pgEnum,
	pgTable,
	primaryKey,
	smallint,
	text,
	timestamp,
	unique,
	uuid,
} from 'drizzle-orm/pg-core';

import { OFFERING_KINDS, PRAYER_STATUSES, REPORT_REASONS } from '@common/contract';
import { LANGUAGES } from '@common/languages';

/** The lowest pray count of each tier after the first. Most prays stay within a tier and touch no index. */
export const TIER_FLOORS = [1, 2, 3, 4, 8, 16, 64] as const;

// Milliseconds, like a JavaScript date: with microseconds, a cursor would skip rows.
const INSTANT = { withTimezone: true, precision: 3 } as const;
const CASCADE = { onDelete: 'cascade' } as const;
const UNLINK = { onDelete: 'set null' } as const;

export const language = pgEnum('language', LANGUAGES);
export const prayerStatus = pgEnum('prayer_status', PRAYER_STATUSES);
export const reportReason = pgEnum('report_reason', REPORT_REASONS);
export const offeringKind = pgEnum('offering_kind', OFFERING_KINDS);

export const identities = pgTable('identities', {
	anonId: uuid('anon_id').primaryKey(),
	/** The secret's hash, sealed under IDENTITY_KEY. Null lets the phone register again. */
	sealedHash: text('sealed_hash'),
	isBanned: boolean('banned').notNull().default(false),
});

export const prayers = pgTable(
	'prayers',
	{
		id: uuid('id').primaryKey(),
		authorId: uuid('author_id')
			.notNull()
			.references(() => identities.anonId, CASCADE),
		text: text('text').notNull(),
		lang: language('lang').notNull(),
		createdAt: timestamp('created_at', INSTANT).notNull().defaultNow(),
		prayCount: integer('pray_count').notNull().default(0),
		candleCount: integer('candle_count').notNull().default(0),
		giftCount: integer('gift_count').notNull().default(0),
		/** Active reports that no moderator has overruled. The database keeps it. */
		reportCount: integer('report_count').notNull().default(0),
		status: prayerStatus('status').notNull().default('visible'),
		notifiedAt: timestamp('notified_at', INSTANT),
		tier: smallint('tier').generatedAlwaysAs(
			sql.raw(`width_bucket(pray_count, ARRAY[${TIER_FLOORS.join(', ')}])`),
		),
	},
	(table) => [
		index('prayers_wall')
			.on(table.createdAt, table.id)
			.where(sql`status = 'visible'`),
		index('prayers_quiet_time')
			.on(table.lang, table.tier, table.createdAt)
			.where(sql`status = 'visible'`),
		index('prayers_author').on(table.authorId),
		index('prayers_queue')
			.on(table.createdAt)
			.where(sql`status = 'underReview' OR (status = 'visible' AND report_count > 0)`),
	],
);

/** Every id ever posted or deleted, so that a late repeat cannot bring a prayer back. */
export const usedPrayerIds = pgTable('used_prayer_ids', { id: uuid('id').primaryKey() });

export const prayActions = pgTable(
	'pray_actions',
	{
		id: text('id').generatedAlwaysAs(sql`prayer_id::text || '_' || anon_id::text`),
		prayerId: uuid('prayer_id')
			.notNull()
			.references(() => prayers.id, CASCADE),
		anonId: uuid('anon_id')
			.notNull()
			.references(() => identities.anonId, CASCADE),
		createdAt: timestamp('created_at', INSTANT).notNull().defaultNow(),
	},
	(table) => [
		primaryKey({ columns: [table.prayerId, table.anonId] }),
		index('pray_actions_identity').on(table.anonId),
	],
);

/** Candles and gifts. A row outlives its prayer and its buyer, so a transaction is spent once. */
export const offerings = pgTable(
	'offerings',
	{
		id: uuid('id').primaryKey().defaultRandom(),
		prayerId: uuid('prayer_id').references(() => prayers.id, UNLINK),
		fromAnonId: uuid('from_anon_id').references(() => identities.anonId, UNLINK),
		kind: offeringKind('kind').notNull(),
		transactionId: text('transaction_id').notNull().unique(),
		createdAt: timestamp('created_at', INSTANT).notNull().defaultNow(),
	},
	(table) => [
		index('offerings_prayer').on(table.prayerId),
		index('offerings_identity').on(table.fromAnonId),
	],
);

export const reports = pgTable(
	'reports',
	{
		id: uuid('id').primaryKey().defaultRandom(),
		prayerId: uuid('prayer_id')
			.notNull()
			.references(() => prayers.id, CASCADE),
		reporterId: uuid('reporter_id')
			.notNull()
			.references(() => identities.anonId, CASCADE),
		reason: reportReason('reason').notNull(),
		createdAt: timestamp('created_at', INSTANT).notNull().defaultNow(),
		isActive: boolean('active').notNull().default(true),
		isOverruled: boolean('overruled').notNull().default(false),
	},
	(table) => [
		unique('reports_once').on(table.prayerId, table.reporterId),
		index('reports_identity').on(table.reporterId),
	],
);

export const pushTokens = pgTable('push_tokens', {
	anonId: uuid('anon_id')
		.primaryKey()
		.references(() => identities.anonId, CASCADE),
	token: text('token').notNull(),
	lang: language('lang').notNull(),
	updatedAt: timestamp('updated_at', INSTANT).notNull().defaultNow(),
});
