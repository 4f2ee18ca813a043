import assert from 'node:assert/strict';
import { test } from 'node:test';

import { groupByMonth, searchJournal } from '@/utils/journal-view';

import { visitZone } from '../stores/support/clock';
import { makeEntry } from '../support/records';

const ENTRIES = [
	makeEntry('Señor, cuida a mi MAMÁ', { id: 'spanish' }),
	makeEntry('Pour l’âme de ma sœur', { id: 'french', answered: true, answerNote: 'Guérie' }),
	makeEntry('Dad (again)\nand work', { id: 'reopened', answerNote: 'Hired' }),
];

for (const [filter, query, ...found] of [
	['all', '  ', 'spanish', 'french', 'reopened'],
	['open', '', 'spanish', 'reopened'],
	['answered', '', 'french'],
	['all', ' mama  SENOR ', 'spanish'],
	['all', 'sen\u0303or', 'spanish'],
	['all', "l'ame soeur", 'french'],
	['all', 'guerie', 'french'],
	['open', 'guerie'],
	['all', '(again) and', 'reopened'],
	['all', 'hired'],
	['all', '.*'],
] as const) {
	test(`searching ${filter} for "${query}" finds ${found.join(', ') || 'nothing'}`, () => {
		assert.deepEqual(
			searchJournal(ENTRIES, filter, query).map(({ id }) => id),
			found,
		);
	});
}

test('months are local, and the same month of another year is another group', (t) => {
	visitZone(t, 'America/New_York');
	const instants = [
		'2027-03-09T12:00',
		'2027-03-01T05:00',
		'2027-03-01T04:59',
		'2026-02-10T12:00',
	];
	const rows = groupByMonth(
		instants.map((instant) => makeEntry('', { createdAt: `${instant}:00.000Z` })),
	);
	assert.deepEqual(
		rows.map(({ month, isFirstOfMonth }) => `${month.slice(0, 7)} ${isFirstOfMonth}`),
		['2027-03 true', '2027-03 false', '2027-02 true', '2026-02 true'],
	);
});
