import type { Language } from '../languages';

export interface TextSpan {
	readonly start: number;
	readonly end: number;
}

const WORDS =
	/\b(?:fuck(?:ing|ed|er)?|shit|bitch|asshole|mierda|puta|joder|merde|putain|connard)\b/gi;

export function findProfanity(text: string, _lang: Language): TextSpan[] {
	return Array.from(text.matchAll(WORDS), (match) => ({
		start: match.index,
		end: match.index + match[0].length,
	}));
}
