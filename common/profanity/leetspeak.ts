const LETTERS = new Map(
	Object.entries({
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
	}),
);

const LETTER = /[a-zñ]/;
const SIGN = /[^a-zñ]/;

function readSign(word: string, index: number): string {
	const sign = word.charAt(index);
	// A double 1 is "ll" whatever the word's other 1s are: "bu11sh1t".
	if (sign === '1' && (word[index - 1] === sign || word[index + 1] === sign)) return 'l';
	return LETTERS.get(sign) ?? sign;
}

/** The one or two ways to read a word's digits and signs as letters. A plain number has none. */
export function readLeetspeak(word: string): string[] {
	if (!LETTER.test(word)) return [];
	if (!SIGN.test(word)) return [word];
	let first = '';
	let second = '';
	for (let index = 0; index < word.length; index++) {
		const letters = readSign(word, index);
		first += letters.charAt(0);
		second += letters.charAt(letters.length - 1);
	}
	return first === second ? [first] : [first, second];
}
