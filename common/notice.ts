import type { Language } from './languages';

/** The whole of the author's notice: it holds no sender and no prayer text. */
export const NOTICE_TEXT: Readonly<Record<Language, string>> = {
	en: 'Someone prayed for you',
	es: 'Alguien oró por ti',
	fr: 'Quelqu’un a prié pour vous',
};

/** Names one hourly notice, so that a push and the app do not both show it. */
export interface PrayedNotice {
	readonly prayerId: string;
	/** ISO 8601, as `GET /me/prayers` gives it. */
	readonly notifiedAt: string;
}
