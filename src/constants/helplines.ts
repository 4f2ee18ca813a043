import type { Messages } from '@/i18n/en';

export interface Helpline {
	/** ISO 3166-1 alpha-2. */
	readonly region: keyof Messages['places'];
	/** Where the line serves only part of the region. */
	readonly place?: keyof Messages['places'];
	readonly number: string;
	readonly remark?: 'callOrText' | 'fromMobiles' | 'inFrench' | 'inDutch';
}

export const HELPLINE_DIRECTORY = 'findahelpline.com';

// The operator confirms each of these with its provider before a release.
export const HELPLINES: readonly Helpline[] = [
	{ region: 'US', number: '988', remark: 'callOrText' },
	{ region: 'CA', number: '988', remark: 'callOrText' },
	{ region: 'CA', place: 'QC', number: '1-866-277-3553' },
	{ region: 'GB', number: '116 123' },
	{ region: 'IE', number: '116 123' },
	{ region: 'AU', number: '13 11 14' },
	{ region: 'ES', number: '024' },
	{ region: 'MX', number: '800 911 2000' },
	{ region: 'AR', number: '0800-999-0091' },
	{ region: 'CO', number: '106' },
	{ region: 'CL', number: '*4141', remark: 'fromMobiles' },
	{ region: 'FR', number: '3114' },
	{ region: 'BE', number: '0800 32 123', remark: 'inFrench' },
	{ region: 'BE', number: '1813', remark: 'inDutch' },
	{ region: 'CH', number: '143' },
];
