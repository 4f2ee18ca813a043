import assert from 'node:assert/strict';
import { createHash, createHmac } from 'node:crypto';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import { deriveAuthorKey, signRequest } from '@common/signing';

import { authenticate } from '../../server/services/authenticate';
import { openHash, sealHash } from '../../server/services/seal';

const SEEDED = { seed: 13, numRuns: 200 };
const bytes = fc.uint8Array({ minLength: 32, maxLength: 32 }).map((array) => Buffer.from(array));
const signing = fc.record({
	anonId: fc.uuid(),
	secret: bytes.map((secret) => secret.toString('hex')),
	method: fc.constantFrom('GET', 'POST', 'PUT', 'DELETE'),
	path: fc.webPath(),
	timestamp: fc
		.integer({ min: -60_000, max: 60_000 })
		.map((offset) => String(Date.now() + offset)),
	body: fc.string({ unit: 'binary' }),
});

const hashSecret = (secret: string) => createHash('sha256').update(secret, 'hex').digest();
const holdKey = (secret: string) => ({
	load: async () => hashSecret(secret),
	recall: () => hashSecret(secret),
});

describe('signing', () => {
	it('is the documented HMAC, which the server accepts', async () => {
		const property = fc.asyncProperty(signing, async (request) => {
			const { method, path, timestamp, anonId, body, secret } = request;
			const headers = signRequest(request, request);
			const message = [method, path, timestamp, anonId, body].join('\n');
			assert.equal(
				headers['x-signature'],
				createHmac('sha256', hashSecret(secret)).update(message).digest('hex'),
			);
			assert.equal(await authenticate(holdKey(secret), { ...request, headers }), anonId);
		});
		await fc.assert(property, SEEDED);
	});

	it('is refused once any one part differs', async () => {
		const parts = fc.constantFrom('anonId', 'secret', 'method', 'path', 'timestamp', 'body');
		const property = fc.asyncProperty(signing, signing, parts, async (signed, other, part) => {
			fc.pre(signed[part] !== other[part]);
			const sent = { ...signed, [part]: other[part] };
			const headers = {
				...signRequest(sent, sent),
				'x-signature': signRequest(signed, signed)['x-signature'],
			};
			await assert.rejects(authenticate(holdKey(sent.secret), { ...sent, headers }), {
				code: 'bad_signature',
			});
		});
		await fc.assert(property, SEEDED);
	});

	it('seals a hash so that only its key and its anonId open it', () => {
		const property = fc.property(bytes, bytes, fc.uuid(), (key, hash, anonId) => {
			const sealed = sealHash(key, anonId, hash);
			assert.deepEqual(openHash(key, anonId, sealed), hash);
			assert.throws(() => openHash(key, `${anonId}0`, sealed));
			assert.throws(() => openHash(hashSecret(key.toString('hex')), anonId, sealed));
		});
		fc.assert(property, SEEDED);
	});

	it('derives the documented author key', () => {
		const property = fc.property(fc.uuid(), (anonId) => {
			assert.equal(
				deriveAuthorKey(anonId),
				createHash('sha256').update(`author:${anonId}`).digest('hex').slice(0, 32),
			);
		});
		fc.assert(property, SEEDED);
	});
});
