import { createStore } from 'zustand/vanilla';

import type { Archive } from '@/services/archive';
import { type Settings, settingsSchema } from '@/types/records';
import { createLine } from '@/utils/in-turn';

import type { Readable } from './readable';

export interface SettingsStore extends Readable<Settings> {
	load(): Promise<void>;
	/** Shows at once, and goes back if it cannot be stored. */
	change(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore(archive: Archive): SettingsStore {
	const slot = archive.slot('settings', settingsSchema);
	const inTurn = createLine();
	let stored = settingsSchema.parse({});
	const store = createStore<Settings>(() => stored);

	async function write(): Promise<void> {
		const settings = store.getState();
		try {
			await slot.write(settings);
			stored = settings;
		} catch (error) {
			store.setState(stored);
			throw error;
		}
	}

	return {
		...store,
		async load() {
			stored = (await slot.read()) ?? stored;
			store.setState(stored);
		},
		change(changes) {
			store.setState(changes);
			return inTurn(write);
		},
	};
}
