import { createDecipheriv } from 'node:crypto';

import { expect, jest, test } from '@jest/globals';

import { phoneCryptography } from '@/services/phone/cryptography';
import { idSchema } from '@common/contract';

const KEY = new Uint8Array(32).fill(7);
const TEXT = 'Señor, cœur 🙏';
const PLAIN = Uint8Array.from(Buffer.from(TEXT));

test('random bytes never come from Math.random, even in development', async () => {
	const weak = jest.spyOn(Math, 'random').mockReturnValue(0);
	const first = await phoneCryptography.randomBytes(32);
	const second = await phoneCryptography.randomBytes(32);
	weak.mockRestore();
	expect(first).toHaveLength(32);
	expect(first).not.toEqual(second);
});

test('a new id is one that the server accepts unchanged', () => {
	const id = phoneCryptography.randomUuid();
	expect(idSchema.parse(id)).toBe(id);
});

test('sealed bytes are standard AES-GCM: nonce, ciphertext, tag', async () => {
	const sealed = await phoneCryptography.seal(PLAIN, KEY);
	const cipher = createDecipheriv('aes-256-gcm', KEY, sealed.subarray(0, 12));
	cipher.setAuthTag(sealed.subarray(-16));
	const plain = Buffer.concat([cipher.update(sealed.subarray(12, -16)), cipher.final()]);
	expect(plain.toString()).toBe(TEXT);
});

test('each sealing takes a new nonce, and opens again', async () => {
	const first = await phoneCryptography.seal(PLAIN, KEY);
	const second = await phoneCryptography.seal(PLAIN, KEY);
	expect(first.slice(0, 12)).not.toEqual(second.slice(0, 12));
	expect(await phoneCryptography.open(second, KEY)).toEqual(PLAIN);
});

test('a wrong key, a changed byte and a cut-off file all reject', async () => {
	const sealed = await phoneCryptography.seal(PLAIN, KEY);
	const changed = sealed.map((byte, index) => (index === 14 ? byte ^ 1 : byte));
	await expect(phoneCryptography.open(sealed, new Uint8Array(32))).rejects.toBeDefined();
	await expect(phoneCryptography.open(changed, KEY)).rejects.toBeDefined();
	await expect(phoneCryptography.open(sealed.slice(0, 5), KEY)).rejects.toBeDefined();
});
