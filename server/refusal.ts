import type { ErrorCode } from '@common/contract';

const MESSAGES: Readonly<Record<ErrorCode, string>> = {
	invalid_request: 'The request is malformed.',
	bad_signature: 'The signature is missing or does not match the request.',
	unknown_identity: 'This identity is not registered.',
	clock_skew: 'The timestamp is more than five minutes off. Sign again with serverTime.',
	not_verified: 'The store did not confirm this purchase.',
	banned: 'This identity can no longer post or report.',
	own_prayer: 'This is your own prayer.',
	not_yours: 'Only its author can delete a prayer.',
	not_found: 'This prayer is not on the wall.',
	already_prayed: 'already prayed',
	identity_taken: 'This anonId is registered with another secret.',
	id_taken: 'This id has been used. Post with a new one.',
	too_large: 'The body is larger than 16 KiB.',
	please_rephrase: 'Please rephrase',
	invalid_text: 'A prayer is 1 to 1,000 characters of readable text.',
	rate_limited: 'Too many requests. Try again later.',
	internal: 'Something went wrong on the server.',
	unavailable: 'The server cannot answer right now. Try again shortly.',
};

interface RefusalDetails {
	readonly message?: string;
	readonly cause?: unknown;
	readonly retryAfterSeconds?: number;
}

/** An error that the caller is meant to see. */
export class Refusal extends Error {
	readonly code: ErrorCode;
	readonly retryAfterSeconds: number | undefined;

	constructor(code: ErrorCode, details: RefusalDetails = {}) {
		super(details.message ?? MESSAGES[code], { cause: details.cause });
		this.code = code;
		this.retryAfterSeconds = details.retryAfterSeconds;
	}
}

export function refuseAsUnavailable(cause: unknown): never {
	throw new Refusal('unavailable', { cause });
}
