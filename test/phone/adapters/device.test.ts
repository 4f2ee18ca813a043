import { expect, jest, test } from '@jest/globals';
import { requireNativeModule } from 'expo';
import { AppState, Linking, Platform } from 'react-native';

import { phoneDevice } from '@/services/phone/device';

import { DEVICE_MODULES } from '../setup/device-modules';
import { system } from '../setup/system';

const { getLocales, getCalendars } = DEVICE_MODULES.ExpoLocalization;
const { impactAsync, performHapticsAsync } = DEVICE_MODULES.ExpoHaptics;
const isAndroid = Platform.OS === 'android';

test('the locale is read afresh, with weekdays counted from 0', () => {
	expect(phoneDevice.locale()).toMatchObject({ languageCodes: ['en'], weekStartsOn: 0 });
	getLocales.mockReturnValueOnce([
		{ languageCode: 'fr', regionCode: 'be' },
		{ languageCode: 'es', regionCode: 'MX' },
	]);
	getCalendars.mockReturnValueOnce([{ uses24hourClock: true, firstWeekday: 2 }]);
	expect(phoneDevice.locale()).toEqual({
		languageCodes: ['fr', 'es'],
		region: 'BE',
		uses24HourClock: true,
		weekStartsOn: 1,
	});
});

test('a phone that reports nothing still has a locale', () => {
	getLocales.mockReturnValueOnce([{ languageCode: null, regionCode: null }]);
	getCalendars.mockReturnValueOnce([{ uses24hourClock: null, firstWeekday: null }]);
	expect(phoneDevice.locale()).toEqual({
		languageCodes: [],
		region: null,
		uses24HourClock: false,
		weekStartsOn: 0,
	});
});

test('a system prompt makes the app inactive, which is not the background', () => {
	const seen = [];
	const stop = phoneDevice.onPresenceChange((presence) => seen.push(presence));
	const { calls, results } = jest.mocked(AppState.addEventListener).mock;
	for (const state of ['inactive', 'background', 'unknown', 'active']) calls[0][1](state);
	stop();
	expect(seen).toEqual(['inactive', 'background', 'inactive', 'active']);
	expect(results[0].value.remove).toHaveBeenCalled();
});

test('the network is reported when it comes or goes, until the listener stops', () => {
	const network = requireNativeModule('ExpoNetwork');
	const report = (isConnected) => network.emit('onNetworkStateChanged', { isConnected });
	const seen = [];
	const stop = phoneDevice.onNetworkChange((isConnected) => seen.push(isConnected));
	[true, true, false, false, true].forEach(report);
	stop();
	report(false);
	expect(seen).toEqual([true, false, true]);
});

test("a pulse uses the haptic engine, never Android's plain vibrator", () => {
	phoneDevice.pulse();
	expect(performHapticsAsync.mock.calls).toEqual(isAndroid ? [['context-click']] : []);
	expect(impactAsync.mock.calls).toEqual(isAndroid ? [] : [['light']]);
});

test('text reaches the clipboard, and an address the system', async () => {
	await phoneDevice.copyText('ABCD-EFGH');
	await phoneDevice.openUrl('tel:988');
	expect(system.clipboard).toBe('ABCD-EFGH');
	expect(Linking.openURL).toHaveBeenCalledWith('tel:988');
});

test('an address that no app can open rejects', async () => {
	jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no mail app'));
	await expect(phoneDevice.openUrl('mailto:hello@example.org')).rejects.toThrow('no mail app');
});
