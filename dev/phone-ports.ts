import Constants from 'expo-constants';

import type { Ports } from '@/ports';
import { createPhonePorts } from '@/services/phone';

import { DEV_CONTACT_EMAIL, devApiUrl } from './addresses';
import { createApprovingBilling } from './stand-ins/billing';
import { phoneTray } from './stand-ins/phone-tray';
import { createRelayPush } from './stand-ins/push';

export function createDevPhonePorts(): Ports {
	// `localhost` is the phone itself, so it reaches the API only from a simulator.
	const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
	const ports = createPhonePorts(devApiUrl(hostname));
	return {
		...ports,
		contactEmail: DEV_CONTACT_EMAIL,
		billing: createApprovingBilling(ports.storage, ports.cryptography.randomUuid),
		push: createRelayPush(ports, phoneTray),
	};
}
