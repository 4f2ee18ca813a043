import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import { cleanText, countCharacters, findTextProblem } from '@common/text';

const SEEDED = { seed: 11, numRuns: 500 };
const typed = fc.string({
	unit: fc.oneof(
		fc.constantFrom(' ', '\n', '\r\n', 'e', '\u0301', 'ñ', '🙏', '\u200b'),
		fc.string({ unit: 'binary', maxLength: 1 }),
	),
	maxLength: 40,
});

describe('text rules', () => {
	it('counts code points, after composing accents and trimming', () => {
		assert.deepEqual(
			[' e\u0301 ', '🙏', 'a\r\nb', '👨‍👩‍👧', ''].map(countCharacters),
			[1, 1, 3, 5, 0],
		);
	});

	it('refuses text with nothing visible', () => {
		const blank = fc.string({
			unit: fc.constantFrom(...' \n\t\u00a0\u200b\u200d\u2060\ufeff\u2800\u3164\u0301\ufe0f'),
		});
		fc.assert(
			fc.property(blank, (text) => findTextProblem(text) === 'empty'),
			SEEDED,
		);
	});

	it('refuses NUL and lone surrogates wherever they stand', () => {
		const broken = fc.tuple(typed, fc.constantFrom('\0', '\ud83d', '\ude4f'), typed);
		fc.assert(
			fc.property(broken, (parts) => findTextProblem(parts.join('')) === 'broken'),
			SEEDED,
		);
	});

	it('draws the line at 1,000 characters of any width', () => {
		const letters = fc.array(fc.constantFrom('a', 'é', 'e\u0301', '🙏', '祈'), {
			minLength: 995,
			maxLength: 1005,
		});
		fc.assert(
			fc.property(
				letters,
				(text) =>
					findTextProblem(` ${text.join('')}\n`) ===
					(text.length > 1000 ? 'tooLong' : null),
			),
			{ ...SEEDED, numRuns: 100 },
		);
	});

	it('gives the server the verdict that the phone gave before cleaning', () => {
		fc.assert(
			fc.property(typed, (text) => {
				assert.equal(cleanText(cleanText(text)), cleanText(text));
				assert.equal(findTextProblem(cleanText(text), 10), findTextProblem(text, 10));
			}),
			SEEDED,
		);
	});

	it('treats padding, line ends and decomposed accents as the clean text', () => {
		fc.assert(
			fc.property(typed.map(cleanText), (clean) => {
				assert.equal(
					cleanText(` \t${clean.normalize('NFD').replaceAll('\n', '\r\n')}\r\n`),
					clean,
				);
			}),
			SEEDED,
		);
	});
});
