import {
	aesDecryptAsync,
	aesEncryptAsync,
	AESEncryptionKey,
	AESSealedData,
	getRandomBytesAsync,
	randomUUID,
} from 'expo-crypto';

import type { Cryptography } from '@/ports/cryptography';

export const phoneCryptography: Cryptography = {
	randomUuid: randomUUID,
	// The synchronous `getRandomBytes` falls back to `Math.random` in development.
	randomBytes: getRandomBytesAsync,

	async seal(plain, key) {
		const sealed = await aesEncryptAsync(plain, await AESEncryptionKey.import(key));
		return sealed.combined();
	},

	async open(sealed, key) {
		return aesDecryptAsync(
			AESSealedData.fromCombined(sealed),
			await AESEncryptionKey.import(key),
		);
	},
};
