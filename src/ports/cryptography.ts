export interface Cryptography {
	randomUuid(): string;
	randomBytes(count: number): Promise<Uint8Array>;
	/** AES-GCM under a 32-byte key. Returns the 12-byte nonce, the ciphertext and the 16-byte tag. */
	seal(plain: Uint8Array, key: Uint8Array): Promise<Uint8Array>;
	/** Rejects if the key is wrong or the bytes were changed. */
	open(sealed: Uint8Array, key: Uint8Array): Promise<Uint8Array>;
}
