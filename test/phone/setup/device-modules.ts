import { jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { system } from './system';

const AFTER_FIRST_UNLOCK = 0;
const SECURITY_LEVELS = { none: 0, passcode: 1, biometric: 3 };
const isIos = Platform.OS === 'ios';

const switcherProtection = {
	enableAppSwitcherProtection: async (blur) => (system.switcherBlur = blur),
	disableAppSwitcherProtection: async () => (system.switcherBlur = 0),
};

export const DEVICE_MODULES = {
	ExpoSecureStore: {
		AFTER_FIRST_UNLOCK,
		getValueWithKeyAsync: jest.fn(async (key: string) => {
			const item = system.keychain.get(key);
			const isShut = isIos && system.isLocked && item?.accessibility !== AFTER_FIRST_UNLOCK;
			if (item && isShut) throw new Error('User interaction is not allowed.');
			return item?.value ?? null;
		}),
		async setValueWithKeyAsync(value, key, { keychainAccessible: accessibility }) {
			// Overwriting keeps the item's first accessibility.
			system.keychain.set(key, { accessibility, ...system.keychain.get(key), value });
		},
		deleteValueWithKeyAsync: async (key) => system.keychain.delete(key),
	},
	ExpoLocalAuthentication: {
		isEnrolledAsync: async () => system.security === 'biometric',
		getEnrolledLevelAsync: async () => SECURITY_LEVELS[system.security],
		authenticateAsync: jest.fn(async ({ disableDeviceFallback }) => {
			const canAsk = SECURITY_LEVELS[system.security] > (disableDeviceFallback ? 1 : 0);
			return { success: canAsk && system.isOwnerPresent };
		}),
	},
	ExpoScreenCapture: {
		preventScreenCapture: async () => (system.isCaptureForbidden = true),
		allowScreenCapture: async () => (system.isCaptureForbidden = false),
		...(isIos && switcherProtection),
	},
	ExpoSharing: {
		async shareAsync(url, { mimeType }) {
			if (!url.startsWith('file://')) throw new Error('Only local file URLs are supported.');
			system.shared.push({ url, mimeType });
		},
	},
	ExpoDocumentPicker: {
		async getDocumentAsync() {
			const bytes = system.fileToPick;
			if (bytes === null) return { canceled: true, assets: null };
			const copy = new File(Paths.cache, 'DocumentPicker', 'copy');
			copy.create({ intermediates: true, overwrite: true });
			copy.write(bytes);
			return {
				canceled: false,
				assets: [{ uri: copy.uri, size: isIos ? bytes.length : null }],
			};
		},
	},
	ExpoHaptics: { impactAsync: jest.fn(), performHapticsAsync: jest.fn() },
	ExpoNetwork: {},
	ExpoClipboard: {
		async setStringAsync(text) {
			system.clipboard = text;
			return true;
		},
	},
	ExpoLocalization: {
		getLocales: jest.fn(() => [{ languageCode: 'en', regionCode: 'US' }]),
		getCalendars: jest.fn(() => [{ uses24hourClock: false, firstWeekday: 1 }]),
	},
};
