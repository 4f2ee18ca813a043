import assert from 'node:assert/strict';
import { test } from 'node:test';

import { es } from '@/i18n/es';
import { measureStreaks } from '@/utils/days';

import { eventually } from '../support/client-events';

import { setClock } from './support/clock';
import { settle, shareServer } from './support/phone';

const world = shareServer();
const pray = async (phone) => phone.stores.praying.pray(await world.post()).then(settle);
const todayOn = (phone) => phone.stores.surroundings.getState().today;
const streaksOn = (phone) => measureStreaks(phone.stores.rhythm.all(), todayOn(phone));
const progressOn = (phone) => phone.stores.rhythm.get(todayOn(phone).date)?.prayedForCount ?? 0;
const remindersOn = (phone) =>
	[...phone.notifications.pending.values()].sort((a, b) => a.at - b.at);
const timesOn = (phone) => [
	...new Set(remindersOn(phone).map(({ at }) => new Date(at).toTimeString().slice(0, 5))),
];

function assertNextReminder(phone, localTime: string) {
	assert.equal(remindersOn(phone)[0].at, new Date(localTime).getTime());
	assert.equal(remindersOn(phone).length, 30);
}

async function openWithReminders(t) {
	const moveClock = setClock(t, '2027-11-06T07:00');
	const phone = await world.openPhone(t);
	await phone.stores.notifying.turnReminder(true);
	return { phone, moveClock };
}

test('praying on three days over New York’s clock change is a streak of three', async (t) => {
	const moveClock = setClock(t, '2027-11-06T00:05');
	const phone = await world.openPhone(t);
	for (const time of ['2027-11-06T00:10', '2027-11-07T23:50', '2027-11-08T00:10']) {
		moveClock(time);
		await pray(phone);
	}
	await phone.launch();
	assert.deepEqual(streaksOn(phone), { current: 3, best: 3 });
});

test('Tuesday in Tokyo and then Monday in Honolulu leaves the streak standing', async (t) => {
	const moveClock = setClock(t, '2027-03-01T20:00', 'Asia/Tokyo');
	const phone = await world.openPhone(t);
	await pray(phone);
	moveClock('2027-03-02T08:00');
	await pray(phone);
	moveClock('2027-03-01T21:00', 'Pacific/Honolulu');
	await phone.leaveAndReturn();
	assert.deepEqual([todayOn(phone).date, streaksOn(phone).current], ['2027-03-01', 2]);
	await pray(phone);
	moveClock('2027-03-03T09:00');
	await phone.leaveAndReturn();
	await pray(phone);
	assert.equal(streaksOn(phone).current, 3);
});

test('the Tuesday lost between Los Angeles and Sydney is not a missed day', async (t) => {
	const moveClock = setClock(t, '2027-03-01T21:00', 'America/Los_Angeles');
	const phone = await world.openPhone(t);
	await pray(phone);
	moveClock('2027-03-03T08:00', 'Australia/Sydney');
	await phone.leaveAndReturn();
	assert.equal(streaksOn(phone).current, 1);
	await pray(phone);
	assert.equal(streaksOn(phone).current, 2);
});

test('23:59 and 00:01 are two days, and progress starts again by itself', async (t) => {
	const moveClock = setClock(t, '2027-05-10T23:59:59.950');
	const phone = await world.openPhone(t);
	await pray(phone);
	assert.equal(progressOn(phone), 1);
	moveClock('2027-05-11T00:01');
	await eventually(() => assert.equal(progressOn(phone), 0));
	assert.equal(streaksOn(phone).current, 1);
	await pray(phone);
	assert.deepEqual([progressOn(phone), streaksOn(phone).current], [1, 2]);
});

test('a private prayer keeps the streak; a missed day ends it without a word and keeps the best', async (t) => {
	const moveClock = setClock(t, '2027-05-10T09:00');
	const phone = await world.openPhone(t);
	await pray(phone);
	moveClock('2027-05-11T09:00');
	await phone.write('Mine', false);
	moveClock('2027-05-13T09:00');
	await phone.launch();
	assert.deepEqual(streaksOn(phone), { current: 0, best: 2 });
	assert.deepEqual(
		[phone.stores.news.take(), remindersOn(phone), phone.notifications.prompts],
		[[], [], 0],
	);
});

test('reminders cover thirty days at the same local time, over a clock change and a flight', async (t) => {
	const { phone, moveClock } = await openWithReminders(t);
	assertNextReminder(phone, '2027-11-06T08:00');
	assert.deepEqual(timesOn(phone), ['08:00']);
	moveClock('2027-11-09T08:01', 'Europe/Paris');
	await phone.leaveAndReturn();
	assertNextReminder(phone, '2027-11-10T08:00');
	assert.deepEqual(timesOn(phone), ['08:00']);
	await phone.stores.settings.change({ reminderTime: '21:30' }).then(settle);
	assert.deepEqual(timesOn(phone), ['21:30']);
	await phone.stores.notifying.turnReminder(false);
	assert.deepEqual(remindersOn(phone), []);
});

test('meeting the goal cancels today’s reminder, and raising the goal brings it back', async (t) => {
	const { phone } = await openWithReminders(t);
	await phone.stores.settings.change({ goal: 2 });
	await pray(phone);
	assertNextReminder(phone, '2027-11-06T08:00');
	await pray(phone);
	assertNextReminder(phone, '2027-11-07T08:00');
	await phone.stores.settings.change({ goal: 3 }).then(settle);
	assertNextReminder(phone, '2027-11-06T08:00');
});

test('a change of language changes the scheduled reminders', async (t) => {
	const { phone } = await openWithReminders(t);
	await phone.stores.identity.chooseLanguage('es').then(settle);
	const words = new Set(remindersOn(phone).flatMap(({ title, body }) => [title, body]));
	assert.deepEqual([...words], [es.reminder.notificationTitle, es.reminder.notificationBody]);
});

test('a refused permission is asked for once, and noticed when the phone’s settings grant it', async (t) => {
	const phone = await world.openPhone(t);
	phone.notifications.answer = 'denied';
	await phone.stores.notifying.turnReminder(true);
	await phone.stores.notifying.turnReminder(true);
	assert.equal(phone.stores.notifying.getState().permission, 'denied');
	assert.deepEqual([remindersOn(phone), phone.notifications.prompts], [[], 1]);
	phone.notifications.status = 'granted';
	await phone.leaveAndReturn();
	assert.equal(remindersOn(phone).length, 30);
});
