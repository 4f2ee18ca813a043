const LETTERS: Readonly<Record<string, string>> = {
	0: 'o',
	1: 'il',
	3: 'e',
	4: 'a',
	5: 's',
	6: 'g',
	7: 't',
	8: 'b',
	9: 'g',
	'@': 'ao',
	$: 's',
	'!': 'il',
	'|': 'il',
	'+': 't',
};

const LETTER = /[a-zñ]/;
const SIGN = /[^a-zñ]/;

/** The one or two ways to read a word's digits and signs as letters. A plain number has none. */
export function readLeetspeak(word: string): string[] {
	if (!LETTER.test(word)) return [];
	if (!SIGN.test(word)) return [word];
	let first = '';
	let second = '';
	for (const character of word.replaceAll('11', 'll')) {
		const letters = LETTERS[character] ?? character;
		first += letters.charAt(0);
		second += letters.charAt(letters.length - 1);
	}
	return first === second ? [first] : [first, second];
}
