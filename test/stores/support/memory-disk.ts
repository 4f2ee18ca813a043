import type { Secrets } from '@/ports/secrets';
import type { KeyValueStorage } from '@/ports/storage';

export interface DiskFaults {
	/** Each matches the keys, in storage or the keychain, for which that kind of call rejects. */
	read?: RegExp;
	write?: RegExp;
	remove?: RegExp;
	/** Reads of these keys never answer. */
	stall?: RegExp;
}

/** What a phone keeps across restarts: its storage and its keychain. */
export interface MemoryDisk {
	readonly storage: KeyValueStorage;
	readonly secrets: Secrets;
	readonly items: Map<string, string>;
	readonly keychain: Map<string, string>;
	faults: DiskFaults;
	/** Lets this many keys change. The next change calls `onKilled`, and none answers until `revive`. */
	killAfter(changes: number, onKilled: () => void): void;
	revive(): void;
}

export const EVERY_KEY = /^/;

const never = (): Promise<never> => new Promise(() => undefined);

export function createMemoryDisk(): MemoryDisk {
	const [items, keychain] = [new Map<string, string>(), new Map<string, string>()];
	let doom: { changesLeft: number; readonly onKilled: () => void } | null = null;

	async function read(map: Map<string, string>, key: string): Promise<string | null> {
		if (disk.faults.stall?.test(key)) return never();
		if (disk.faults.read?.test(key)) throw new Error(`Cannot read ${key}`);
		return map.get(key) ?? null;
	}

	/** Key by key, as on iOS, so that a fault can leave a batch half written. */
	async function change(
		map: Map<string, string>,
		pairs: readonly (readonly [string, string | null])[],
	): Promise<void> {
		for (const [key, value] of pairs) {
			if (doom && doom.changesLeft-- <= 0) {
				doom.onKilled();
				return never();
			}
			if (disk.faults[value === null ? 'remove' : 'write']?.test(key))
				throw new Error(`Cannot change ${key}`);
			if (value === null) map.delete(key);
			else map.set(key, value);
		}
	}

	const disk: MemoryDisk = {
		items,
		keychain,
		faults: {},
		killAfter: (changesLeft, onKilled) => void (doom = { changesLeft, onKilled }),
		revive: () => void (doom = null),
		storage: {
			getAllKeys: async () => [...items.keys()],
			getItem: (key) => read(items, key),
			multiGet: (keys) =>
				Promise.all(keys.map(async (key) => [key, await read(items, key)] as const)),
			setItem: (key, value) => change(items, [[key, value]]),
			multiSet: (pairs) => change(items, pairs),
			multiRemove: (keys) =>
				change(
					items,
					keys.map((key) => [key, null]),
				),
		},
		secrets: {
			read: (key) => read(keychain, key),
			write: (key, value) => change(keychain, [[key, value]]),
			erase: (key) => change(keychain, [[key, null]]),
		},
	};
	return disk;
}
