import { describe } from 'node:test';

import { holdsIdentifyingDetail } from '@/utils/identifying-details';

// Model-written and model-labelled.
import { identifying, harmless } from '../fixtures/identifying-sentences.json';
import { itDetects } from '../support/detector';

describe('holdsIdentifyingDetail', () => {
	const retypings = [(text) => text.replaceAll('-', '\u2011')];
	itDetects(holdsIdentifyingDetail, { hits: identifying, misses: harmless, retypings });
});
