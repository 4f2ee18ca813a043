import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import type { Cryptography } from '@/ports/cryptography';

const [NONCE_BYTES, TAG_BYTES] = [12, 16];

export const nodeCryptography: Cryptography = {
	randomUuid: () => randomUUID(),
	randomBytes: async (count) => new Uint8Array(randomBytes(count)),

	async seal(plain, key) {
		const nonce = randomBytes(NONCE_BYTES);
		const cipher = createCipheriv('aes-256-gcm', key, nonce);
		return new Uint8Array(
			Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]),
		);
	},

	async open(sealed, key) {
		const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_BYTES));
		decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
		const plain = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
		return new Uint8Array(Buffer.concat([plain, decipher.final()]));
	},
};
