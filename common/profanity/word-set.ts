import { groupBy } from './group-by';

export interface WordSet {
	has(word: string): boolean;
	/** The member that `word` is, as it stands or with letters repeated. */
	find(word: string): string | undefined;
	/** Whether a member fits, with each `*` standing for one letter. */
	fits(masked: string): boolean;
}

const REPEAT = /(.)\1/;

function squeeze(word: string): string {
	let squeezed = '';
	for (let index = 0; index < word.length; index++) {
		if (word[index] !== word[index + 1]) squeezed += word.charAt(index);
	}
	return squeezed;
}

/** Letters may be added, never dropped: "asss" is "ass", but "as" is not. */
function isStretchOf(word: string, member: string): boolean {
	let matched = 0;
	for (let index = 0; index < word.length; index++) {
		if (word[index] === member[matched]) matched++;
		else if (word[index] !== word[index - 1]) return false;
	}
	return matched === member.length;
}

function fitsMask(masked: string, member: string): boolean {
	for (let index = masked.length - 1; index > 0; index--) {
		if (masked[index] !== '*' && masked[index] !== member[index]) return false;
	}
	return true;
}

function outline(word: string, last = word.slice(-1)): string {
	return `${word.charAt(0)}${word.length}${last}`;
}

export function createWordSet(words: Iterable<string>): WordSet {
	const members = new Set(words);
	const bySqueezed = groupBy(members, (member) => [squeeze(member)]);
	// Few texts hold a mask, so this index waits for the first.
	let byOutline: ReadonlyMap<string, readonly string[]> | undefined;
	return {
		has: (word) => members.has(word),
		find(word) {
			if (members.has(word)) return word;
			if (!REPEAT.test(word)) return undefined;
			return bySqueezed.get(squeeze(word))?.find((member) => isStretchOf(word, member));
		},
		fits(masked) {
			byOutline ??= groupBy(members, (member) => [outline(member), outline(member, '*')]);
			return byOutline.get(outline(masked))?.some((word) => fitsMask(masked, word)) ?? false;
		},
	};
}
