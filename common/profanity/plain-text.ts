import type { TextSpan } from './spans';

export interface PlainText {
	readonly typed: string;
	/** Lower-case ASCII and ñ, with single spaces and nothing invisible. */
	readonly text: string;
	/** For each character of `text`, and for its end, the offset in `typed`. */
	readonly offsets: readonly number[];
}

// Cyrillic, Greek, small capitals and signs that Unicode does not decompose.
const LOOK_ALIKES = Object.entries({
	a: 'аАαΑɑᴀ',
	b: 'вВьЬβΒʙ',
	c: 'сСϲϹςᴄ¢©',
	d: 'ԁđĐðᴅ',
	e: 'еЕєЄεΕɛᴇ€',
	f: 'ƒϝϜғꜰ',
	g: 'ɡɢ',
	h: 'һнНΗħʜ',
	i: 'іІιΙıɪɨ',
	j: 'јЈᴊ',
	k: 'кКκΚᴋ',
	l: 'łŁӏʟ',
	m: 'мМΜᴍ',
	n: 'пηΝոɴ',
	o: 'оОοΟσօøØᴏ',
	p: 'рРρΡᴘ',
	q: 'ԛ',
	r: 'гяЯʀ®',
	s: 'ѕЅꜱ§',
	t: 'тТτΤᴛ',
	u: 'υμцսᴜ',
	v: 'νѵᴠ',
	w: 'ԝωᴡ',
	x: 'хХχΧ',
	y: 'уУγΥʏ',
	z: 'Ζᴢ',
	ae: 'æÆ',
	oe: 'œŒ',
	ss: 'ß',
	"'": '‘’ʼ´`',
	'-': '‐',
	'.': '·',
	'*': '•∗✱★×',
});

const MARKS = /\p{M}/gu;
const INVISIBLE = /[\p{M}\p{Cf}\u115F\u1160\u3164\uFFA0]/u;
// Quotation marks do not end a clause: `you "prick"` is one phrase.
const SPACE = /[\s"“”«»\u2800]/;
const PRINTABLE = /^(?:[!-~]|f[fil]|st)$/;
const TILDE = '\u0303';
const BOXED_ALPHABETS = [0x1f150, 0x1f170];
// Letters and emoji end here, which bounds the cache.
const LAST_CACHED = 0x1ffff;

const cache = new Map<number, string>();

function findLookAlike(character: string): string | undefined {
	return LOOK_ALIKES.find(([, shapes]) => shapes.includes(character))?.[0];
}

function simplify(code: number): string {
	const character = String.fromCodePoint(code);
	if (INVISIBLE.test(character)) return '';
	if (SPACE.test(character)) return ' ';
	if (character.toLowerCase() === 'ñ') return 'ñ';
	const boxedA = BOXED_ALPHABETS.find((first) => code >= first && code < first + 26);
	if (boxedA !== undefined) return String.fromCharCode(0x61 + code - boxedA);
	const base = character.normalize('NFKD').replace(MARKS, '');
	if (base === '') return '';
	if (PRINTABLE.test(base.toLowerCase())) return base.toLowerCase();
	return findLookAlike(character) ?? findLookAlike(base) ?? ',';
}

function simplifyOnce(code: number): string {
	const known = cache.get(code);
	if (known !== undefined) return known;
	const simple = simplify(code);
	if (code <= LAST_CACHED) cache.set(code, simple);
	return simple;
}

export function toPlainText(typed: string): PlainText {
	const characters: string[] = [];
	const offsets: number[] = [];
	for (let offset = 0; offset < typed.length;) {
		const code = typed.codePointAt(offset) ?? 0;
		const simple = simplifyOnce(code);
		const last = characters.length - 1;
		if (typed[offset] === TILDE && characters[last] === 'n') characters[last] = 'ñ';
		const isExtraSpace = simple === ' ' && characters[last] === ' ';
		for (let index = 0; index < simple.length && !isExtraSpace; index++) {
			characters.push(simple.charAt(index));
			offsets.push(offset);
		}
		offset += code > 0xffff ? 2 : 1;
	}
	offsets.push(typed.length);
	return { typed, text: characters.join(''), offsets };
}

/** Where a span of the plain text lies in the typed one. */
export function toTypedSpan({ offsets }: PlainText, { start, end }: TextSpan): TextSpan {
	return { start: offsets[start] ?? 0, end: offsets[end] ?? 0 };
}

export function readTyped(plain: PlainText, span: TextSpan): string {
	const { start, end } = toTypedSpan(plain, span);
	return plain.typed.slice(start, end);
}
