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
	const unwritten: Partial<Settings>[] = [];

	async function writeNext(): Promise<void> {
		const settings = { ...stored, ...unwritten.shift() };
		try {
			await slot.write(settings);
			stored = settings;
		} catch (error) {
			store.setState(Object.assign({}, stored, ...unwritten));
			throw error;
		}
	}

	return {
		...store,
		async load() {
			// The lock may have been on, and its owner can always turn it off.
			stored = (await slot.read({ ...stored, lockOn: true })) ?? stored;
			store.setState(stored);
		},
		change(changes) {
			unwritten.push(changes);
			store.setState(changes);
			return inTurn(writeNext);
		},
	};
}
