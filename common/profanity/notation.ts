const BRACES = /^(.*?)\{([^{}]*)\}(.*)$/;

/** `put{a,o}{,s}` stands for puta, putas, puto and putos. */
export function expandBraces(entry: string): string[] {
	const match = BRACES.exec(entry);
	if (!match) return [entry];
	const [, before = '', choices = '', after = ''] = match;
	const endings = expandBraces(after);
	return choices.split(',').flatMap((choice) => endings.map((end) => before + choice + end));
}

export function readWords(blocks: readonly string[]): string[] {
	return blocks.flatMap((block) => block.match(/\S+/g) ?? []).flatMap(expandBraces);
}

/** Makes one slot of a phrase from a block of words. */
export function anyOf(block: string): string {
	return block.trim().replace(/\s+/g, '|');
}
