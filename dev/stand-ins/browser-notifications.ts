import type {
	DatedNotification,
	NotificationPermission,
	Notifications,
} from '@/ports/notifications';
import type { PrayedNotice } from '@common/notice';

import { showBanner } from './browser-banner';
import type { NoticeTray } from './push';

interface ShownNotice extends PrayedNotice {
	readonly body: string;
}

/** `granted`, `askable` (also when unset) or `denied`. */
const PERMISSION = 'dev.notifications.permission';
/** What the permission becomes when the app asks: `granted` when unset. */
const ANSWER = 'dev.notifications.answer';
const SCHEDULED = 'dev.notifications.scheduled';
const SHOWN = 'dev.notifications.shown';
const SETTINGS_OPENED = 'dev.notifications.settingsOpened';
const CHANNEL = 'dev.notifications.channel';

const PERMISSIONS = ['granted', 'askable', 'denied'] as const;

function readPermission(key: string): NotificationPermission | undefined {
	return PERMISSIONS.find((permission) => permission === localStorage.getItem(key));
}

function readList<T>(key: string): T[] {
	return JSON.parse(localStorage.getItem(key) ?? '[]');
}

function writeList(key: string, list: readonly unknown[]): void {
	localStorage.setItem(key, JSON.stringify(list));
}

function scheduledExcept(id: string): DatedNotification[] {
	return readList<DatedNotification>(SCHEDULED).filter((other) => other.id !== id);
}

/** Keeps the schedule, soonest first, and never fires it. */
export const browserNotifications: Notifications = {
	permission: async () => readPermission(PERMISSION) ?? 'askable',
	nameChannel: async (name) => localStorage.setItem(CHANNEL, name),

	async requestPermission() {
		const current = await browserNotifications.permission();
		if (current !== 'askable') return current;
		const answer = readPermission(ANSWER) ?? 'granted';
		localStorage.setItem(PERMISSION, answer);
		return answer;
	},

	openSystemSettings: async () => localStorage.setItem(SETTINGS_OPENED, 'true'),
	scheduled: async () => readList<DatedNotification>(SCHEDULED),

	async schedule(notification) {
		const all = [...scheduledExcept(notification.id), notification];
		all.sort((first, second) => first.at - second.at);
		writeList(SCHEDULED, all);
	},

	cancel: async (id) => writeList(SCHEDULED, scheduledExcept(id)),

	async clear() {
		writeList(SCHEDULED, []);
		writeList(SHOWN, []);
	},
};

export const browserTray: NoticeTray = {
	async show(notice, body) {
		writeList(SHOWN, [...readList<ShownNotice>(SHOWN), { ...notice, body }]);
		showBanner(body);
	},

	shown: async () =>
		readList<ShownNotice>(SHOWN).map(({ prayerId, notifiedAt }) => ({ prayerId, notifiedAt })),
};
