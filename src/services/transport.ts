import * as z from 'zod';

import { ANONYMOUS_HEADERS } from '@/constants/request-headers';
import { Failure, isFailure } from '@/utils/failure';
import { parseJson } from '@/utils/parse-json';
import { type Credentials, ERROR_STATUSES, type ErrorCode, errorSchema } from '@common/contract';
import { signRequest } from '@common/signing';

const DEADLINE_MS = 8000;
const NO_CONTENT = 204;
const anyAnswerSchema = z.object({});

export interface Call {
	readonly method: 'GET' | 'POST' | 'PUT' | 'DELETE';
	readonly path: string;
	readonly body?: object;
	readonly signer?: Credentials;
}

/** Resolves to the answer's text. Every call is safe to repeat, so each is retried once. */
export type Transport = (call: Call) => Promise<string>;

interface TransportOptions {
	/** Drops every answer still in flight. */
	readonly signal?: AbortSignal;
	readonly onUnreachable?: () => void;
}

function isErrorCode(code: string): code is ErrorCode {
	return Object.hasOwn(ERROR_STATUSES, code);
}

export function createTransport(
	apiUrl: string,
	{ signal, onUnreachable }: TransportOptions = {},
): Transport {
	let clockOffset = 0;

	function refuseIfAbandoned(): void {
		if (signal?.aborted) throw new Failure('abandoned');
	}

	async function exchange({
		method,
		path,
		body,
		signer,
	}: Call): Promise<{ isOk: boolean; text: string }> {
		refuseIfAbandoned();
		const json = body && JSON.stringify(body);
		const timestamp = String(Date.now() + clockOffset);
		const request = new AbortController();
		const abort = (): void => request.abort();
		const deadline = setTimeout(abort, DEADLINE_MS);
		signal?.addEventListener('abort', abort);
		try {
			const response = await fetch(apiUrl + path, {
				method,
				body: json,
				signal: request.signal,
				credentials: 'omit',
				headers: {
					...ANONYMOUS_HEADERS,
					...(json && { 'Content-Type': 'application/json' }),
					...(signer &&
						signRequest(signer, { method, path, timestamp, body: json ?? '' })),
				},
			});
			const text = await response.text();
			// A sign-in page says 200 too, and must not pass for a deletion that was carried out.
			const isAnswer =
				response.status === NO_CONTENT || parseJson(anyAnswerSchema, text) !== null;
			return { isOk: response.ok && isAnswer, text };
		} catch (cause) {
			refuseIfAbandoned();
			throw new Failure('unreachable', { cause });
		} finally {
			clearTimeout(deadline);
			signal?.removeEventListener('abort', abort);
		}
	}

	async function attempt(call: Call, canSetClock = true): Promise<string> {
		const { isOk, text } = await exchange(call);
		refuseIfAbandoned();
		if (isOk) return text;
		const refusal = parseJson(errorSchema, text);
		// Not the server's own answer: a proxy or a captive portal stands in the way.
		if (refusal === null) throw new Failure('unreachable');
		if (refusal.serverTime !== undefined && canSetClock) {
			clockOffset = refusal.serverTime - Date.now();
			return attempt(call, false);
		}
		throw new Failure(isErrorCode(refusal.error) ? refusal.error : 'internal');
	}

	return (call) =>
		attempt(call)
			.catch((error: unknown) => {
				if (isFailure(error, 'unreachable', 'unavailable')) return attempt(call);
				throw error;
			})
			.catch((error: unknown) => {
				if (isFailure(error, 'unreachable')) onUnreachable?.();
				throw error;
			});
}
