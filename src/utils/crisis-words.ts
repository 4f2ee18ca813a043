import { CRISIS_PHRASES } from './crisis-phrases';
import { foldText } from './fold-text';

const HYPHENS = /[-‐‑]/g;
const INVISIBLE = /\p{Cf}/gu;

let patterns: readonly RegExp[] | undefined;

function compile(phrase: string): RegExp {
	// People type "don't", "dont" and "don t".
	return new RegExp(`\\b(?:${phrase.replaceAll("'", "'? ?")})\\b`);
}

/** Whether a text speaks of suicide or self-harm, in English, Spanish or French. */
export function speaksOfSelfHarm(text: string): boolean {
	patterns ??= CRISIS_PHRASES.map(compile);
	const folded = foldText(text.replace(INVISIBLE, '').replace(HYPHENS, ' '));
	return patterns.some((pattern) => pattern.test(folded));
}
