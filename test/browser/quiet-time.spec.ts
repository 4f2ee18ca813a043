import { createUser } from '../support/client';
import { storedSettings } from '../support/records';

import { expect, test } from './support/fixtures';

test('Quiet time offers the least prayed-for first, lasts as long as the goal, and can go on', async ({
	openPhone,
	server,
	stranger,
}) => {
	const user = await createUser(server.url);
	await user.post('My own');
	await stranger.post('Nobody has come');
	await (await createUser(server.url)).pray((await stranger.post('One has come')).id);
	await stranger.post('Hidden by me');
	const phone = await openPhone({ user, stored: storedSettings({ goal: 1 }) });
	await phone.choose('Hidden by me', 'Hide');

	await phone.button('Quiet time').click();
	await expect(phone.cards).toHaveText([/You are the first to prayNobody has come/]);
	await phone.button('Pray').click();
	await expect(phone.text('You held one person in prayer.')).toBeVisible();

	await phone.button('Keep praying').click();
	await expect(phone.cards).toHaveText([/One has come/]);
	await phone.button('Skip').click();
	await phone.button('Back to the wall').click();
	await expect(phone.text('1/1 prayed today')).toBeVisible();
	await expect(phone.cards).toHaveText([/One has come/, /Nobody has come.*Prayed/, /My own/]);
});

test('More works in Quiet time as on the wall', async ({ openPhone, stranger }) => {
	await stranger.post('For rain');
	await stranger.post('For snow');
	const phone = await openPhone({ path: '/quiet-time' });

	await phone.button('More').click();
	await phone.button('Block').click();

	await expect(phone.text('No one else is waiting right now.')).toBeVisible();
});
