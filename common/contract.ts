import * as z from 'zod';

import { LANGUAGES } from './languages';

export const PAGE_SIZE = 30;
export const REPORT_REASONS = ['profanity', 'harmful', 'spam', 'other'] as const;
export const OFFERING_KINDS = ['candle', 'gift1', 'gift2', 'gift3'] as const;
export const PRAYER_STATUSES = ['visible', 'underReview', 'removed'] as const;

/** Every error code, with its HTTP status. */
export const ERROR_STATUSES = {
	invalid_request: 400,
	bad_signature: 401,
	unknown_identity: 401,
	clock_skew: 401,
	not_verified: 402,
	banned: 403,
	own_prayer: 403,
	not_yours: 403,
	not_found: 404,
	already_prayed: 409,
	identity_taken: 409,
	id_taken: 409,
	too_large: 413,
	please_rephrase: 422,
	invalid_text: 422,
	rate_limited: 429,
	internal: 500,
	unavailable: 503,
} as const;

export const idSchema = z.uuid().toLowerCase();
export const languageSchema = z.enum(LANGUAGES);
export const instantSchema = z.iso.datetime();
const countSchema = z.int().nonnegative();

export const credentialsSchema = z.object({
	anonId: idSchema,
	secret: z.string().regex(/^[0-9a-f]{64}$/i, 'Expected 64 hex digits'),
});
export const newPrayerSchema = z.object({ id: idSchema, text: z.string(), lang: languageSchema });
export const reportSchema = z.object({ reason: z.enum(REPORT_REASONS) });
export const purchaseSchema = z.object({
	prayerId: idSchema,
	kind: z.enum(OFFERING_KINDS),
	transactionId: z
		.string()
		.regex(/^[\x21-\x7e]{1,1024}$/, 'Expected 1 to 1,024 ASCII characters'),
	proof: z.string(),
});
export const pushTokenSchema = z.object({
	token: z.string().regex(/^[\x21-\x7e]{1,4096}$/, 'Expected 1 to 4,096 ASCII characters'),
	lang: languageSchema,
});

export const countsSchema = z.object({
	id: idSchema,
	prayCount: countSchema,
	candleCount: countSchema,
	giftCount: countSchema,
});
export const prayerSchema = countsSchema.extend({
	text: z.string(),
	lang: languageSchema,
	createdAt: instantSchema,
	authorKey: z.string(),
});
export const ownPrayerSchema = countsSchema.extend({
	status: z.enum(PRAYER_STATUSES),
	notifiedAt: instantSchema.nullable(),
});
export const prayerListSchema = z.object({ prayers: z.array(prayerSchema) });
export const wallPageSchema = prayerListSchema.extend({ nextCursor: z.string().nullable() });
export const ownPrayerListSchema = z.object({ prayers: z.array(ownPrayerSchema) });
export const errorSchema = z.object({
	error: z.string(),
	message: z.string(),
	/** Unix milliseconds; sent with `clock_skew`. */
	serverTime: z.number().optional(),
});

export type ErrorCode = keyof typeof ERROR_STATUSES;
export type ReportReason = (typeof REPORT_REASONS)[number];
export type OfferingKind = (typeof OFFERING_KINDS)[number];
export type PrayerStatus = (typeof PRAYER_STATUSES)[number];
export type Credentials = z.infer<typeof credentialsSchema>;
export type NewPrayer = z.infer<typeof newPrayerSchema>;
export type Purchase = z.infer<typeof purchaseSchema>;
export type PushToken = z.infer<typeof pushTokenSchema>;
export type Counts = z.infer<typeof countsSchema>;
export type Prayer = z.infer<typeof prayerSchema>;
export type OwnPrayer = z.infer<typeof ownPrayerSchema>;
export type WallPage = z.infer<typeof wallPageSchema>;

export interface WallEvents {
	readonly 'prayer:new': (prayer: Prayer) => void;
	readonly 'prayer:count': (...counts: Counts[]) => void;
	readonly 'prayer:removed': (removed: { readonly id: string }) => void;
}
