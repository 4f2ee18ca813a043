import { setStringAsync } from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { AppState, Linking, Platform } from 'react-native';

import type { Device, DeviceLocale } from '@/ports/device';

const WEEK_STARTS: Readonly<Record<Weekday, DeviceLocale['weekStartsOn']>> = {
	[Weekday.SUNDAY]: 0,
	[Weekday.MONDAY]: 1,
	[Weekday.TUESDAY]: 2,
	[Weekday.WEDNESDAY]: 3,
	[Weekday.THURSDAY]: 4,
	[Weekday.FRIDAY]: 5,
	[Weekday.SATURDAY]: 6,
};

function playHaptic(): Promise<void> {
	// Android's `impactAsync` drives the plain vibrator, and its `Confirm` needs Android 11.
	return Platform.OS === 'android'
		? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click)
		: Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export const phoneDevice: Device = {
	locale() {
		const locales = getLocales();
		const [calendar] = getCalendars();
		return {
			languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
			region: locales[0].regionCode?.toUpperCase() ?? null,
			uses24HourClock: calendar.uses24hourClock ?? false,
			weekStartsOn: WEEK_STARTS[calendar.firstWeekday ?? Weekday.SUNDAY],
		};
	},

	onPresenceChange(listener) {
		const subscription = AppState.addEventListener('change', (state) =>
			listener(state === 'active' || state === 'background' ? state : 'inactive'),
		);
		return () => subscription.remove();
	},

	onNetworkChange(listener) {
		let wasConnected: boolean | null = null;
		const subscription = addNetworkStateListener(({ isConnected = true }) => {
			// Android also reports each change of signal strength.
			if (isConnected === wasConnected) return;
			wasConnected = isConnected;
			listener(isConnected);
		});
		return () => subscription.remove();
	},

	pulse() {
		// Every haptic has a visible twin, so a phone that cannot play one loses nothing.
		playHaptic().catch(() => undefined);
	},

	async copyText(text) {
		if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text.');
	},

	async openUrl(url) {
		await Linking.openURL(url);
	},
};
