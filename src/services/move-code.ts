import type { Cryptography } from '@/ports/cryptography';
import { Failure } from '@/utils/failure';

/** Sixteen letters that cannot be taken for one another or for a digit: four bits each. */
const LETTERS = 'ACDEFHJKMNPRTWXY';
const CODE_LENGTH = 32;
const WHOLE_CODE = new RegExp(`^[${LETTERS}]{${CODE_LENGTH}}$`);

/** 128 random bits, in groups of four letters. */
export async function makeMoveCode(cryptography: Cryptography): Promise<string> {
	const bytes = await cryptography.randomBytes(CODE_LENGTH);
	const letters = Array.from(bytes, (byte) => LETTERS[byte % LETTERS.length]).join('');
	return letters.replace(/.{4}(?!$)/g, '$&-');
}

/** The code's bare letters, whatever case, spaces and dashes it was typed with. */
export function readMoveCode(typed: string): string {
	const letters = typed
		.normalize('NFKD')
		.replace(/[^\p{L}\p{N}]/gu, '')
		.toUpperCase();
	if (!WHOLE_CODE.test(letters))
		throw new Failure(letters.length === CODE_LENGTH ? 'code_wrong' : 'code_incomplete');
	return letters;
}
