// Only the Swift and Kotlin halves of Expo's modules are replaced, by stand-ins modelled on their
// source. The libraries' JavaScript and the app's adapters run as they do on a phone.
import { getRandomValues, randomUUID } from 'node:crypto';

import { beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEVICE_MODULES } from './device-modules';
import { NOTIFICATION_MODULES } from './notification-modules';
import { resetSystem } from './system';

jest.mock('@react-native-async-storage/async-storage', () =>
	require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The preset poses as Expo Go, in which expo-notifications behaves unlike a real build.
jest.mock('expo/src/environment/ExpoGo', () => ({
	isRunningInExpoGo: () => false,
	getExpoGoProjectConfig: () => null,
}));

const core = require('expo-modules-core');

const modules = new Map(
	Object.entries({
		...DEVICE_MODULES,
		...NOTIFICATION_MODULES,
		ExpoCrypto: { getRandomValues, randomUUID },
	}).map(([name, members]) => [
		name,
		Object.assign(new globalThis.expo.NativeModule(), { __expo_module_name__: name }, members),
	]),
);
// The library's own WebCrypto twin does real AES-GCM.
modules.set('ExpoCryptoAES', require('expo-crypto/build/aes/ExpoCryptoAES.web').default);

for (const loader of ['requireNativeModule', 'requireOptionalNativeModule']) {
	const loadStockMock = core[loader];
	core[loader] = (name) => modules.get(name) ?? loadStockMock(name);
}

beforeEach(async () => {
	resetSystem();
	await AsyncStorage.clear();
});
