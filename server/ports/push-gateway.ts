import type { Language } from '@common/languages';

export interface NoticeDelivery {
	readonly token: string;
	readonly lang: Language;
	/** ISO 8601. With the prayer's id it names the notice, so that the app shows it once. */
	readonly notifiedAt: string;
}

export interface PushGateway {
	/** The server stores and erases the token, so an adapter keeps no copy. */
	readonly register: (anonId: string, token: string, lang: Language) => Promise<void>;
	/** Called at most once an hour for each prayer. Sends `NOTICE_TEXT[lang]`, without sound. */
	readonly notifyPrayed: (prayerId: string, delivery: NoticeDelivery) => Promise<void>;
}
