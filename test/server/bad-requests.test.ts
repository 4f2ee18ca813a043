import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import { signRequest } from '@common/signing';

import { createUser, makeCredentials, makePurchase, send } from '../support/client';

import { assertRefused, postAsStranger, shareServer } from './helpers';

const awkwardText = fc.oneof(
	fc.string({ unit: 'binary' }),
	fc.constantFrom('', '\0', "'; select 1; --", '__proto__', 'x'.repeat(5000), '9'.repeat(30)),
	fc.uuid(),
);
const awkwardValue = fc.oneof(
	awkwardText,
	fc.constant('\ud800'),
	fc.constant(undefined),
	fc.jsonValue({ maxDepth: 2 }),
);
const urlPart = fc.oneof(
	awkwardText.map(encodeURIComponent),
	fc.constantFrom('%', '%ff', 'a&cursor=b&lang=en&lang=fr'),
	fc.tuple(fc.bigInt({ min: -10n, max: 10n ** 17n }), fc.uuid()).map((parts) => parts.join('_')),
);

/** The valid body with one field spoilt, or something else altogether. */
function spoil(valid: object) {
	const field = fc.constantFrom(...Object.keys(valid), '__proto__', 'status');
	return fc.oneof(
		{
			weight: 4,
			arbitrary: fc
				.tuple(field, awkwardValue)
				.map(([name, value]) => JSON.stringify({ ...valid, [name]: value })),
		},
		fc.nat(60).map((length) => JSON.stringify(valid).slice(0, length)),
		fc.json({ maxDepth: 2 }),
		awkwardText,
	);
}

describe('bad requests', () => {
	const server = shareServer();

	it('names what is wrong', async () => {
		const user = await createUser(server.url);
		const cases = [
			[
				send(server.url, '/identity', { method: 'POST', body: '{"anonId":' }),
				/^body: Expected JSON/,
			],
			[
				send(server.url, '/identity', {
					method: 'POST',
					body: new Uint8Array([0x22, 0xff, 0x22]),
				}),
				/UTF-8/,
			],
			[send(server.url, '/identity', { method: 'POST' }), /^body:/],
			[send(server.url, '/prayers?cursor=yesterday'), /^cursor:/],
			[send(server.url, '/prayers/%zz', { method: 'DELETE' }), /malformed/],
			[user.pray('7'), /^id:/],
			[user.call('GET', '/me/quiet-time?lang=de'), /^lang:/],
			[user.call('POST', '/prayers', { id: randomUUID(), text: 7, lang: 'en' }), /^text:/],
			[user.call('POST', `/prayers/${randomUUID()}/report`, { reason: 'dull' }), /^reason:/],
		] as const;
		for (const [answering, message] of cases) {
			assertRefused(await answering, 'invalid_request');
			assert.match((await answering).body.message, message);
		}
	});

	it('refuses a body past 16 KiB, and a call that does not exist', async () => {
		assertRefused(
			await send(server.url, '/prayers', { method: 'POST', body: 'x'.repeat(16_385) }),
			'too_large',
		);
		assertRefused(await send(server.url, '/prayers', { method: 'PATCH' }), 'not_found');
	});

	it('ignores fields that are not the caller’s to set', async () => {
		const user = await createUser(server.url);
		const { body } = await user.call('POST', '/prayers', {
			id: randomUUID(),
			text: 'Peace',
			lang: 'en',
			prayCount: 99,
			createdAt: '2099-01-01T00:00:00Z',
		});
		assert.equal(body.prayCount, 0);
		assert.doesNotMatch(body.createdAt, /^2099/);
	});

	it('lets no answer be cached or sniffed', async () => {
		for (const path of ['/prayers', '/health', '/me/prayers', '/nowhere', '/%zz']) {
			const { headers } = await send(server.url, path);
			assert.equal(headers.get('cache-control'), 'no-store');
			assert.equal(headers.get('x-content-type-options'), 'nosniff');
			assert.equal(headers.get('content-type'), 'application/json; charset=utf-8');
		}
	});

	it('never answers a generated, correctly signed bad request with a 500', async () => {
		const { id } = await postAsStranger(server.url);
		const user = await createUser(server.url);
		const calls: [string, string, object?][] = [
			['POST', '/identity', makeCredentials()],
			['GET', '/prayers?cursor=#'],
			['GET', '/me/quiet-time?lang=#'],
			['GET', '/#'],
			['POST', '/prayers', { id: randomUUID(), text: 'Peace', lang: 'en' }],
			['DELETE', '/prayers/#', {}],
			['POST', '/prayers/#/pray', {}],
			['POST', '/prayers/#/report', { reason: 'spam' }],
			['DELETE', '/prayers/#/report'],
			['POST', '/purchases', makePurchase(id)],
			['PUT', '/push-token', { token: 'token', lang: 'en' }],
		];
		const requests = calls.map(([method, path, valid]) =>
			fc.record({
				method: fc.constant(method),
				path: fc
					.oneof(urlPart, fc.constant(id))
					.map((part) =>
						new URL(server.url + path.replace('#', part)).href.slice(server.url.length),
					),
				body: valid ? spoil(valid) : fc.constant(''),
				type: fc.oneof(
					{ weight: 6, arbitrary: fc.constant('application/json') },
					fc.constantFrom('text/plain', '', ';;'),
				),
			}),
		);
		const statuses = new Set<number>();
		const property = fc.asyncProperty(fc.oneof(...requests), async ({ type, ...request }) => {
			const headers = {
				...signRequest(user, { ...request, timestamp: String(Date.now()) }),
				'content-type': type,
			};
			const answer = await send(server.url, request.path, {
				method: request.method,
				headers,
				body: request.body || undefined,
			});
			statuses.add(answer.status);
			assert.ok(answer.status < 500 && answer.status !== 401, JSON.stringify(answer));
			if (answer.status >= 400) assertRefused(answer, answer.body.error);
		});
		await fc.assert(property, { seed: 7, numRuns: 1200 });
		assert.deepEqual(
			[200, 204, 400, 402, 404, 422].filter((status) => !statuses.has(status)),
			[],
		);
	});
});
