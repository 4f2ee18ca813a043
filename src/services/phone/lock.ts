import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Lock } from '@/ports/lock';

const FULL_BLUR = 1;

function blurInSwitcher(isOn: boolean): Promise<void> {
	return isOn
		? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
		: ScreenCapture.disableAppSwitcherProtectionAsync();
}

/** Android blanks an app in its switcher only by forbidding screenshots too. */
async function forbidCapture(isOn: boolean): Promise<void> {
	// The library ignores a repeat, which would leave a recreated activity unprotected.
	await ScreenCapture.allowScreenCaptureAsync();
	if (isOn) await ScreenCapture.preventScreenCaptureAsync();
}

export const phoneLock: Lock = {
	// `isEnrolledAsync` knows only faces and fingerprints.
	hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

	async confirmOwner({ message, cancelLabel }) {
		return (await authenticateAsync({ promptMessage: message, cancelLabel })).success;
	},

	setSwitcherCover: Platform.OS === 'ios' ? blurInSwitcher : forbidCapture,
};
