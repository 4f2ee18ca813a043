import { groupBy } from './group-by';
import { expandBraces } from './notation';

/** Stands in a row of words for punctuation, and for the text's start and end. */
export const CLAUSE_EDGE = '.';

export interface PhraseSet {
	readonly vocabulary: readonly string[];
	/** Whether the word at `index` is the bracketed word of a phrase. */
	matches(words: readonly string[], index: number): boolean;
}

interface Slot {
	readonly words: ReadonlySet<string>;
	readonly isOptional: boolean;
}

/** The slots on one side of the bracketed word, nearest first. */
interface Side {
	readonly slots: readonly Slot[];
	readonly step: 1 | -1;
}

interface Phrase {
	readonly head: Slot;
	readonly before: Side;
	readonly after: Side;
}

function parseSlot(source: string): Slot {
	const choices = source.replace(/[[\]?]/g, '').split('|');
	return { words: new Set(expandBraces(choices)), isOptional: source.endsWith('?') };
}

function parsePhrase(source: string, parsed: Map<string, Slot>): Phrase {
	const parts = source.split(' ');
	const slots = parts.map((part) => {
		const slot = parsed.get(part) ?? parseSlot(part);
		parsed.set(part, slot);
		return slot;
	});
	const position = parts.findIndex((part) => part.startsWith('['));
	const head = slots[position];
	if (!head) throw new Error(`The phrase "${source}" has no word in brackets.`);
	return {
		head,
		before: { slots: slots.slice(0, position).reverse(), step: -1 },
		after: { slots: slots.slice(position + 1), step: 1 },
	};
}

// Never backtracks, so a phrase costs at most one look-up a slot.
function fitsSide({ slots, step }: Side, words: readonly string[], head: number): boolean {
	let index = head + step;
	for (const slot of slots) {
		if (slot.words.has(words[index] ?? CLAUSE_EDGE)) index += step;
		else if (!slot.isOptional) return false;
	}
	return true;
}

export function createPhraseSet(sources: readonly string[]): PhraseSet {
	const slots = new Map<string, Slot>();
	const phrases = sources.map((source) => parsePhrase(source, slots));
	const byHead = groupBy(phrases, (phrase) => phrase.head.words);
	return {
		vocabulary: [...slots.values()].flatMap((slot) => [...slot.words]),
		matches(words, index) {
			const candidates = byHead.get(words[index] ?? CLAUSE_EDGE);
			if (!candidates) return false;
			return candidates.some(
				({ before, after }) =>
					fitsSide(before, words, index) && fitsSide(after, words, index),
			);
		},
	};
}
