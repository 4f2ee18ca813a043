import { jest } from '@jest/globals';
import { Platform } from 'react-native';

import { system, type SystemNotification } from './system';

const isAndroid = Platform.OS === 'android';

function permissionStatus() {
	const granted = system.permission === 'granted';
	const isUndetermined = system.permission === 'unasked' && !isAndroid;
	const status = granted ? 'granted' : isUndetermined ? 'undetermined' : 'denied';
	return { granted, status, canAskAgain: system.permission !== 'refused' };
}

/** Neither platform gives a request back as it was made. */
function readBack([identifier, { content, trigger }]: [string, SystemNotification]) {
	const at = trigger?.timestamp;
	if (!isAndroid) {
		const interval = at && { type: 'timeInterval', seconds: (at - Date.now()) / 1000 };
		return { identifier, content, trigger: interval ?? null };
	}
	const { data, ...rest } = content;
	return {
		identifier,
		content: { ...rest, dataString: JSON.stringify(data) },
		trigger: at ? { type: 'date', value: at } : null,
	};
}

export function forceStop() {
	for (const notification of system.scheduled.values()) notification.isAlarmLost = isAndroid;
}

export const NOTIFICATION_MODULES = {
	ExpoNotificationPermissionsModule: {
		getPermissionsAsync: async () => permissionStatus(),
		requestPermissionsAsync: jest.fn(async () => {
			const canPrompt = !isAndroid || system.channels.size > 0;
			if (canPrompt && system.permission === 'unasked')
				system.permission = system.promptAnswer;
			return permissionStatus();
		}),
	},
	ExpoNotificationChannelManager: {
		setNotificationChannelAsync: async (id, channel) => system.channels.set(id, channel),
	},
	ExpoNotificationChannelGroupManager: {},
	ExpoNotificationScheduler: {
		async scheduleNotificationAsync(id, content, trigger) {
			const list = trigger?.type === 'date' ? system.scheduled : system.presented;
			list.set(id, { content, trigger });
			return id;
		},
		getAllScheduledNotificationsAsync: async () => [...system.scheduled].map(readBack),
		cancelScheduledNotificationAsync: async (id) => void system.scheduled.delete(id),
		cancelAllScheduledNotificationsAsync: async () => system.scheduled.clear(),
	},
	ExpoNotificationPresenter: {
		getPresentedNotificationsAsync: async () =>
			[...system.presented].map((entry) => ({ request: readBack(entry) })),
		dismissAllNotificationsAsync: async () => system.presented.clear(),
	},
	ExpoNotificationsHandlerModule: { handleNotificationAsync: jest.fn() },
	ExpoPushTokenManager: { getDevicePushTokenAsync: jest.fn() },
};
