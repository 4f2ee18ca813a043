import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import { decodeCursor, encodeCursor } from '../../server/db/cursor';

const SEEDED = { seed: 12, numRuns: 500 };
const ID = '0b9f3c1e-6a57-4c0e-9d2b-5f6f4f1f8a10';
const position = fc.record({
	createdAt: fc
		.date({ min: new Date(0), max: new Date('2280-01-01'), noInvalidDate: true })
		.map((date) => date.toISOString()),
	id: fc.uuid(),
});

describe('the wall cursor', () => {
	it('keeps a position to the millisecond, and needs no escaping in an address', () => {
		fc.assert(
			fc.property(position, (original) => {
				assert.deepEqual(decodeCursor(encodeURIComponent(encodeCursor(original))), {
					...original,
				});
			}),
			SEEDED,
		);
	});

	it('turns a damaged cursor into null or a position that PostgreSQL can read', () => {
		fc.assert(
			fc.property(
				position,
				fc.nat(50),
				fc.string({ maxLength: 2 }),
				(original, at, noise) => {
					const cursor = encodeCursor(original);
					const decoded = decodeCursor(
						cursor.slice(0, at) + noise + cursor.slice(at + 1),
					);
					return (
						decoded === null ||
						/^\d{4}-\S+Z [\da-f-]{36}$/.test(`${decoded.createdAt} ${decoded.id}`)
					);
				},
			),
			SEEDED,
		);
	});

	it('refuses what is not a cursor', () => {
		for (const cursor of [
			'',
			'_',
			'null',
			ID,
			`-1_${ID}`,
			`1e9_${ID}`,
			`${'9'.repeat(17)}_${ID}`,
			`1_${ID}\n`,
			'1_2',
		]) {
			assert.equal(decodeCursor(cursor), null);
		}
	});
});
