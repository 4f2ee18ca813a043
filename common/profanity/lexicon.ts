import type { Language } from '../languages';

import { EN_PHRASES } from './lists/en-phrases';
import { EN_WORDS } from './lists/en-words';
import { ES_PHRASES } from './lists/es-phrases';
import { ES_WORDS } from './lists/es-words';
import { FR_PHRASES } from './lists/fr-phrases';
import { FR_WORDS } from './lists/fr-words';
import type { PhraseList, WordList } from './lists/types';
import { readWords } from './notation';
import { createPhraseSet, type PhraseSet } from './phrase-set';
import { createWordSet, type WordSet } from './word-set';

export const LISTS: Readonly<Record<Language, WordList & PhraseList>> = {
	en: { ...EN_WORDS, ...EN_PHRASES },
	es: { ...ES_WORDS, ...ES_PHRASES },
	fr: { ...FR_WORDS, ...FR_PHRASES },
};

const SHORTEST_WORD = 3;

interface Lexicon {
	readonly vulgar: WordSet;
	readonly stems: RegExp;
	readonly ambiguous: WordSet;
	readonly shorthand: ReadonlyMap<string, ReadonlySet<string>>;
	readonly names: ReadonlySet<string>;
	readonly insults: PhraseSet;
	readonly insultWords: WordSet;
	readonly innocent: PhraseSet;
}

function gather(part: keyof (WordList & PhraseList)): string[] {
	return Object.values(LISTS).flatMap((list) => list[part]);
}

function buildLexicon(): Lexicon {
	const insults = createPhraseSet(gather('insults'));
	return {
		vulgar: createWordSet(readWords(gather('vulgar'))),
		stems: new RegExp(readWords(gather('stems')).join('|')),
		ambiguous: createWordSet(readWords(gather('ambiguous'))),
		shorthand: new Map(
			Object.entries(LISTS).map(([lang, list]) => [
				lang,
				new Set(readWords([list.shorthand])),
			]),
		),
		names: new Set(readWords(gather('names'))),
		insults,
		insultWords: createWordSet(insults.vocabulary),
		innocent: createPhraseSet(gather('innocent')),
	};
}

let lexicon: Lexicon | undefined;

/** Built on first use, so that importing the filter does not slow the app's launch. */
export function getLexicon(): Lexicon {
	return (lexicon ??= buildLexicon());
}

/** Whether a plain word is vulgar with no help from its neighbours. */
export function isVulgar(word: string): boolean {
	if (word.length < SHORTEST_WORD) return false;
	const { vulgar, stems } = getLexicon();
	if (vulgar.find(word) !== undefined || stems.test(word)) return true;
	return word.includes('v') && vulgar.has(word.replace('v', 'u'));
}
