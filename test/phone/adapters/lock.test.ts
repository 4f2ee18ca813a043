import { expect, test } from '@jest/globals';
import { Platform } from 'react-native';

import { phoneLock } from '@/services/phone/lock';

import { DEVICE_MODULES } from '../setup/device-modules';
import { system } from '../setup/system';

const PROMPT = { message: 'Desbloquear el diario', cancelLabel: 'Cancelar' };

test.each([
	['none', false],
	['passcode', true],
	['biometric', true],
] as const)('with security "%s", the lock can be used: %s', async (security, isUsable) => {
	system.security = security;
	expect(await phoneLock.hasPasscode()).toBe(isUsable);
	expect(await phoneLock.confirmOwner(PROMPT)).toBe(isUsable);
});

test("someone else is refused, by a prompt in the app's language", async () => {
	system.isOwnerPresent = false;
	expect(await phoneLock.confirmOwner(PROMPT)).toBe(false);
	expect(DEVICE_MODULES.ExpoLocalAuthentication.authenticateAsync).toHaveBeenCalledWith({
		promptMessage: PROMPT.message,
		cancelLabel: PROMPT.cancelLabel,
	});
});

test('the switcher is fully blurred on iOS and blanked on Android, until the cover is off', async () => {
	await phoneLock.setSwitcherCover(true);
	expect([system.switcherBlur, system.isCaptureForbidden]).toEqual(
		Platform.OS === 'ios' ? [1, false] : [0, true],
	);
	await phoneLock.setSwitcherCover(false);
	expect([system.switcherBlur, system.isCaptureForbidden]).toEqual([0, false]);
});

test('the cover returns to an activity that the system has recreated', async () => {
	await phoneLock.setSwitcherCover(true);
	Object.assign(system, { switcherBlur: 0, isCaptureForbidden: false });
	await phoneLock.setSwitcherCover(true);
	expect(system.switcherBlur === 1 || system.isCaptureForbidden).toBe(true);
});
