/** `inactive` is iOS's app switcher, and also its Face ID and permission prompts. */
export type Presence = 'active' | 'inactive' | 'background';

export interface DeviceLocale {
	/** Two-letter codes, most preferred first. */
	readonly languageCodes: readonly string[];
	/** ISO 3166-1 alpha-2, in capitals. */
	readonly region: string | null;
	readonly uses24HourClock: boolean;
	/** 0 is Sunday, as date-fns counts. */
	readonly weekStartsOn: 0 | 1 | 2 | 3 | 4 | 5 | 6;
}

/** Each `on…` returns the function that stops listening. */
export interface Device {
	locale(): DeviceLocale;
	onPresenceChange(listener: (presence: Presence) => void): () => void;
	onNetworkChange(listener: (isConnected: boolean) => void): () => void;
	/** A light haptic. It never throws. */
	pulse(): void;
	copyText(text: string): Promise<void>;
	/** Hands a `tel:`, `mailto:` or `https:` address to the system. */
	openUrl(url: string): Promise<void>;
}
