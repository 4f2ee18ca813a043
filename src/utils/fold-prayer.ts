const SHOWN = { characters: 280, lines: 6 };
/** Folding starts later than it cuts, so that "Read more" never reveals just a word. */
const FOLDED_PAST = { characters: 360, lines: 8 };

/** A run of blank lines shows as one. */
export function closeGaps(text: string): string {
	return text.replace(/\n\s*\n/g, '\n\n');
}

/** The opening of a long text, or null if it is short enough to show whole. */
export function foldPrayer(text: string): string | null {
	const lines = text.split(/[\n\u2028\u2029\v\f\u0085]/);
	if (lines.length <= FOLDED_PAST.lines && Array.from(text).length <= FOLDED_PAST.characters)
		return null;
	const characters = Array.from(lines.slice(0, SHOWN.lines).join('\n'));
	const opening = characters.slice(0, SHOWN.characters).join('');
	const isCutMidLine = characters.length > SHOWN.characters;
	return `${(isCutMidLine ? opening.replace(/\s\S{0,30}$/, '') : opening).trimEnd()}…`;
}
