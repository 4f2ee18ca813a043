import { describe } from 'node:test';

import { speaksOfSelfHarm } from '@/utils/crisis-words';

// Model-written and model-labelled.
import { crisis, ordinary } from '../fixtures/crisis-sentences.json';
import { itDetects } from '../support/detector';

describe('speaksOfSelfHarm', () => {
	const retypings = [
		(text) => text.normalize('NFD').replace(/\p{M}/gu, ''),
		(text) => text.replaceAll("'", '’'),
		(text) => text.replaceAll("'", ''),
	];
	itDetects(speaksOfSelfHarm, { hits: crisis, misses: ordinary, retypings });
});
