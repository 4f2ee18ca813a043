import * as z from 'zod';

import { BACKDROPS } from '@/constants/backdrops';
import { MAX_GOAL, MIN_GOAL } from '@/constants/limits';
import {
	idSchema,
	instantSchema,
	languageSchema,
	OFFERING_KINDS,
	ownPrayerSchema,
	REPORT_REASONS,
} from '@common/contract';

// What the phone stores. Released: a change must still open what earlier versions wrote.

/** The secret is not here: it is in the keychain, with a copy of the anonId. */
export const identitySchema = z.object({
	anonId: idSchema,
	createdAt: instantSchema,
	language: languageSchema,
	isRegistered: z.boolean(),
});

export const settingsSchema = z.object({
	goal: z.int().min(MIN_GOAL).max(MAX_GOAL).catch(3),
	reminderOn: z.boolean().catch(false),
	reminderTime: z.iso.time({ precision: -1 }).catch('08:00'),
	hasAskedToNotify: z.boolean().catch(false),
	theme: z.enum(BACKDROPS).catch('aurora'),
	lockOn: z.boolean().catch(false),
	plusActive: z.boolean().catch(false),
	plusExpiresAt: z.string().nullable().catch(null),
});

export const journalEntrySchema = z.object({
	id: z.string().min(1),
	text: z.string(),
	isPublic: z.boolean(),
	sharedPrayerId: idSchema.nullable(),
	createdAt: instantSchema,
	answered: z.boolean(),
	answeredAt: instantSchema.nullable(),
	answerNote: z.string().nullable(),
});

export const draftSchema = z.object({
	/** Becomes the journal entry's id, so that saving twice makes no twin. */
	id: z.string(),
	text: z.string(),
	isPublic: z.boolean(),
	createdAt: instantSchema,
	/** A post that was sent and may have landed. */
	attempt: z.object({ prayerId: idSchema, text: z.string(), sentAt: instantSchema }).nullable(),
});

/** An unsaved change to an entry's text or note. */
export const revisionSchema = z.object({ id: z.string(), text: z.string() });

export const dayLogSchema = z.object({
	date: z.iso.date(),
	prayedForCount: z.int().nonnegative(),
	posted: z.boolean(),
	/** Minutes east of UTC. It tells a date lost at the date line from a day off. */
	utcOffset: z.number().optional(),
});

const markSchema = z.object({ excerpt: z.string(), createdAt: instantSchema });
export const hideSchema = markSchema.extend({ prayerId: idSchema });
export const blockSchema = markSchema.extend({ authorKey: z.string() });
export const filedReportSchema = hideSchema.extend({ reason: z.enum(REPORT_REASONS) });

export const standingSchema = ownPrayerSchema.extend({
	/** The `notifiedAt` of the last notice that the author was shown. */
	toldAt: instantSchema.nullable(),
});

export const offeringSchema = z.object({
	id: z.string(),
	kind: z.enum(OFFERING_KINDS),
	createdAt: instantSchema,
	/** Null when the prayer has gone, which leaves the purchase unspent. */
	prayerId: idSchema.nullable(),
	/** Null until the store has taken the payment. */
	payment: z.object({ transactionId: z.string(), proof: z.string() }).nullable(),
});

export type Identity = z.infer<typeof identitySchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type JournalEntry = z.infer<typeof journalEntrySchema>;
export type Draft = z.infer<typeof draftSchema>;
export type Revision = z.infer<typeof revisionSchema>;
export type DayLog = z.infer<typeof dayLogSchema>;
export type Mark = z.infer<typeof markSchema>;
export type Hide = z.infer<typeof hideSchema>;
export type Block = z.infer<typeof blockSchema>;
export type FiledReport = z.infer<typeof filedReportSchema>;
export type Standing = z.infer<typeof standingSchema>;
export type Offering = z.infer<typeof offeringSchema>;
