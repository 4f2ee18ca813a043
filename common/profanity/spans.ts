/** Offsets as `slice` takes them. */
export interface TextSpan {
	readonly start: number;
	readonly end: number;
}

export interface Token extends TextSpan {
	readonly text: string;
}

export function findTokens(text: string, pattern: RegExp): Token[] {
	const tokens: Token[] = [];
	for (const { 0: found, index } of text.matchAll(pattern)) {
		tokens.push({ text: found, start: index, end: index + found.length });
	}
	return tokens;
}

/** Sorts spans and joins those that overlap. */
export function mergeSpans(spans: readonly TextSpan[]): TextSpan[] {
	const merged: { start: number; end: number }[] = [];
	for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
		const last = merged.at(-1);
		if (last && start < last.end) last.end = Math.max(last.end, end);
		else merged.push({ start, end });
	}
	return merged;
}
