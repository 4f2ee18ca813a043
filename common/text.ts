export const MAX_PRAYER_LENGTH = 1000;

export type TextProblem = 'empty' | 'tooLong' | 'broken';

// PostgreSQL cannot store NUL, and a lone surrogate has no UTF-8 form.
const BROKEN = /[\0\p{Cs}]/u;
// The last five are blanks that Unicode files as letters or symbols.
const VISIBLE = /[^\p{Z}\p{Cc}\p{Cf}\p{M}\u2800\u3164\uFFA0\u115F\u1160]/u;

/** The form in which a text is counted, stored and sent. */
export function cleanText(text: string): string {
	return text.replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

/** A character is a code point of the clean text. */
export function countCharacters(text: string): number {
	return Array.from(cleanText(text)).length;
}

export function findTextProblem(
	text: string,
	limit: number = MAX_PRAYER_LENGTH,
): TextProblem | null {
	if (BROKEN.test(text)) return 'broken';
	if (!VISIBLE.test(text)) return 'empty';
	return countCharacters(text) > limit ? 'tooLong' : null;
}
