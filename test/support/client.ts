import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';

import type { Credentials, OfferingKind, Prayer, ReportReason, WallPage } from '@common/contract';
import type { Language } from '@common/languages';
import { signRequest } from '@common/signing';

import { issueReceipt } from '../../dev/stand-ins/receipt';

export type TestUser = ReturnType<typeof actAs>;

export function makeCredentials(): Credentials {
	return { anonId: randomUUID(), secret: randomBytes(32).toString('hex') };
}

export function makePurchase(
	prayerId: string,
	kind: OfferingKind = 'candle',
	transactionId: string = randomUUID(),
) {
	return { prayerId, kind, transactionId, proof: issueReceipt(kind, transactionId) };
}

/** One request, exactly as given. */
export async function send(url: string, path: string, init?: RequestInit) {
	const response = await fetch(url + path, init);
	const text = await response.text();
	const answer = {
		status: response.status,
		body: text === '' ? undefined : JSON.parse(text),
		headers: response.headers,
	};
	// Left out of comparisons, so that a test can match the whole of `{ status, body }`.
	return Object.defineProperty(answer, 'headers', { enumerable: false });
}

export async function readWall(url: string, cursor = ''): Promise<WallPage> {
	const { status, body } = await send(url, `/prayers?cursor=${cursor}`);
	assert.equal(status, 200);
	return body;
}

export function register(url: string, { anonId, secret }: Credentials) {
	return send(url, '/identity', {
		method: 'POST',
		headers: { 'content-type': 'application/json' },
		body: JSON.stringify({ anonId, secret }),
	});
}

/** Signs with the credentials, whether or not the server knows them. */
export function actAs(url: string, { anonId, secret }: Credentials) {
	function call(method: string, path: string, payload?: unknown) {
		const body = payload === undefined ? undefined : JSON.stringify(payload);
		const timestamp = String(Date.now());
		const headers = signRequest(
			{ anonId, secret },
			{ method, path, timestamp, body: body ?? '' },
		);
		if (body) headers['content-type'] = 'application/json';
		return send(url, path, { method, headers, body });
	}

	return {
		anonId,
		secret,
		call,
		async post(text: string, lang: Language = 'en'): Promise<Prayer> {
			const { status, body } = await call('POST', '/prayers', {
				id: randomUUID(),
				text,
				lang,
			});
			assert.equal(status, 201, JSON.stringify(body));
			return body;
		},
		pray: (id: string) => call('POST', `/prayers/${id}/pray`),
		report: (id: string, reason: ReportReason = 'spam') =>
			call('POST', `/prayers/${id}/report`, { reason }),
		buy: (...purchase: Parameters<typeof makePurchase>) =>
			call('POST', '/purchases', makePurchase(...purchase)),
	};
}

export async function createUser(url: string, credentials = makeCredentials()) {
	const { status, body } = await register(url, credentials);
	assert.ok(status === 200 || status === 201, JSON.stringify(body));
	return actAs(url, credentials);
}

export function createUsers(url: string, count: number) {
	return Promise.all(Array.from({ length: count }, () => createUser(url)));
}
