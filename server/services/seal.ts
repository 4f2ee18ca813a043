import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Bound to the anonId, so that a sealed hash is of no use in another row. */
export function sealHash(identityKey: Buffer, anonId: string, hash: Uint8Array): string {
	const nonce = randomBytes(NONCE_BYTES);
	const cipher = createCipheriv(CIPHER, identityKey, nonce).setAAD(Buffer.from(anonId));
	return Buffer.concat([
		nonce,
		cipher.update(hash),
		cipher.final(),
		cipher.getAuthTag(),
	]).toString('base64');
}

/** Throws unless the key and the anonId are those that it was sealed with. */
export function openHash(identityKey: Buffer, anonId: string, sealed: string): Buffer {
	const bytes = Buffer.from(sealed, 'base64');
	const decipher = createDecipheriv(CIPHER, identityKey, bytes.subarray(0, NONCE_BYTES), {
		authTagLength: TAG_BYTES,
	})
		.setAAD(Buffer.from(anonId))
		.setAuthTag(bytes.subarray(-TAG_BYTES));
	const hash = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
	decipher.final();
	return hash;
}
