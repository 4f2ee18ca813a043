/** Entries are lower case, with no accent but ñ. docs/filter.md explains the notation. */
export interface WordList {
	/** Blocked as whole words, in every language. */
	readonly vulgar: readonly string[];
	/** Blocked inside any word, so no innocent word or name may contain one. */
	readonly stems: string;
	/** Innocent when written plainly, blocked when disguised. */
	readonly ambiguous: string;
	/** Abbreviations blocked only for writers who use the app in this language. */
	readonly shorthand: string;
	/** Spared when capitalised in the middle of a sentence. */
	readonly names: string;
}

export interface PhraseList {
	/** Phrases in which the bracketed word is blocked. */
	readonly insults: readonly string[];
	/** Phrases in which the bracketed word is spared, whatever else lists it. */
	readonly innocent: readonly string[];
}
