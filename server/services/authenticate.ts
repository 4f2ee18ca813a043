import { createHmac, timingSafeEqual } from 'node:crypto';

import * as z from 'zod';

import { buildSignedMessage, MAX_CLOCK_SKEW_MS, type RequestToSign } from '@common/signing';

import { Refusal } from '../refusal';

import type { Keyring } from './keyring';

interface SignedRequest extends Omit<RequestToSign, 'timestamp'> {
	readonly headers: unknown;
}

const headersSchema = z.object({
	'x-anon-id': z.uuid(),
	'x-timestamp': z.string().regex(/^-?\d{1,16}$/),
	'x-signature': z.hex().length(64),
});

/** Returns the anonId that signed the request, or refuses it. */
export async function authenticate(
	keyring: Pick<Keyring, 'load' | 'recall'>,
	{ headers, method, path, body }: SignedRequest,
): Promise<string> {
	const parsed = headersSchema.safeParse(headers);
	if (!parsed.success) throw new Refusal('bad_signature');
	const { 'x-anon-id': sentId, 'x-timestamp': timestamp, 'x-signature': signature } = parsed.data;
	const anonId = sentId.toLowerCase();
	const message = buildSignedMessage(sentId, { method, path, timestamp, body });

	function isSignedWith(key: Buffer | undefined): boolean {
		if (!key) return false;
		return timingSafeEqual(
			createHmac('sha256', key).update(message).digest(),
			Buffer.from(signature, 'hex'),
		);
	}

	// A write finds out under its lock whether the identity still exists. A read has to ask here.
	const isRecalled = method !== 'GET' && isSignedWith(keyring.recall(anonId));
	if (!isRecalled && !isSignedWith(await keyring.load(anonId)))
		throw new Refusal('bad_signature');
	if (Math.abs(Date.now() - Number(timestamp)) > MAX_CLOCK_SKEW_MS)
		throw new Refusal('clock_skew');
	return anonId;
}
