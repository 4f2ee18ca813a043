import type { ZodType } from 'zod';

import type { KeyValueStorage } from '@/ports/storage';
import { inBatches } from '@/utils/batches';
import { failAs, Failure } from '@/utils/failure';
import { parseJson } from '@/utils/parse-json';

const APP_PREFIX = 'vela.';
const FORMAT_PREFIX = `${APP_PREFIX}1.`;

/** One value under one key. */
export interface Slot<Value> {
	read(ifDamaged?: Value): Promise<Value | null>;
	write(value: Value): Promise<void>;
}

export interface ShelfPlan<Item> {
	readonly name: string;
	readonly schema: ZodType<Item>;
	readonly idOf: (item: Item) => string;
}

/** Records of one kind, each under a key of its own, so that no write can harm another. */
export interface Shelf<Item> {
	/** The ids that were stored at launch. */
	ids(): Promise<readonly string[]>;
	/** Reads what was stored at launch. A record that cannot be read is left as it is. */
	readAll(): Promise<{ readonly items: Item[]; readonly damagedIds: string[] }>;
	write(items: readonly Item[]): Promise<void>;
	remove(id: string): Promise<void>;
}

export interface Archive {
	slot<Value>(name: string, schema: ZodType<Value>): Slot<Value>;
	shelf<Item>(plan: ShelfPlan<Item>): Shelf<Item>;
}

/** Once `signal` aborts, nothing more is written: a late answer cannot undo a wipe. */
export function openArchive(storage: KeyValueStorage, signal: AbortSignal): Archive {
	let keysAtLaunch: Promise<readonly string[]> | undefined;

	async function change(write: () => Promise<void>): Promise<void> {
		if (signal.aborted) throw new Failure('abandoned');
		await write().catch(failAs('not_saved'));
	}

	async function readMany(keys: readonly string[]): Promise<Map<string, string | null>> {
		try {
			return new Map(await storage.multiGet(keys));
		} catch {
			// On Android one oversized value fails its whole batch.
			const values = new Map<string, string | null>();
			for (const key of keys) values.set(key, await storage.getItem(key).catch(() => ''));
			return values;
		}
	}

	function slot<Value>(name: string, schema: ZodType<Value>): Slot<Value> {
		const key = FORMAT_PREFIX + name;
		return {
			async read(ifDamaged) {
				const text = await storage.getItem(key);
				return text === null ? null : (parseJson(schema, text) ?? ifDamaged ?? null);
			},
			write: (value) => change(() => storage.setItem(key, JSON.stringify(value))),
		};
	}

	function shelf<Item>({ name, schema, idOf }: ShelfPlan<Item>): Shelf<Item> {
		const prefix = `${FORMAT_PREFIX}${name}.`;

		async function ids(): Promise<readonly string[]> {
			const keys = await (keysAtLaunch ??= storage.getAllKeys());
			return keys
				.filter((key) => key.startsWith(prefix))
				.map((key) => key.slice(prefix.length));
		}

		return {
			ids,
			async readAll() {
				const items: Item[] = [];
				const damagedIds: string[] = [];
				await inBatches(await ids(), async (batch) => {
					for (const [key, text] of await readMany(batch.map((id) => prefix + id))) {
						const item = parseJson(schema, text);
						if (item !== null && prefix + idOf(item) === key) items.push(item);
						else if (text !== null) damagedIds.push(key.slice(prefix.length));
					}
				});
				return { items, damagedIds };
			},
			write: (items) =>
				change(() =>
					storage.multiSet(
						items.map((item) => [prefix + idOf(item), JSON.stringify(item)]),
					),
				),
			remove: (id) => change(() => storage.multiRemove([prefix + id])),
		};
	}

	return { slot, shelf };
}

export async function wipeArchive(storage: KeyValueStorage): Promise<void> {
	const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(APP_PREFIX));
	if (keys.length > 0) await storage.multiRemove(keys);
}
