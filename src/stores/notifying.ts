import { createStore } from 'zustand/vanilla';

import { translator } from '@/i18n';
import type { Ports } from '@/ports';
import type { NotificationPermission } from '@/ports/notifications';
import type { Api } from '@/services/api';
import { carryOutPlan, planReminders } from '@/services/reminder-plan';
import { toDateKey } from '@/utils/days';
import { leaveForNextTime } from '@/utils/failure';
import { createLine } from '@/utils/in-turn';

import type { IdentityStore } from './identity';
import type { Readable } from './readable';
import type { RhythmStore } from './rhythm';
import type { SettingsStore } from './settings';

interface NotifyingState {
	/** Null until the phone has said. */
	readonly permission: NotificationPermission | null;
}

/** The permission to notify, and the two things that need it: reminders and the push token. */
export interface NotifyingStore extends Readable<NotifyingState> {
	reconcile(): Promise<void>;
	sendPushToken(): Promise<void>;
	askPermission(): Promise<void>;
	turnReminder(isOn: boolean): Promise<void>;
}

interface Needs {
	readonly ports: Ports;
	readonly api: Api;
	readonly identity: IdentityStore;
	readonly rhythm: RhythmStore;
	readonly settings: SettingsStore;
	readonly signal: AbortSignal;
}

export function createNotifyingStore({
	ports,
	api,
	identity,
	rhythm,
	settings,
	signal,
}: Needs): NotifyingStore {
	const { notifications, push } = ports;
	const store = createStore<NotifyingState>(() => ({ permission: null }));
	const [inReminderTurn, inTokenTurn] = [createLine(), createLine()];
	let lastSentToken = '';

	function nameChannel(): Promise<void> {
		return notifications.nameChannel(
			translator(identity.getState().language)('reminder.daily'),
		);
	}

	function reconcile(): Promise<void> {
		return inReminderTurn(async () => {
			const [permission] = await Promise.all([notifications.permission(), rhythm.load()]);
			store.setState({ permission });
			const { reminderOn, reminderTime: time, goal } = settings.getState();
			if (!reminderOn || permission !== 'granted')
				return carryOutPlan(notifications, [], signal);
			await nameChannel();
			const now = new Date();
			const isGoalMet = (rhythm.get(toDateKey(now))?.prayedForCount ?? 0) >= goal;
			const plan = planReminders(now, {
				time,
				isGoalMet,
				language: identity.getState().language,
			});
			await carryOutPlan(notifications, plan, signal);
		});
	}

	function sendPushToken(): Promise<void> {
		return inTokenTurn(async () => {
			// Older Androids grant the permission unasked, which is not the user's say-so.
			if (!settings.getState().hasAskedToNotify || store.getState().permission !== 'granted')
				return;
			const token = await push?.token();
			const { language: lang, authorKey } = identity.getState();
			const sending = `${authorKey} ${lang} ${token}`;
			if (!token || sending === lastSentToken) return;
			await api.setPushToken({ token, lang });
			lastSentToken = sending;
		});
	}

	async function askPermission(): Promise<void> {
		await nameChannel();
		if ((await notifications.permission()) === 'askable')
			await notifications.requestPermission();
		await settings.change({ hasAskedToNotify: true });
		await reconcile();
	}

	store.subscribe(() => sendPushToken().catch(leaveForNextTime));

	return {
		...store,
		reconcile,
		sendPushToken,
		askPermission,
		async turnReminder(isOn) {
			if (isOn) await askPermission();
			// Kept even when refused, so that reminders start once the phone's settings allow them.
			await settings.change({ reminderOn: isOn });
			await reconcile();
		},
	};
}
