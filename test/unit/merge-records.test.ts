import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { mergeDays, mergeEntries } from '@/utils/merge-records';

import { makeEntry } from '../support/records';

const SEEDED = { seed: 1, numRuns: 300 };
const texts = fc.constantFrom('one', 'two', 'three');
const journals = fc.uniqueArray(
	fc
		.tuple(fc.constantFrom('a', 'b', 'c'), texts, fc.option(texts), fc.boolean(), fc.boolean())
		.map(([id, text, answerNote, answered, isPublic]) =>
			makeEntry(text, {
				id,
				answerNote,
				answered,
				answeredAt: answered ? '2027-01-01T00:00:00.000Z' : null,
				isPublic,
				sharedPrayerId: isPublic ? `shared-${id}` : null,
			}),
		),
	{ selector: ({ id }) => id },
);

function merge(here, arriving, damagedIds: string[] = []) {
	const byId = new Map(here.map((entry) => [entry.id, entry]));
	for (const entry of mergeEntries({ byId, damagedIds }, arriving)) byId.set(entry.id, entry);
	return [...byId.values()];
}

function assertMergesWell(here, arriving) {
	const merged = merge(here, arriving);
	assert.deepEqual(merge(merged, arriving), merged);
	for (const { text, answerNote, answered, sharedPrayerId } of [...here, ...arriving]) {
		const isKept = (entry) =>
			entry.text === text &&
			(answerNote ?? entry.answerNote) === entry.answerNote &&
			(entry.answered || !answered);
		assert.ok(merged.some(isKept), `Lost "${text}" with the note "${answerNote}"`);
		if (sharedPrayerId)
			assert.equal(
				merged.filter((entry) => entry.sharedPrayerId === sharedPrayerId).length,
				1,
			);
	}
}

test('a merge loses no words, answer or public prayer, and twice is the same as once', () => {
	fc.assert(fc.property(journals, journals, assertMergesWell), SEEDED);
});

test('the same holds for a journal that moves there and back, edited on the way', () => {
	const property = fc.property(
		journals,
		journals,
		fc.array(fc.option(texts), { minLength: 6 }),
		(first, second, edits) => {
			const edited = merge(second, first).map((entry, index) =>
				entry.isPublic ? entry : { ...entry, text: edits[index] ?? entry.text },
			);
			assertMergesWell(first, edited);
			assertMergesWell(second, edited);
		},
	);
	fc.assert(property, SEEDED);
});

test('an entry whose place holds a damaged record is stored beside it, once', () => {
	const arriving = [makeEntry('Whole', { id: 'a' })];
	const merged = merge([], arriving, ['a']);
	assert.deepEqual(
		merged.map(({ id, text }) => [id === 'a', text]),
		[[false, 'Whole']],
	);
	assert.deepEqual(merge(merged, arriving, ['a']), merged);
});

test('a day on both phones keeps the larger count and either post', () => {
	const date = '2027-03-01';
	const here = new Map([[date, { date, prayedForCount: 1, posted: true }]]);
	assert.deepEqual(mergeDays(here, [{ date, prayedForCount: 4, posted: false }]), [
		{ date, prayedForCount: 4, posted: true },
	]);
});
