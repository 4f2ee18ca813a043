import { getLexicon } from './lexicon';
import { type PlainText, readTyped } from './plain-text';
import type { Token } from './spans';

const CAPITALISED = /^\p{Lu}[^\p{Lu}]+$/u;
// "Pray for M****", or a grade of "A*s". Nobody reads "F***" that way.
const WITHHELD = /^[A-EG-Z][a-z]?\*+s?$/;
const DOUBLED = /([^aeiou])\1/;
const STRETCH = /(.)\1\1/;
const SENTENCE_START = /(?:^|[.!?]) ?$/;

function isMidSentence(plain: PlainText, { start }: Token): boolean {
	return !SENTENCE_START.test(plain.text.slice(Math.max(0, start - 2), start)) && start > 1;
}

/** Surnames often differ from a listed word by a doubled letter: Pollack, Bonner, Cullo. */
function couldBeName(word: string): boolean {
	const { names, vulgar } = getLexicon();
	if (names.has(word)) return true;
	return (
		!vulgar.has(word) &&
		!STRETCH.test(word) &&
		DOUBLED.test(word) &&
		vulgar.find(word) !== undefined
	);
}

/** A listed word that is also a name, and is written as one: "I miss my Dick". */
export function isName(plain: PlainText, token: Token): boolean {
	if (!couldBeName(token.text)) return false;
	return isMidSentence(plain, token) && CAPITALISED.test(readTyped(plain, token));
}

export function isWithheldName(plain: PlainText, token: Token): boolean {
	return WITHHELD.test(readTyped(plain, token)) && isMidSentence(plain, token);
}
