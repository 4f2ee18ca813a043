import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { measureStreaks, sumWeeks, toDateKey, toLocalDay } from '@/utils/days';

import { visitZone } from '../stores/support/clock';

const SEEDED = { seed: 1, numRuns: 200 };
const HOUR_MS = 3_600_000;
// Santiago and Havana change their clocks at midnight, and Lord Howe by half an hour.
const zones = fc.constantFrom(
	'America/New_York',
	'America/Santiago',
	'America/Havana',
	'America/Los_Angeles',
	'Europe/Paris',
	'Asia/Kolkata',
	'Asia/Tokyo',
	'Australia/Lord_Howe',
	'Pacific/Auckland',
	'Pacific/Honolulu',
);
const log = (date: string, prayedForCount = 1, posted = false) => ({
	date,
	prayedForCount,
	posted,
});

test('at home, in any zone and season, the streaks are the runs of active days', (t) => {
	visitZone(t, 'UTC');
	const habits = fc.array(fc.constantFrom('p', 'w', 'p', '-'), {
		minLength: 1,
		maxLength: 90,
		size: 'max',
	});
	const property = fc.property(zones, fc.nat(365), habits, (zone, start, habit) => {
		process.env.TZ = zone;
		const days = habit.map((act, index) => ({
			...toLocalDay(new Date(2027, 0, start + index, 12)),
			prayedForCount: Number(act === 'p'),
			posted: act === 'w',
		}));
		// Today is not over, so it is not yet a missed day.
		const runs = habit
			.join('')
			.replace(/-$/, '')
			.split('-')
			.map((run) => run.length);
		assert.deepEqual(measureStreaks([...days].reverse(), days.at(-1)), {
			current: runs.at(-1),
			best: Math.max(...runs),
		});
	});
	fc.assert(property, SEEDED);
});

test('someone who prays within every 24 hours keeps the streak over the date line, either way', (t) => {
	visitZone(t, 'UTC');
	const shores = fc.tuple(
		fc.constantFrom('America/Los_Angeles', 'America/Santiago', 'Pacific/Honolulu'),
		fc.constantFrom('Asia/Tokyo', 'Australia/Lord_Howe', 'Pacific/Auckland'),
	);
	const routes = fc.oneof(
		shores,
		shores.map(([east, west]) => [west, east]),
	);
	const property = fc.property(
		routes,
		fc.nat(365 * 24),
		fc.integer({ min: 1, max: 23 }),
		([home, away], start, flight) => {
			const days = new Map();
			function pray(zone: string, hour: number) {
				process.env.TZ = zone;
				const today = toLocalDay(new Date(Date.UTC(2027, 0, 1) + hour * HOUR_MS));
				days.set(today.date, { ...log(today.date), ...today });
				assert.equal(measureStreaks(days.values(), today).current, days.size);
			}
			for (const hour of [-46, -23, 0]) pray(home, start + hour);
			for (const hour of [0, 23, 46]) pray(away, start + flight + hour);
		},
	);
	fc.assert(property, SEEDED);
});

test('flying does not excuse two missed days, nor a clock change one', () => {
	const monday = [{ ...log('2027-03-13'), utcOffset: -300 }];
	assert.equal(measureStreaks(monday, { date: '2027-03-16', utcOffset: 660 }).current, 0);
	assert.equal(measureStreaks(monday, { date: '2027-03-15', utcOffset: -240 }).current, 0);
});

test('a day logged under a wrong clock does not hide the real streak', () => {
	const days = [log('2027-03-01'), log('2027-03-02'), log('2031-01-01')];
	assert.deepEqual(measureStreaks(days, { date: '2027-03-02' }), { current: 2, best: 2 });
});

test('twelve weeks sum the prayers, and start on the day that the locale says', () => {
	const logs = [
		log('2026-12-13', 9),
		log('2027-03-06', 2),
		log('2027-03-07', 3),
		log('2027-03-08', 0, true),
	];
	const weeks = (weekStartsOn) =>
		sumWeeks(new Map(logs.map((day) => [day.date, day])), '2027-03-08', weekStartsOn).map(
			({ start, prayedForCount, daysPrayed }) =>
				`${toDateKey(start)} ${prayedForCount} ${daysPrayed}`,
		);
	assert.deepEqual(weeks(0).slice(10), ['2027-02-28 2 1', '2027-03-07 3 2']);
	assert.deepEqual(weeks(1).slice(10), ['2027-03-01 5 2', '2027-03-08 0 1']);
	assert.equal(weeks(0)[0], '2026-12-20 0 0');
});
