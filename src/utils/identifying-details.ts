// Every repeat that can fail is bounded, which keeps a huge paste linear.

const MAIL_HOST = '(?:gmail|hotmail|outlook|yahoo|icloud|proton(?:mail)?|aol|laposte|wanadoo)';
const DOMAIN_END = '(?:com|org|net|edu|gov|gob|gouv|biz|xyz|io|fr|uk|mx|ar|cl|pe|eu|nz)';
// Also words, so that alone they may follow a full stop that lacks its space.
const WORDLIKE_END =
	'(?:es|me|us|ca|co|be|ch|de|it|to|au|ly|gl|gg|ee|tv|app|info|link|page|blog|site|church|fund)';
const LINK_CUE =
	'(?:visit|visita|visiten|visitez|web|website|site|sitio|pagina|página|blog|link|lien|enlace)';
const NOT_A_HANDLE = '(?:home|work|church|school|night|noon|god|jesus|dios|dieu)';

const ADDRESSES = [
	// The "s" of "amig@s.Gracias" is no host.
	'[\\p{L}\\d_]@(?!s\\.)[\\p{L}\\d-]{1,63}\\.\\p{L}{2}',
	`(?:@|\\b(?:arroba|arobase)) ?${MAIL_HOST}\\b`,
	`(?:[\\[(]at[\\])]|\\b(?:at|arroba|arobase) ) ?[\\w-]{2,63} ?[\\[( ](?:dot|punto|point)[\\]) ] ?${DOMAIN_END}\\b`,
	`(?<![\\p{L}\\d@])@(?!${NOT_A_HANDLE}\\b|\\d{1,4}(?:[ap]m|h\\d{0,2}|st|nd|rd|th)\\b)\\d{0,4}[\\p{L}_][\\p{L}\\d_.]`,
	'\\bhttps?://\\S|\\bwww\\.\\w',
	`[\\p{L}\\d]\\.${DOMAIN_END}(?![\\p{L}\\d'’])`,
	`[\\p{L}\\d]\\.${WORDLIKE_END}/[\\w@]`,
	`\\b${LINK_CUE}:? [\\w-]{3,63}\\.${WORDLIKE_END}(?!\\p{L})`,
].map((source) => new RegExp(source, 'iu'));

const YEAR = '(?:19|20)\\d\\d';
const DAY = '[0-3]?\\d';
const NUMBER = '\\d{1,12}(?:[ .,]\\d{3}){0,4}(?:[.,]\\d\\d)?';
const RANGE = `${NUMBER}(?: ?- ?${NUMBER})?`;
const UNIT =
	'(?:euros?|dollars?|d[oó]lares|pesos|pounds|francs|bol[ií]vares|soles|guaran[ií]es|colones|f?cfa|usd|eur|mxn|cop|clp|ars|people|personas|personnes)';

const OTHER_NUMBERS = new RegExp(
	[
		`(?<!\\d[./-]?)(?:${DAY}[./-]${DAY}[./-](?:${YEAR}|\\d\\d)|${YEAR}[./-]${DAY}[./-]${DAY})(?![./]?\\d|-\\d\\d(?![./]))`,
		`(?<!\\d[ .-]?)(?:${DAY} ${DAY} ${YEAR}|${YEAR}(?:[ -]{1,3}${YEAR}){1,9})(?!\\d)`,
		'(?<!\\d)\\d{1,3}:\\d{1,3}(?:-\\d{1,3})?(?!\\d)',
		'\\b(?:psalms?|salmos?|psaumes?)(?:[ .-]\\d{1,3}(?!\\d)){1,12}',
		`[$€£] ?${RANGE}`,
		`(?<!\\d)${RANGE} ?(?:[$€£]|(?:de |d['’])?${UNIT}\\b)`,
	].join('|'),
	'gi',
);

const DIGIT_RUN = /\+?\(?\d(?:(?:[./]|[ ()-]{1,3})?\d){6,20}/g;
const CALL_CUE =
	/\b(?:call|text|phone|cell?|tel|tél|whats ?app|ll[aá]m|appel|m[oó]vil|portable)\D{0,16}$/i;
const CUE_REACH = 24;
const ROUND_AMOUNTS = /^[1-9][\d .]*00 ?- ?[1-9][\d .]*00$|^[1-9]\d{0,2}(?:[ .]\d{3}){3}$/;
const LOCAL_NUMBER = /^[2-9]\d{2,3}-\d{4}$/;
// Nine digits are a number in Spain, Chile and Peru, or with a first 0 in Belgium.
const FULL_NUMBER = /^(?:\d{10,}|[06-9]\d{8})$/;

function isPhoneNumber(run: string, before: string): boolean {
	if (run.startsWith('+') || CALL_CUE.test(before)) return true;
	if (ROUND_AMOUNTS.test(run)) return false;
	return LOCAL_NUMBER.test(run) || FULL_NUMBER.test(run.replace(/\D/g, ''));
}

function holdsPhoneNumber(text: string): boolean {
	const rest = text.replace(OTHER_NUMBERS, '#');
	for (const { 0: run, index } of rest.matchAll(DIGIT_RUN)) {
		if (isPhoneNumber(run, rest.slice(Math.max(0, index - CUE_REACH), index))) return true;
	}
	return false;
}

/** Whether a text holds a phone number, an e-mail address, an @handle or a link. */
export function holdsIdentifyingDetail(text: string): boolean {
	const clean = text
		.normalize('NFKC')
		.replace(/\p{Cf}/gu, '')
		.replace(/\p{Pd}/gu, '-')
		.replace(/\s+/g, ' ');
	return ADDRESSES.some((address) => address.test(clean)) || holdsPhoneNumber(clean);
}
