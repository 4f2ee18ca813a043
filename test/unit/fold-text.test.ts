import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import { foldText } from '@/utils/fold-text';

const SEEDED = { seed: 20270107, numRuns: 300 };
const TEXTS = fc.string({
	unit: fc.oneof(
		fc.constantFrom(...'ÉñŒǢ’ \n\t\u00a0\u0301'),
		fc.string({ unit: 'grapheme', maxLength: 1 }),
	),
});

describe('foldText', () => {
	for (const [typed, folded] of [
		['SEÑOR, Ayúdame', 'senor, ayudame'],
		['Mon CŒUR, ma sœur Lætitia', 'mon coeur, ma soeur laetitia'],
		['j’ai l‘air d´un d`eux', "j'ai l'air d'un d'eux"],
		[' \tone\r\n\r\ntwo\u00a0three\nfour ', 'one two three four'],
		['🙏 3:16', '🙏 3:16'],
		[' \n', ''],
	]) {
		it(`folds ${JSON.stringify(typed)}`, () => assert.equal(foldText(typed), folded));
	}

	it('changes nothing the second time', () => {
		fc.assert(
			fc.property(TEXTS, (text) => assert.equal(foldText(foldText(text)), foldText(text))),
			SEEDED,
		);
	});

	it('treats composed and decomposed accents alike', () => {
		fc.assert(
			fc.property(TEXTS, (text) =>
				assert.equal(foldText(text.normalize('NFC')), foldText(text.normalize('NFD'))),
			),
			SEEDED,
		);
	});
});
