/** `askable`: the system will still show its prompt. `denied`: only its settings can allow it. */
export type NotificationPermission = 'granted' | 'askable' | 'denied';

export interface DatedNotification {
	readonly id: string;
	/** Unix milliseconds. */
	readonly at: number;
	readonly title: string;
	readonly body: string;
}

export interface Notifications {
	permission(): Promise<NotificationPermission>;
	/** Creates or renames Android's channel, which its prompt needs first. */
	nameChannel(name: string): Promise<void>;
	requestPermission(): Promise<NotificationPermission>;
	openSystemSettings(): Promise<void>;
	scheduled(): Promise<readonly DatedNotification[]>;
	/** Replaces any that has the same id. */
	schedule(notification: DatedNotification): Promise<void>;
	cancel(id: string): Promise<void>;
	/** Cancels all that are scheduled and takes down those on show. */
	clear(): Promise<void>;
}
