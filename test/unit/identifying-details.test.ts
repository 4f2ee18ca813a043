import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import { holdsIdentifyingDetail } from '@/utils/identifying-details';

// Model-written and model-labelled.
import { identifying, harmless } from '../fixtures/identifying-sentences.json';

const SEEDED = { seed: 20270107, numRuns: 500 };
const RETYPINGS = [
	(text) => text.toUpperCase(),
	(text) => text.toLowerCase(),
	(text) => text.normalize('NFD'),
	(text) => text.replaceAll(' ', '\u00a0\r\n'),
	(text) => text.replaceAll('-', '\u2011'),
];

describe('holdsIdentifyingDetail', () => {
	it('finds phone numbers, e-mail addresses, handles and links', () => {
		assert.deepEqual(
			identifying.filter((text) => !holdsIdentifyingDetail(text)),
			[],
		);
	});

	it('lets dates, verses, amounts and missing spaces pass', () => {
		assert.deepEqual(['', ...harmless].filter(holdsIdentifyingDetail), []);
	});

	it('gives the same answer however the text was typed', () => {
		fc.assert(
			fc.property(
				fc.constantFrom(...identifying, ...harmless),
				fc.shuffledSubarray(RETYPINGS),
				(text, retypings) => {
					const typed = retypings.reduce((result, retype) => retype(result), text);
					assert.equal(holdsIdentifyingDetail(typed), identifying.includes(text), typed);
				},
			),
			SEEDED,
		);
	});

	it('reads to the end of a huge paste', () => {
		const paste = 'Lord, hear us. '.repeat(7000);
		assert.equal(holdsIdentifyingDetail(paste), false);
		assert.equal(holdsIdentifyingDetail(paste + identifying[0]), true);
	});
});
