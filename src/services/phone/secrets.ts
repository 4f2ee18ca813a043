import * as SecureStore from 'expo-secure-store';

import type { Secrets } from '@/ports/secrets';

// By default a locked iPhone refuses to read, and overwriting an item never changes this setting.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const phoneSecrets: Secrets = {
	read: (key) => SecureStore.getItemAsync(key, OPTIONS),
	write: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
	erase: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
