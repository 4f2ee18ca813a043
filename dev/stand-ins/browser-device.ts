import type { Device } from '@/ports/device';
import { phoneDevice } from '@/services/phone/device';

/** A browser does not reveal the system's clock setting, so its language decides. */
export const browserDevice: Device = {
	...phoneDevice,

	locale() {
		const clock = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' });
		return { ...phoneDevice.locale(), uses24HourClock: !clock.resolvedOptions().hour12 };
	},
};
