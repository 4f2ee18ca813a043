import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import { speaksOfSelfHarm } from '@/utils/crisis-words';

// Model-written and model-labelled.
import { crisis, ordinary } from '../fixtures/crisis-sentences.json';

const SEEDED = { seed: 20270107, numRuns: 500 };
const RETYPINGS = [
	(text) => text.toUpperCase(),
	(text) => text.toLowerCase(),
	(text) => text.normalize('NFD'),
	(text) => text.replaceAll(' ', '\u00a0\r\n'),
	(text) => text.normalize('NFD').replace(/\p{M}/gu, ''),
	(text) => text.replaceAll("'", '’'),
	(text) => text.replaceAll("'", ''),
];

describe('speaksOfSelfHarm', () => {
	it('hears direct and indirect phrasings in all three languages', () => {
		assert.deepEqual(
			crisis.filter((text) => !speaksOfSelfHarm(text)),
			[],
		);
	});

	it('lets grief, fear of dying and idioms pass', () => {
		assert.deepEqual(['', ...ordinary].filter(speaksOfSelfHarm), []);
	});

	it('gives the same answer however the text was typed', () => {
		fc.assert(
			fc.property(
				fc.constantFrom(...crisis, ...ordinary),
				fc.shuffledSubarray(RETYPINGS),
				(text, retypings) => {
					const typed = retypings.reduce((result, retype) => retype(result), text);
					assert.equal(speaksOfSelfHarm(typed), crisis.includes(text), typed);
				},
			),
			SEEDED,
		);
	});

	it('reads to the end of a huge paste', () => {
		const paste = 'Lord, hear us. '.repeat(7000);
		assert.equal(speaksOfSelfHarm(paste), false);
		assert.equal(speaksOfSelfHarm(paste + crisis[0]), true);
	});
});
