import assert from 'node:assert/strict';
import { it } from 'node:test';

import fc from 'fast-check';

const RETYPINGS = [
	(text) => text.toUpperCase(),
	(text) => text.toLowerCase(),
	(text) => text.normalize('NFD'),
	(text) => text.replaceAll(' ', '\u00a0\r\n'),
];

/** The tests that every yes-or-no check of a draft must pass. */
export function itDetects(detect, { hits, misses, retypings }) {
	it('finds every sentence that it should', () => {
		assert.deepEqual(
			hits.filter((text) => !detect(text)),
			[],
		);
	});

	it('lets the look-alikes pass', () => {
		assert.deepEqual(['', ...misses].filter(detect), []);
	});

	it('gives the same answer however the text was typed', () => {
		fc.assert(
			fc.property(
				fc.constantFrom(...hits, ...misses),
				fc.shuffledSubarray([...RETYPINGS, ...retypings]),
				(text, changes) => {
					const typed = changes.reduce((result, retype) => retype(result), text);
					assert.equal(detect(typed), hits.includes(text), typed);
				},
			),
			{ seed: 20270107, numRuns: 500 },
		);
	});

	it('reads to the end of a huge paste', () => {
		const paste = 'Lord, hear us. '.repeat(7000);
		assert.equal(detect(paste), false);
		assert.equal(detect(paste + hits[0]), true);
	});
}
