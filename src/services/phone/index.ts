import AsyncStorage from '@react-native-async-storage/async-storage';

import { CONTACT_EMAIL } from '@/config';
import type { Ports } from '@/ports';
import { createSocketWall } from '@/services/socket-wall';

import { phoneCryptography } from './cryptography';
import { phoneDevice } from './device';
import { phoneFiles } from './files';
import { phoneLock } from './lock';
import { createPhoneNotifications } from './notifications';
import { phoneSecrets } from './secrets';

/** All but billing and push, which need adapters of their own: see docs/releasing.md. */
export function createPhonePorts(apiUrl: string): Ports {
	return {
		apiUrl,
		contactEmail: CONTACT_EMAIL ?? undefined,
		storage: AsyncStorage,
		secrets: phoneSecrets,
		cryptography: phoneCryptography,
		liveWall: createSocketWall(apiUrl),
		device: phoneDevice,
		notifications: createPhoneNotifications(),
		files: phoneFiles,
		lock: phoneLock,
	};
}
