import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parse } from 'papaparse';

import { exportJournal } from '@/services/journal-export';

import { setClock } from '../stores/support/clock';
import { makeEntry } from '../support/records';

const ANSWERED = makeEntry('Pour ma mère', {
	isPublic: true,
	createdAt: '2027-04-30T22:30:00.000Z',
	answered: true,
	answeredAt: '2027-05-02T10:00:00.000Z',
	answerNote: 'Guérie',
});

function exported(entries, format, tag = 'en-US') {
	const [language, region] = tag.split('-');
	return exportJournal(entries, format, {
		language,
		locale: { languageCodes: [language], region, uses24HourClock: true, weekStartsOn: 1 },
	});
}

for (const [text, cell = text] of [
	['Mum, Dad; and me'],
	['She said "yes"'],
	['One\nTwo\n\nThree'],
	['Señor, cœur 🙏'],
	['=1+1', "'=1+1"],
	['=1+1\nand more', "'=1+1\nand more"],
	['-dad', "'-dad"],
	['+33', "'+33"],
	['@home', "'@home"],
]) {
	test(`${JSON.stringify(text)} is one inert cell`, () => {
		for (const [tag, delimiter] of [
			['en-US', ','],
			['es-MX', ','],
			['fr-FR', ';'],
		]) {
			const { contents } = exported([{ ...ANSWERED, text, answerNote: text }], 'csv', tag);
			const [, ...rows] = parse(contents, { delimiter }).data;
			assert.deepEqual(
				rows.map((row) => [row.length, row[2], row[5]]),
				[[6, cell, cell]],
			);
		}
	});
}

test('both formats hold dates, visibility, answers and notes, in the reader’s language and zone', (t) => {
	setClock(t, '2027-06-01T09:00', 'Europe/Paris');
	const [csv, text] = ['csv', 'txt'].map((format) => exported([ANSWERED], format, 'fr-FR'));
	assert.match(csv.name, /-2027-06-01\.csv$/);
	assert.match(csv.contents, /^\uFEFF"Date";"Visibilité";/);
	assert.match(
		csv.contents,
		/\r\n"2027-05-01 00:30";"Publique";"Pour ma mère";"Exaucée";"2027-05-02 12:00";"Guérie"$/,
	);
	assert.match(
		text.contents,
		/\n1er mai 2027 · Publique\nPour ma mère\n\nExaucée le 2 mai 2027\n— Guérie\n$/,
	);
});

test('a reopened entry’s note, which the journal no longer shows, is not exported', () => {
	const reopened = { ...ANSWERED, answered: false, answeredAt: null };
	for (const format of ['csv', 'txt'])
		assert.doesNotMatch(exported([reopened], format).contents, /Guérie/);
});
