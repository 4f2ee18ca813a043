import { storedDays } from '../support/records';

import { expect, test } from './support/fixtures';

const notifications = async (phone, kind) =>
	JSON.parse((await phone.storage())[`dev.notifications.${kind}`] ?? '[]');

test('with notifications denied, Rhythm says what to do and notices on return', async ({
	openPhone,
}) => {
	const phone = await openPhone({
		path: '/rhythm',
		stored: { 'dev.notifications.answer': 'denied' },
	});
	await phone.page.getByRole('switch').click();
	await phone.button('Open phone settings').click();
	expect(await phone.storage()).toMatchObject({ 'dev.notifications.settingsOpened': 'true' });
	expect(await notifications(phone, 'scheduled')).toEqual([]);

	await phone.setInFront(false);
	await phone.store({ 'dev.notifications.permission': 'granted' });
	await phone.setInFront(true);

	await expect(phone.button('Open phone settings')).toHaveCount(0);
	await expect.poll(() => notifications(phone, 'scheduled')).toHaveLength(30);
});

for (const [locale, shown] of [
	['en-US', '7:55 AM'],
	['en-GB', '07:55'],
]) {
	test(`the reminder’s time reads ${shown} on a phone set to ${locale}`, async ({
		openPhone,
	}) => {
		const phone = await openPhone({ path: '/rhythm', locale, timezoneId: 'UTC' });
		await phone.page.getByRole('switch').click();

		await phone.row('Time').click();
		await phone.button('One hour earlier').click();
		await phone.button('Five minutes earlier').click();

		await expect(phone.row('Time')).toHaveText(`Time${shown}`);
		const times = async () =>
			(await notifications(phone, 'scheduled')).map(({ at }) =>
				new Date(at).toISOString().slice(11, 16),
			);
		await expect.poll(times).toEqual(Array(30).fill('07:55'));
	});
}

test('progress starts again at midnight, and a missed day draws not a word', async ({
	openPhone,
}) => {
	const evening = new Date(2027, 4, 12, 23, 50);
	const phone = await openPhone({ path: null, stored: storedDays([2, 1, 1], evening) });
	await phone.page.clock.install({ time: evening });
	await phone.page.goto('/rhythm');
	const tile = (name) => phone.page.getByRole('group', { name });
	await expect(phone.text(/^2\/3$/)).toBeVisible();

	await phone.page.clock.fastForward('11:00');
	await expect(phone.text(/^0\/3$/)).toBeVisible();
	await expect(tile('Current streak, 3 days')).toBeVisible();
	const words = async () => (await phone.page.locator('#root').innerText()).replace(/\d/g, '');
	const before = await words();

	await phone.page.clock.fastForward(24 * 3_600_000);
	await expect(tile('Current streak, 0 days')).toBeVisible();
	await expect(tile('Best streak, 3 days')).toBeVisible();
	expect(await words()).toBe(before);
});

test('with notifications allowed, the notice comes as a notification in the author’s language', async ({
	openPhone,
	server,
	stranger,
}) => {
	const phone = await openPhone({ language: 'es' });
	await phone.write('Por la lluvia');
	await phone.button('Ajustes').click();
	expect(await server.query('select lang from push_tokens')).toEqual([]);
	await phone.row('Avisarme').click();
	await expect.poll(() => server.query('select lang from push_tokens')).toEqual([{ lang: 'es' }]);
	await phone.setInFront(false);

	await stranger.pray((await server.query('select id from prayers'))[0].id);

	await expect
		.poll(() => notifications(phone, 'shown'))
		.toMatchObject([{ body: 'Alguien oró por ti' }]);
});
