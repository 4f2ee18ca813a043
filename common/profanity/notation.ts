/** `put{a,o}{,s}` stands for puta, putas, puto and putos. */
function expandInto(words: string[], entry: string): void {
	const open = entry.indexOf('{');
	if (open === -1) {
		words.push(entry);
		return;
	}
	const close = entry.indexOf('}');
	for (const choice of entry.slice(open + 1, close).split(',')) {
		expandInto(words, entry.slice(0, open) + choice + entry.slice(close + 1));
	}
}

export function expandBraces(entries: readonly string[]): string[] {
	const words: string[] = [];
	for (const entry of entries) expandInto(words, entry);
	return words;
}

export function readWords(blocks: readonly string[]): string[] {
	return expandBraces(blocks.join(' ').trim().split(/\s+/));
}

/** Makes one slot of a phrase from a block of words. */
export function anyOf(block: string): string {
	return block.trim().replace(/\s+/g, '|');
}
