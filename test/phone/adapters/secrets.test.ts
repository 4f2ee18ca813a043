import { expect, test } from '@jest/globals';

import { phoneSecrets } from '@/services/phone/secrets';

import { DEVICE_MODULES } from '../setup/device-modules';
import { system } from '../setup/system';

test('a secret is absent, then written, replaced and erased', async () => {
	expect(await phoneSecrets.read('vela.identity')).toBeNull();
	await phoneSecrets.write('vela.identity', 'first');
	await phoneSecrets.write('vela.identity', 'second');
	expect(await phoneSecrets.read('vela.identity')).toBe('second');
	await phoneSecrets.erase('vela.identity');
	expect(await phoneSecrets.read('vela.identity')).toBeNull();
});

test('a secret can be read while the phone is locked', async () => {
	await phoneSecrets.write('vela.identity', 'mine');
	system.isLocked = true;
	expect(await phoneSecrets.read('vela.identity')).toBe('mine');
});

test('a failed read rejects, and is not taken for an absent secret', async () => {
	DEVICE_MODULES.ExpoSecureStore.getValueWithKeyAsync.mockRejectedValueOnce(new Error('busy'));
	await expect(phoneSecrets.read('vela.identity')).rejects.toThrow('busy');
});
