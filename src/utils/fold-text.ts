const NON_ASCII = /[\u0080-\uffff]/;
const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /[‘’ʼ´`]/g;
// Leaves single spaces alone, so that clean text is not rebuilt.
const LOOSE_SPACE = /\s{2,}|[^\S ]/g;

function stripAccents(text: string): string {
	if (!NON_ASCII.test(text)) return text;
	return text.normalize('NFD').replace(ACCENTS, '').replace(/œ/g, 'oe').replace(/æ/g, 'ae');
}

/** The form in which texts are compared, however they were typed. */
export function foldText(text: string): string {
	return stripAccents(text.toLowerCase())
		.replace(APOSTROPHES, "'")
		.replace(LOOSE_SPACE, ' ')
		.trim();
}
