import { readLeetspeak } from './leetspeak';
import { getLexicon, isVulgar } from './lexicon';
import { type PlainText, readTyped } from './plain-text';
import { findTokens, type TextSpan, type Token } from './spans';

const GLYPH = '[a-zñ\\d@$]';
const LONE_GLYPH = `(?:${GLYPH}|!)(?!${GLYPH}|'[a-z])`;
const FIRST_GLYPH = `(?<!${GLYPH}|[a-z]')${GLYPH}`;
const GAP = "[^a-zñ\\d@$!']{1,3}";

const SHORTEST = 3;
const RUNS = [
	new RegExp(`${FIRST_GLYPH}(?:${GAP}${LONE_GLYPH}){${SHORTEST - 1},}`, 'g'),
	// Each word of "s.h.i.t l.i.f.e" apart.
	new RegExp(`${FIRST_GLYPH}(?:[-_.*/,+~]${LONE_GLYPH}){${SHORTEST - 1},}`, 'g'),
];
const GAPS = new RegExp(GAP, 'g');
const GLYPHS = new RegExp(`${GLYPH}|!`, 'g');
// Words of one letter, which may stand beside the spelled one: "u r a b i t c h".
const SHORT_WORDS_BEFORE = /^[aeioruy]{0,3}/;
const SHORT_WORD_AFTER = /[aeiouy!]$/;
const INITIALS = /^(?:\p{Lu}\P{L}*){3}$/u;

function locate(run: Token, { start, end }: TextSpan): TextSpan {
	const glyphs = findTokens(run.text, GLYPHS);
	return {
		start: run.start + (glyphs[start]?.start ?? 0),
		end: run.start + (glyphs[end - 1]?.end ?? 0),
	};
}

/** Where a listed word lies among a run's letters. */
function findListed(letters: string): TextSpan | undefined {
	const { vulgar, ambiguous } = getLexicon();
	const lastStart = SHORT_WORDS_BEFORE.exec(letters)?.[0].length ?? 0;
	const firstEnd = letters.length - (SHORT_WORD_AFTER.test(letters) ? 1 : 0);
	for (let start = 0; start <= lastStart; start++) {
		for (let end = letters.length; end >= Math.max(firstEnd, start + SHORTEST); end--) {
			const word = letters.slice(start, end);
			if (vulgar.has(word) || ambiguous.has(word)) return { start, end };
		}
	}
	return isVulgar(letters) ? { start: 0, end: letters.length } : undefined;
}

function findInRun(run: Token): TextSpan[] {
	for (const letters of readLeetspeak(run.text.replace(GAPS, ''))) {
		const listed = findListed(letters);
		if (listed) return [locate(run, listed)];
	}
	return [];
}

/** Words spelled letter by letter, with spaces or signs between. */
export function findSpelled(plain: PlainText): TextSpan[] {
	return RUNS.flatMap((pattern) => findTokens(plain.text, pattern))
		.flatMap(findInRun)
		.filter((span) => !INITIALS.test(readTyped(plain, span)));
}
