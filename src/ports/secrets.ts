/** The keychain. Keys hold only letters, digits and `._-`, and values stay under 2 KB. */
export interface Secrets {
	/** Null means absent. A rejection means that it could not be read, and may well be there. */
	read(key: string): Promise<string | null>;
	write(key: string, value: string): Promise<void>;
	erase(key: string): Promise<void>;
}
