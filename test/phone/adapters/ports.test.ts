import { setImmediate } from 'node:timers/promises';

import { expect, jest, test } from '@jest/globals';
import { requireNativeModule } from 'expo';

import { createPhonePorts } from '@/services/phone';

import { createDevPhonePorts } from '../../../dev/phone-ports';

jest.mock('expo-constants', () => ({
	...jest.requireActual<object>('expo-constants'),
	__esModule: true,
	default: { expoConfig: { hostUri: '192.0.2.7:8081' } },
}));

const API_URL = 'https://vela.example.org';

test('a release has no billing and no push, and asks nobody for a push token', () => {
	const ports = createPhonePorts(API_URL);
	expect([ports.apiUrl, ports.billing, ports.push]).toEqual([API_URL, undefined, undefined]);
	expect(
		requireNativeModule('ExpoPushTokenManager').getDevicePushTokenAsync,
	).not.toHaveBeenCalled();
});

test('a notification that comes due while the app is open shows without sound', async () => {
	createPhonePorts(API_URL);
	const handler = requireNativeModule('ExpoNotificationsHandlerModule');
	handler.emit('onHandleNotification', { id: 'due', notification: { request: { content: {} } } });
	await setImmediate();
	expect(handler.handleNotificationAsync.mock.calls).toEqual([
		['due', expect.objectContaining({ shouldShowBanner: true, shouldPlaySound: false })],
	]);
});

test('in development a phone uses the computer that served it, and can buy', async () => {
	delete process.env.EXPO_PUBLIC_API_URL;
	delete process.env.EXPO_PUBLIC_API_PORT;
	const ports = createDevPhonePorts();
	expect(ports.apiUrl).toBe('http://192.0.2.7:4000');
	expect(await ports.billing.purchase('candle')).toMatchObject({ status: 'bought' });
});
