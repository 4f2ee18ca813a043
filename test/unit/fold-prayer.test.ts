import assert from 'node:assert/strict';
import { test } from 'node:test';

import { closeGaps, foldPrayer } from '@/utils/fold-prayer';

test('a prayer only a little over the fold shows whole', () => {
	for (const text of ['Amen', '🙏'.repeat(360), 'a\n'.repeat(7) + 'a'])
		assert.equal(foldPrayer(text), null);
});

test('a long prayer folds between words', () => {
	assert.equal(foldPrayer('mercy '.repeat(100)), `${'mercy '.repeat(45)}mercy…`);
});

test('one endless word folds, and never through a character', () => {
	for (const letter of ['a', '🙏'])
		assert.equal(foldPrayer(letter.repeat(1000)), `${letter.repeat(280)}…`);
});

test('200 line breaks of any kind take at most six lines', () => {
	assert.equal(closeGaps(`a${'\n '.repeat(200)}\nb`), 'a\n\nb');
	for (const mark of ['\n', '\u2028', '\u2029', '\v', '\f', '\u0085'])
		assert.equal(foldPrayer(`a${mark}`.repeat(200)), 'a\na\na\na\na\na…');
});
