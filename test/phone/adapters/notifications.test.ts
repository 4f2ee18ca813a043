import { expect, test } from '@jest/globals';
import { Linking, Platform } from 'react-native';

import { createPhoneNotifications } from '@/services/phone/notifications';

import { phoneTray } from '../../../dev/stand-ins/phone-tray';
import { forceStop } from '../setup/notification-modules';
import { system } from '../setup/system';

const AT = Date.parse('2099-03-01T08:00:00Z');
const FIRST = { id: '2099-03-01', at: AT, title: 'Vela', body: 'A quiet moment?' };
const SECOND = { ...FIRST, id: '2099-03-02', at: AT + 86_400_000 };
const NOTICE = { prayerId: 'a-prayer', notifiedAt: '2099-03-01T07:00:00.000Z' };

const phoneNotifications = createPhoneNotifications();

test('a phone that was never asked is askable, though Android calls it denied', async () => {
	expect(await phoneNotifications.permission()).toBe('askable');
});

test.each([
	['granted', 'granted'],
	['refused', 'denied'],
] as const)('a prompt that is %s leaves the permission %s', async (answer, permission) => {
	system.promptAnswer = answer;
	await phoneNotifications.nameChannel('Reminders');
	expect(await phoneNotifications.requestPermission()).toBe(permission);
	expect(await phoneNotifications.permission()).toBe(permission);
});

test('Android has one channel, which is renamed and carries the reminders', async () => {
	await phoneNotifications.nameChannel('Reminders');
	await phoneNotifications.nameChannel('Rappels');
	await phoneNotifications.schedule(FIRST);
	const { channelId } = system.scheduled.get(FIRST.id).trigger;
	const channels = [...system.channels].map(([id, { name }]) => [id, name]);
	expect(channels).toEqual(Platform.OS === 'android' ? [[channelId, 'Rappels']] : []);
});

test('a reminder is a dated one-off, and is read back whole', async () => {
	await phoneNotifications.schedule(FIRST);
	expect(system.scheduled.get(FIRST.id).trigger).toMatchObject({ type: 'date', timestamp: AT });
	expect(await phoneNotifications.scheduled()).toEqual([FIRST]);
});

test('the same id replaces a reminder, and cancelling takes only its own', async () => {
	const translated = { ...SECOND, body: 'Un moment de calme ?' };
	for (const reminder of [FIRST, SECOND, translated]) await phoneNotifications.schedule(reminder);
	await phoneNotifications.cancel(FIRST.id);
	expect(await phoneNotifications.scheduled()).toEqual([translated]);
});

test('reminders that are listed after a force stop will still ring', async () => {
	await phoneNotifications.schedule(FIRST);
	forceStop();
	expect(await createPhoneNotifications().scheduled()).toEqual([FIRST]);
	expect(system.scheduled.get(FIRST.id).isAlarmLost).toBeFalsy();
});

test('a dev notice shows at once, without sound, and can be found again', async () => {
	await phoneTray.show(NOTICE, 'Someone prayed for you');
	const [{ content }] = system.presented.values();
	expect(content).toMatchObject({ body: 'Someone prayed for you', sound: false });
	system.presented.set(FIRST.id, { content: { data: { at: AT } }, trigger: null });
	expect(await phoneTray.shown()).toEqual([NOTICE]);
});

test('clearing takes what is scheduled and what is on show', async () => {
	await phoneNotifications.schedule(FIRST);
	await phoneTray.show(NOTICE, 'Someone prayed for you');
	await phoneNotifications.clear();
	expect([system.scheduled.size, system.presented.size]).toEqual([0, 0]);
});

test("the system's settings open", async () => {
	await phoneNotifications.openSystemSettings();
	expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
