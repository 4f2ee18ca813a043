import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, createView, utf8ToBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';

import { MAX_MOVE_FILE_BYTES } from '@/constants/limits';
import type { Cryptography } from '@/ports/cryptography';
import type { PickedFile } from '@/ports/files';
import {
	blockSchema,
	dayLogSchema,
	filedReportSchema,
	hideSchema,
	journalEntrySchema,
	settingsSchema,
} from '@/types/records';
import { failAs, Failure } from '@/utils/failure';
import { parseJson } from '@/utils/parse-json';
import { credentialsSchema, idSchema } from '@common/contract';

import { readMoveCode } from './move-code';

// The header: MAGIC, the version (1 byte), the sealed length (4) and a check of the code (8).
const MAGIC = utf8ToBytes('VELAMOVE');
const VERSION = 1;
const [LENGTH_AT, CHECK_AT, SEALED_AT] = [9, 13, 21];

const belongingsSchema = z.object({
	credentials: credentialsSchema,
	settings: settingsSchema.pick({
		goal: true,
		reminderOn: true,
		reminderTime: true,
		theme: true,
		lockOn: true,
	}),
	entries: z.array(journalEntrySchema),
	days: z.array(dayLogSchema),
	prayedIds: z.array(idSchema),
	hides: z.array(hideSchema),
	blocks: z.array(blockSchema),
	reports: z.array(filedReportSchema),
});

export type Belongings = z.infer<typeof belongingsSchema>;

/** The check tells a wrong code from a damaged file, which AES-GCM alone cannot. */
function deriveKeys(code: string): { readonly key: Uint8Array; readonly check: Uint8Array } {
	const derived = hkdf(sha256, utf8ToBytes(readMoveCode(code)), undefined, MAGIC, 40);
	return { key: derived.slice(0, 32), check: derived.slice(32) };
}

function holdsAt(file: Uint8Array, offset: number, expected: Uint8Array): boolean {
	return bytesToHex(file.subarray(offset, offset + expected.length)) === bytesToHex(expected);
}

export async function packMoveFile(
	cryptography: Cryptography,
	belongings: Belongings,
	code: string,
): Promise<Uint8Array> {
	const { key, check } = deriveKeys(code);
	const sealed = await cryptography.seal(
		new TextEncoder().encode(JSON.stringify(belongings)),
		key,
	);
	const file = concatBytes(MAGIC, Uint8Array.of(VERSION, 0, 0, 0, 0), check, sealed);
	if (file.length > MAX_MOVE_FILE_BYTES) throw new Failure('file_too_large');
	createView(file).setUint32(LENGTH_AT, sealed.length);
	return file;
}

/** Refuses whatever can be refused before the code is asked for. */
export async function readMoveFile(picked: PickedFile): Promise<Uint8Array> {
	if (picked.size > MAX_MOVE_FILE_BYTES) throw new Failure('file_too_large');
	const file = await picked.read().catch(failAs('file_damaged'));
	if (!holdsAt(file, 0, MAGIC.subarray(0, file.length))) throw new Failure('file_foreign');
	if ((file[MAGIC.length] ?? 0) > VERSION) throw new Failure('file_newer');
	const isWhole =
		file.length > SEALED_AT &&
		createView(file).getUint32(LENGTH_AT) === file.length - SEALED_AT;
	if (!isWhole || file[MAGIC.length] !== VERSION) throw new Failure('file_damaged');
	return file;
}

export async function unpackMoveFile(
	cryptography: Cryptography,
	file: Uint8Array,
	code: string,
): Promise<Belongings> {
	const { key, check } = deriveKeys(code);
	if (!holdsAt(file, CHECK_AT, check)) throw new Failure('code_wrong');
	const plain = await cryptography.open(file.slice(SEALED_AT), key).catch(failAs('file_damaged'));
	const belongings = parseJson(belongingsSchema, new TextDecoder().decode(plain));
	if (belongings === null) throw new Failure('file_damaged');
	return belongings;
}
