import type { Language } from '../languages';

import { findDisguised } from './find-disguised';
import { findSpelled } from './find-spelled';
import { findWritten } from './find-written';
import { toPlainText, toTypedSpan } from './plain-text';
import { findTokens, mergeSpans, type TextSpan } from './spans';

export type { TextSpan } from './spans';

const COMPOUND = /(?<![a-zñ])[a-zñ]+(?:-[a-zñ]+)+/g;
const MIDDLE_FINGER = /\u{1F595}[\u{1F3FB}-\u{1F3FF}]?/gu;

/** The hyphenated words that sorted spans touch, so that all of "fouille-merde" is marked. */
function findCompounds(text: string, spans: readonly TextSpan[]): TextSpan[] {
	if (spans.length === 0) return [];
	let next = 0;
	return findTokens(text, COMPOUND).filter(({ start, end }) => {
		while ((spans[next]?.end ?? Infinity) <= start) next++;
		return (spans[next]?.start ?? Infinity) < end;
	});
}

/**
 * The profane words of a text as typed, in order and not overlapping. All three languages' lists
 * apply whatever `lang` is; it only settles abbreviations that are innocent in another language.
 */
export function findProfanity(text: string, lang: Language): TextSpan[] {
	const plain = toPlainText(text);
	const words = mergeSpans([
		...findWritten(plain, lang),
		...findDisguised(plain),
		...findSpelled(plain),
	]);
	const spans = [...words, ...findCompounds(plain.text, words)];
	return mergeSpans([
		...spans.map((span) => toTypedSpan(plain, span)),
		...findTokens(text, MIDDLE_FINGER),
	]);
}
