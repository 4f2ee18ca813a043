/** The part of AsyncStorage that the app uses. Any call may reject, as on a full disk. */
export interface KeyValueStorage {
	getAllKeys(): Promise<readonly string[]>;
	getItem(key: string): Promise<string | null>;
	multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
	setItem(key: string, value: string): Promise<void>;
	/** Atomic only on Android. */
	multiSet(pairs: [string, string][]): Promise<void>;
	multiRemove(keys: readonly string[]): Promise<void>;
}
