import assert from 'node:assert/strict';
import { test } from 'node:test';

import { translator } from '@/i18n';
import { formatAge, formatDate } from '@/i18n/dates';
import { en } from '@/i18n/en';
import { es } from '@/i18n/es';
import { explainFailure } from '@/i18n/failures';
import { fr } from '@/i18n/fr';
import { Failure } from '@/utils/failure';
import { LANGUAGES } from '@common/languages';

function flatten(messages: object, prefix = ''): [string, string][] {
	return Object.entries(messages).flatMap(([key, value]) =>
		typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
	);
}

const placeholdersOf = (messages) =>
	new Map(flatten(messages).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort()]));
const matching = (messages, pattern: RegExp) =>
	flatten(messages).filter(([, text]) => pattern.test(text));
const inEach = (say) => LANGUAGES.map(say).join(' | ');

test('every language has the same keys and placeholders', () => {
	assert.deepEqual(placeholdersOf(es), placeholdersOf(en));
	assert.deepEqual(placeholdersOf(fr), placeholdersOf(en));
});

test('no message is blank, loosely spaced or typed with straight quotes', () => {
	assert.deepEqual(matching({ en, es, fr }, /^$|^\s|\s$| {2}|['"]|\.{3}/), []);
});

test('French binds its punctuation with no-break spaces', () => {
	assert.deepEqual(matching(fr, /[^\u00a0\u202f][?!;:»%]|«[^\u00a0\u202f]/), []);
});

test('Spanish opens its questions', () => {
	assert.deepEqual(matching(es, /^[^¿]*\?/), []);
});

test('plurals and numbers follow each language', () => {
	const candles = (count) =>
		inEach((language) => translator(language)('prayer.candles', { count })).replace(/\s/g, ' ');
	assert.equal(candles(0), '0 candles | 0 velas | 0 bougie');
	assert.equal(candles(1), '1 candle | 1 vela | 1 bougie');
	assert.equal(candles(2), '2 candles | 2 velas | 2 bougies');
	assert.equal(candles(1_000_000), '1,000,000 candles | 1.000.000 velas | 1 000 000 bougies');
});

test('every counted message takes the right form for 0, 1, 2 and a million', () => {
	for (const [language, messages] of Object.entries({ en, es, fr })) {
		const texts = new Map(flatten(messages));
		for (const [key, plural] of [...texts].filter(([key]) => texts.has(`${key}_one`))) {
			for (const count of [0, 1, 2, 1_000_000]) {
				const form =
					count === 1 || (count === 0 && language === 'fr')
						? texts.get(`${key}_one`)
						: plural;
				const expected = form.replace('{{count, number}}', count.toLocaleString(language));
				assert.equal(translator(language)(key, { count }), expected);
			}
		}
	}
});

test('dates and ages are written as each language writes them', () => {
	const [first, second] = [new Date(2027, 4, 1, 20, 5), new Date(2027, 4, 2)];
	const dates = (moment, style) => inEach((language) => formatDate(moment, style, language));
	assert.equal(dates(first, 'full'), '1 May 2027 | 1 de mayo de 2027 | 1er mai 2027');
	assert.equal(dates(second, 'day'), '2 May | 2 de mayo | 2 mai');
	assert.equal(dates(first, 'month'), 'May 2027 | mayo de 2027 | mai 2027');
	assert.deepEqual(
		[formatDate(first, 'time12', 'en'), formatDate(first, 'time24', 'en')],
		['8:05 PM', '20:05'],
	);
	assert.equal(
		inEach((language) => formatAge(first.toISOString(), second.getTime(), language)),
		'3 hours ago | hace 3 horas | il y a 3 heures',
	);
});

test('a failure becomes its own words, and any other error never shows its message', () => {
	const t = translator('en');
	assert.equal(explainFailure(t, new Failure('please_rephrase')), 'Please rephrase');
	for (const error of [new Failure('internal'), new Error('ENOSPC'), null])
		assert.equal(explainFailure(t, error), en.errors.unexpected);
});
