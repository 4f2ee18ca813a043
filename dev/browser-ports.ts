import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Ports } from '@/ports';
import { phoneCryptography } from '@/services/phone/cryptography';
import { createSocketWall } from '@/services/socket-wall';

import { DEV_CONTACT_EMAIL, devApiUrl } from './addresses';
import { createApprovingBilling } from './stand-ins/billing';
import { browserDevice } from './stand-ins/browser-device';
import { browserFiles } from './stand-ins/browser-files';
import { browserLock } from './stand-ins/browser-lock';
import { browserNotifications, browserTray } from './stand-ins/browser-notifications';
import { browserSecrets } from './stand-ins/browser-secrets';
import { createRelayPush } from './stand-ins/push';

export function createBrowserPorts(): Ports {
	// With `dev.apiUrl`, each test points one exported build at a server of its own.
	const apiUrl = localStorage.getItem('dev.apiUrl') ?? devApiUrl(location.hostname);
	const ports: Ports = {
		apiUrl,
		contactEmail: DEV_CONTACT_EMAIL,
		storage: AsyncStorage,
		secrets: browserSecrets,
		cryptography: phoneCryptography,
		liveWall: createSocketWall(apiUrl),
		device: browserDevice,
		notifications: browserNotifications,
		files: browserFiles,
		lock: browserLock,
		billing: createApprovingBilling(AsyncStorage, phoneCryptography.randomUuid),
	};
	return { ...ports, push: createRelayPush(ports, browserTray) };
}
