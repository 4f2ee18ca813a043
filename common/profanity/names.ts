import { getLexicon } from './lexicon';
import { type PlainText, toTypedSpan } from './plain-text';
import type { Token } from './spans';

const CAPITALISED = /^\p{Lu}[^\p{Lu}]+$/u;
// "Pray for M****", or a grade of "A*s". Nobody reads "F***" that way.
const WITHHELD = /^[A-EG-Z][a-z]?\*+s?$/;
const SENTENCE_START = /(?:^|[.!?]) ?$/;

function isMidSentence(plain: PlainText, { start }: Token): boolean {
	return !SENTENCE_START.test(plain.text.slice(Math.max(0, start - 2), start)) && start > 1;
}

function readTyped(plain: PlainText, token: Token): string {
	const { start, end } = toTypedSpan(plain, token);
	return plain.typed.slice(start, end);
}

/** A listed word that is also a name, and is written as one: "I miss my Dick". */
export function isName(plain: PlainText, token: Token): boolean {
	if (!getLexicon().names.has(token.text)) return false;
	return isMidSentence(plain, token) && CAPITALISED.test(readTyped(plain, token));
}

export function isWithheldName(plain: PlainText, token: Token): boolean {
	return WITHHELD.test(readTyped(plain, token)) && isMidSentence(plain, token);
}
