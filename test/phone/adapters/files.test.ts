import { expect, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';

import { phoneFiles } from '@/services/phone/files';

import { system } from '../setup/system';

const CSV = { name: 'journal.csv', mimeType: 'text/csv', contents: 'Señor, cœur 🙏' };
const BYTES = Uint8Array.of(0, 255, 128, 10);

const lastShared = () => new File(system.shared.at(-1).url);

test('text is shared as a UTF-8 file, under its own name and type', async () => {
	await phoneFiles.share(CSV);
	expect(system.shared).toEqual([
		{ url: expect.stringMatching(/^file:.*\/journal\.csv$/), mimeType: 'text/csv' },
	]);
	expect(Buffer.from(await lastShared().bytes()).toString()).toBe(CSV.contents);
});

test('bytes are shared as they are, and replace an earlier file of that name', async () => {
	await phoneFiles.share(CSV);
	await phoneFiles.share({ ...CSV, contents: BYTES });
	expect(await lastShared().bytes()).toEqual(BYTES);
});

test('a picked file has its size, even where the picker gives none', async () => {
	system.fileToPick = BYTES;
	const picked = await phoneFiles.pick();
	expect(picked.size).toBe(BYTES.length);
	expect(await picked.read()).toEqual(BYTES);
});

test('cancelling the picker gives no file', async () => {
	expect(await phoneFiles.pick()).toBeNull();
});

test('erasing takes shared and picked copies, nothing else, and can be repeated', async () => {
	new File(Paths.cache, 'font.ttf').create();
	system.fileToPick = BYTES;
	await phoneFiles.pick();
	await phoneFiles.share(CSV);
	await phoneFiles.eraseCopies();
	await phoneFiles.eraseCopies();
	expect(lastShared().exists).toBe(false);
	expect(Paths.cache.list().map(({ name }) => name)).toEqual(['font.ttf']);
});
