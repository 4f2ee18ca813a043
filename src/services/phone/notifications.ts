import * as System from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type {
	DatedNotification,
	NotificationPermission,
	Notifications,
} from '@/ports/notifications';

export const CHANNEL_ID = 'default';

const QUIET_BANNER: System.NotificationBehavior = {
	shouldShowBanner: true,
	shouldShowList: true,
	shouldPlaySound: false,
	shouldSetBadge: false,
};

// Android's `status` can be "denied" before it has ever asked.
function toPermission(answer: System.NotificationPermissionsStatus): NotificationPermission {
	if (answer.granted) return 'granted';
	return answer.canAskAgain ? 'askable' : 'denied';
}

function toDated({ identifier, content }: System.NotificationRequest): DatedNotification[] {
	const at = content.data?.at;
	if (typeof at !== 'number') return [];
	return [{ id: identifier, at, title: content.title ?? '', body: content.body ?? '' }];
}

async function schedule({ id, at, title, body }: DatedNotification): Promise<void> {
	await System.scheduleNotificationAsync({
		identifier: id,
		// iOS turns the date into an interval and forgets its start, so `data` keeps the date.
		content: { title, body, sound: true, data: { at } },
		trigger: {
			type: System.SchedulableTriggerInputTypes.DATE,
			date: at,
			channelId: CHANNEL_ID,
		},
	});
}

export function createPhoneNotifications(): Notifications {
	// Force-stopping an Android app drops its alarms, yet the library goes on listing them.
	let canTrustList = Platform.OS !== 'android';

	// Without a handler, the system drops whatever comes due while the app is open.
	System.setNotificationHandler({ handleNotification: async () => QUIET_BANNER });

	return {
		permission: async () => toPermission(await System.getPermissionsAsync()),

		async nameChannel(name) {
			if (Platform.OS !== 'android') return;
			await System.setNotificationChannelAsync(CHANNEL_ID, {
				name,
				importance: System.AndroidImportance.DEFAULT,
				showBadge: false,
			});
		},

		async requestPermission() {
			const ios = { allowAlert: true, allowSound: true, allowBadge: false };
			return toPermission(await System.requestPermissionsAsync({ ios }));
		},

		openSystemSettings: () => Linking.openSettings(),

		async scheduled() {
			const listed = (await System.getAllScheduledNotificationsAsync()).flatMap(toDated);
			if (canTrustList) return listed;
			await Promise.all(listed.filter(({ at }) => at > Date.now()).map(schedule));
			canTrustList = true;
			return listed;
		},

		schedule,
		cancel: (id) => System.cancelScheduledNotificationAsync(id),

		async clear() {
			await System.cancelAllScheduledNotificationsAsync();
			await System.dismissAllNotificationsAsync();
		},
	};
}
