import { readLeetspeak } from './leetspeak';
import { getLexicon, isVulgar } from './lexicon';
import { isWithheldName } from './names';
import type { PlainText } from './plain-text';
import { findTokens, type TextSpan } from './spans';

const ANY_SIGN = /[\d@$*#%+|]|![a-zñ!]/;
// A last "!" or "?" is punctuation, not a letter.
const SIGNED_WORD = /[a-zñ\d@$][a-zñ\d@$*#%&+|!?]+[a-zñ\d@$*#%+]/g;
const ANY_BREAK = /[-_.][a-zñ\d]/;
const BROKEN_WORD = /(?<![a-zñ\d@$'])[a-zñ\d@$]+(?:(?:[-_]{1,4}|\.)[a-zñ\d@$]+)+/g;
// Initials such as "P.T.S." are not a masked word.
const INITIALS = /^.(?:[-_.][^-_.])+$/;
const BREAKS = /[-_.]/g;
const EMPHASIS = /(^| )\*{1,3}([a-zñ][^*]*)\*{1,3}(?![a-zñ*])/g;
const MASK = /[*#%]/;
const INNER_SIGNS = /(?!^)[^a-zñ\d*]/g;
// Plain words, and codes such as room T175 or the A55.
const UNDISGUISED = /^(?:[a-zñ]+|\d*[a-z]\d*)$/;
const INCLUSIVE_ENDING = /^[a-zñ]{2,}@s?$/;
const SHORTEST_BROKEN = 4;

// Nobody disguises a donkey, so "a$$" and "d*ck" need no phrase around them.
function isDisguised(word: string): boolean {
	if (UNDISGUISED.test(word)) return false;
	const { vulgar, ambiguous } = getLexicon();
	if (MASK.test(word)) {
		const [masked] = readLeetspeak(word.replace(INNER_SIGNS, '*'));
		return masked !== undefined && (vulgar.fits(masked) || ambiguous.fits(masked));
	}
	return readLeetspeak(word).some(
		(reading) =>
			isVulgar(reading) ||
			(ambiguous.find(reading) !== undefined && !INCLUSIVE_ENDING.test(word)),
	);
}

function isPadded(word: string): boolean {
	return word.includes('*') && getLexicon().vulgar.find(word.replaceAll('*', '')) !== undefined;
}

/** "mier-da" and "f_ck". */
function isBroken(word: string): boolean {
	if (INITIALS.test(word)) return false;
	const pieces = word.split(BREAKS);
	const { vulgar } = getLexicon();
	const joined = pieces.join('');
	const isWhole = joined.length >= SHORTEST_BROKEN && readLeetspeak(joined).some(vulgar.has);
	return isWhole || vulgar.fits(pieces.join('*'));
}

function dropEmphasis(text: string): string {
	return text.replace(EMPHASIS, (passage) => passage.replaceAll('*', ' '));
}

/** Words with digits, signs or masks in place of letters. */
export function findDisguised(plain: PlainText): TextSpan[] {
	const { text } = plain;
	const signed = ANY_SIGN.test(text) ? findTokens(dropEmphasis(text), SIGNED_WORD) : [];
	const broken = ANY_BREAK.test(text) ? findTokens(text, BROKEN_WORD) : [];
	return signed
		.filter(
			(word) =>
				(isDisguised(word.text) || isPadded(word.text)) && !isWithheldName(plain, word),
		)
		.concat(broken.filter((word) => isBroken(word.text)));
}
