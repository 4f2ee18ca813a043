import { readLeetspeak } from './leetspeak';
import { isVulgar } from './lexicon';
import type { PlainText } from './plain-text';
import { findTokens, type TextSpan, type Token } from './spans';

const GLYPH = '[a-zñ\\d@$]';
const LONE_GLYPH = `(?:${GLYPH}|!)(?!${GLYPH}|'[a-z])`;
const FIRST_GLYPH = `(?<!${GLYPH}|[a-z]')${GLYPH}`;
const GAP = "[^a-zñ\\d@$!']{1,3}";

// Three letters are too often someone's initials.
const SHORTEST = 4;
const RUNS = [
	new RegExp(`${FIRST_GLYPH}(?:${GAP}${LONE_GLYPH}){${SHORTEST - 1},}`, 'g'),
	// Each word of "s.h.i.t l.i.f.e" apart.
	new RegExp(`${FIRST_GLYPH}(?:[-_.*/,+~]${LONE_GLYPH}){${SHORTEST - 1},}`, 'g'),
];
const GLYPHS = new RegExp(`${GLYPH}|!`, 'g');
// Words of one letter, which may stand beside the spelled one: "u r a b i t c h".
const SHORT_WORDS = /^[aeioruy!]*$/;
const MARGINS = [0, 1, 2, 3];
// A longer run is no listed word however it is trimmed.
const LONGEST_TRIMMED = 24;

function findInRun(run: Token): TextSpan[] {
	const word = run.text.match(GLYPHS)?.join('') ?? '';
	for (const from of MARGINS) {
		for (const margin of MARGINS) {
			const to = word.length - margin;
			if (to - from < SHORTEST || !SHORT_WORDS.test(word.slice(0, from) + word.slice(to)))
				break;
			if (readLeetspeak(word.slice(from, to)).some(isVulgar)) return [locate(run, from, to)];
			if (word.length > LONGEST_TRIMMED) return [];
		}
	}
	return [];
}

function locate(run: Token, from: number, to: number): TextSpan {
	const glyphs = findTokens(run.text, GLYPHS);
	return {
		start: run.start + (glyphs[from]?.start ?? 0),
		end: run.start + (glyphs[to - 1]?.end ?? 0),
	};
}

/** Words spelled letter by letter, with spaces or signs between. */
export function findSpelled({ text }: PlainText): TextSpan[] {
	return RUNS.flatMap((pattern) => findTokens(text, pattern)).flatMap(findInRun);
}
