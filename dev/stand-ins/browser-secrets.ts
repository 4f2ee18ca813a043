import type { Secrets } from '@/ports/secrets';

const PREFIX = 'dev.secret.';

export const browserSecrets: Secrets = {
	read: async (key) => localStorage.getItem(PREFIX + key),
	write: async (key, value) => localStorage.setItem(PREFIX + key, value),
	erase: async (key) => localStorage.removeItem(PREFIX + key),
};
