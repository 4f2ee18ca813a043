import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { makeMoveCode, readMoveCode } from '@/services/move-code';
import { packMoveFile, readMoveFile, unpackMoveFile } from '@/services/move-file';

import { toPickedFile } from '../stores/support/memory-ports';
import { nodeCryptography } from '../stores/support/node-cryptography';
import { makeCredentials } from '../support/client';
import { makeEntry } from '../support/records';

const CODE = 'ACDE-FHJK-MNPR-TWXY-YXWT-RPNM-KJHF-EDCA';
const open = async (bytes) =>
	unpackMoveFile(nodeCryptography, await readMoveFile(toPickedFile(bytes)), CODE);

function belongingsWith(texts: string[]) {
	return {
		credentials: makeCredentials(),
		settings: {
			goal: 3,
			reminderOn: false,
			reminderTime: '08:00',
			theme: 'aurora' as const,
			lockOn: false,
		},
		entries: texts.map((text) => makeEntry(text, { answerNote: text })),
		days: [],
		prayedIds: [],
		hides: [],
		blocks: [],
		reports: [],
	};
}

test('any text comes out of a move file as it went in', async () => {
	const texts = fc.array(
		fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\0', '\ud83d', '\ufeff')),
	);
	const property = fc.asyncProperty(texts.map(belongingsWith), async (belongings) => {
		assert.deepEqual(
			await open(await packMoveFile(nodeCryptography, belongings, CODE)),
			belongings,
		);
	});
	await fc.assert(property, { seed: 1, numRuns: 100 });
});

test('a file that is cut or changed at any byte is refused in words', async () => {
	const file = await packMoveFile(nodeCryptography, belongingsWith([]), CODE);
	for (const [at, byte] of file.entries()) {
		await assert.rejects(open(file.slice(0, at)), { code: 'file_damaged' });
		await assert.rejects(open(file.with(at, byte ^ 1)), { code: /^(file|code)_/ });
	}
});

test('a code takes four bits from each of 32 random bytes, in letters that look like no other', async () => {
	const uses = new Map();
	for (let byte = 0; byte < 256; byte++) {
		const code = await makeMoveCode({
			...nodeCryptography,
			randomBytes: async (count) => new Uint8Array(count).fill(byte),
		});
		assert.match(code, /^([A-Z]{4}-){7}[A-Z]{4}$/);
		assert.doesNotMatch(code, /[BGILOQSUVZ]/);
		uses.set(code, (uses.get(code) ?? 0) + 1);
	}
	assert.deepEqual([...uses.values()], Array(16).fill(16));
});

test('a code is read as people type and paste it', () => {
	const separated = ['', ' ', ' - ', '–', '—', '\n', '\u00a0', '\u200b', '.'].map((mark) =>
		CODE.replaceAll('-', mark),
	);
	for (const typed of [
		...separated,
		CODE.toLowerCase(),
		` “${CODE}”\r\n`,
		CODE.replace('A', 'Ａ'),
		CODE.replace('E', 'é'),
	])
		assert.equal(readMoveCode(typed), 'ACDEFHJKMNPRTWXYYXWTRPNMKJHFEDCA', typed);
});
