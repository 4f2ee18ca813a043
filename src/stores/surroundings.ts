import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Device, DeviceLocale, Presence } from '@/ports/device';
import { type LocalDay, toLocalDay } from '@/utils/days';

import type { Readable } from './readable';

const MINUTE_MS = 60_000;

interface Surroundings {
	/** Unix milliseconds, renewed each minute. */
	readonly now: number;
	readonly today: LocalDay;
	readonly locale: DeviceLocale;
	readonly presence: Presence;
}

export type SurroundingsStore = Readable<Surroundings>;

/** The time, the phone's regional settings and whether the app is in front. */
export function createSurroundingsStore(device: Device, signal: AbortSignal): SurroundingsStore {
	const store = createStore<Surroundings>(() => ({
		now: Date.now(),
		today: toLocalDay(new Date()),
		locale: device.locale(),
		presence: 'active',
	}));
	let timer: ReturnType<typeof setTimeout> | undefined;

	function look(presence: Presence = store.getState().presence): void {
		const known = store.getState();
		const [now, today, locale] = [Date.now(), toLocalDay(new Date()), device.locale()];
		store.setState({
			now,
			presence,
			today: shallow(today, known.today) ? known.today : today,
			locale: JSON.stringify(locale) === JSON.stringify(known.locale) ? known.locale : locale,
		});
		clearTimeout(timer);
		// On the minute, so that the day turns at midnight.
		timer = setTimeout(() => look(), MINUTE_MS - (now % MINUTE_MS));
	}

	const stopListening = device.onPresenceChange(look);
	signal.addEventListener('abort', () => {
		stopListening();
		clearTimeout(timer);
	});
	look();
	return store;
}
