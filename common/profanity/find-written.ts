import type { Language } from '../languages';

import { readLeetspeak } from './leetspeak';
import { getLexicon, isVulgar } from './lexicon';
import { isName } from './names';
import { CLAUSE_EDGE } from './phrase-set';
import type { PlainText } from './plain-text';
import { findTokens, type TextSpan, type Token } from './spans';

const WORD_OR_PUNCTUATION = /[a-zñ\d]+|(?:[^a-zñ\d '*_-]| -+ )[^a-zñ\d]*/g;
const WORD = /^[a-zñ\d]/;
// A doubled letter is no sign of stretching here: "assess" is not "asses".
const ALTERED = /\d|(.)\1\1/;

function readWord({ text }: Token): string {
	if (!WORD.test(text)) return CLAUSE_EDGE;
	if (!ALTERED.test(text)) return text;
	return getLexicon().insultWords.find(readLeetspeak(text)[0] ?? text) ?? text;
}

// Only words with a stem: "fu ck" is one word, but "pu te" and "s hit" are two.
function isCutInTwo(first: Token, second: Token): boolean {
	const { vulgar, stems } = getLexicon();
	const joined = first.text + second.text;
	return stems.test(joined) && vulgar.has(joined) && !isVulgar(second.text);
}

/** Words written out in letters, alone or within a phrase. */
export function findWritten(plain: PlainText, lang: Language): TextSpan[] {
	const { insults, innocent, shorthand } = getLexicon();
	const tokens = findTokens(plain.text, WORD_OR_PUNCTUATION);
	const words = tokens.map(readWord);
	const ownShorthand = shorthand.get(lang);
	const spans: TextSpan[] = [];
	tokens.forEach((token, index) => {
		if (words[index] === CLAUSE_EDGE) return;
		const next = tokens[index + 1];
		if (
			isVulgar(token.text) ||
			ownShorthand?.has(token.text) ||
			insults.matches(words, index)
		) {
			if (!innocent.matches(words, index) && !isName(plain, token)) spans.push(token);
		} else if (next && words[index + 1] !== CLAUSE_EDGE && isCutInTwo(token, next)) {
			spans.push({ start: token.start, end: next.end });
		}
	});
	return spans;
}
