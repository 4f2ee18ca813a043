import { getPresentedNotificationsAsync, scheduleNotificationAsync } from 'expo-notifications';

import { CHANNEL_ID } from '@/services/phone/notifications';

import type { NoticeTray } from './push';

export const phoneTray: NoticeTray = {
	async show(notice, text) {
		await scheduleNotificationAsync({
			content: { body: text, sound: false, data: { ...notice } },
			// A trigger with no time fires at once.
			trigger: { channelId: CHANNEL_ID },
		});
	},

	async shown() {
		return (await getPresentedNotificationsAsync()).flatMap(({ request }) => {
			const { prayerId, notifiedAt } = request.content.data ?? {};
			const isNotice = typeof prayerId === 'string' && typeof notifiedAt === 'string';
			return isNotice ? [{ prayerId, notifiedAt }] : [];
		});
	},
};
