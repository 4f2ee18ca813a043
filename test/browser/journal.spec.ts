import { makeEntry, makeYearsOfEntries, storedEntries } from '../support/records';

import { expect, test } from './support/fixtures';

test('search ignores case and accents, and each empty view has its own words', async ({
	openPhone,
}) => {
	const phone = await openPhone({
		path: '/journal',
		stored: storedEntries([makeEntry('Señor, guarda mi cœur'), makeEntry('For rain')]),
	});
	await phone.radio('Answered').click();
	await expect(phone.text('Nothing marked answered.')).toBeVisible();
	await phone.radio('All').click();

	await phone.button('Search your journal').click();
	await phone.field().fill('  COEUR senor ');
	await expect(phone.cards).toHaveText([/Señor/]);
	await phone.field().fill('(.*');
	await expect(phone.text('Nothing found.')).toBeVisible();
	await phone.button('Close search').click();
	await expect(phone.cards).toHaveCount(2);
});

test('the month strip jumps years back, and on again', async ({ openPhone }) => {
	const phone = await openPhone({
		path: '/journal',
		timezoneId: 'UTC',
		stored: storedEntries(makeYearsOfEntries(2000)),
	});

	await phone.button('Mar 2022').click();

	await expect(phone.page.getByRole('heading', { name: 'March 2022' })).toBeInViewport();
	await expect(phone.cards.first()).toContainText('31 March 2022');
	await expect(phone.button('Mar 2022')).toHaveAttribute('aria-pressed', 'true');
	await expect(phone.button('Mar 2022')).toBeInViewport({ ratio: 1 });
	await phone.button('Show later months').click();
	await expect(phone.cards.first()).toContainText('30 April 2022');
});

test('an edit survives a restart unsaved, and is discarded only after a question', async ({
	openPhone,
}) => {
	const phone = await openPhone({
		path: '/journal',
		stored: storedEntries([makeEntry('For rain')]),
	});
	await phone.choose('For rain', 'Edit');
	await phone.field().fill('For rain, and soon');

	await phone.page.goto('/journal');
	await phone.choose('For rain', 'Edit');
	await expect(phone.field()).toHaveValue('For rain, and soon');
	await phone.button('Save').click();
	await phone.choose('For rain, and soon', 'Edit');
	await phone.field().fill('For snow');
	await phone.button('Close').click();
	await phone.button('Discard').click();

	await phone.choose('For rain, and soon', 'Edit');
	await expect(phone.field()).toHaveValue('For rain, and soon');
});

test('a note stops at 500 characters, and reopening keeps it for next time', async ({
	openPhone,
}) => {
	const phone = await openPhone({
		path: '/journal',
		stored: storedEntries([makeEntry('For rain')]),
	});
	await phone.choose('For rain', 'Mark answered');
	await phone.field().fill('a'.repeat(501));
	await expect(phone.button('Save')).toBeDisabled();
	await phone.field().fill('It poured.');
	await phone.button('Save').click();

	await phone.choose('It poured.', 'Reopen');

	await expect(phone.card('For rain')).not.toContainText('Answered');
	await phone.choose('For rain', 'Mark answered');
	await expect(phone.field()).toHaveValue('It poured.');
});

test('a public entry shows live counts and how it stands, and cannot be edited', async ({
	openPhone,
	server,
	stranger,
}) => {
	const phone = await openPhone();
	await phone.write('For rain');
	await phone.button('Journal').click();
	const [{ id }] = await server.query('select id from prayers');
	for (let newer = 0; newer < 35; newer++) await stranger.post('A newer prayer');
	await phone.page.reload();
	await expect(phone.card('For rain')).toContainText('0 praying');

	await stranger.pray(id);
	await stranger.buy(id, 'candle');
	await stranger.buy(id, 'gift2');
	for (const name of ['1 praying', '1 candle', '1 gift'])
		await expect(phone.page.getByRole('img', { name })).toBeVisible();

	await server.query(`update prayers set status = 'underReview' where id = $1`, [id]);
	await expect(phone.card('For rain')).toContainText('while someone takes a look');
	await server.query('select moderation.remove($1)', [id]);
	await phone.page.reload();
	await expect(phone.card('For rain')).toContainText('no longer on the wall');
	await phone.choose('For rain');
	await expect(phone.button('Mark answered')).toBeVisible();
	await expect(phone.button('Edit')).toHaveCount(0);
});

test('a public entry is kept while offline, and deleting it online clears the wall', async ({
	openPhone,
}) => {
	const [phone, reader] = [await openPhone(), await openPhone()];
	await phone.write('For rain');
	await phone.button('Journal').click();
	const confirm = phone.page.getByRole('alertdialog').getByRole('button', { name: 'Delete' });
	phone.expectFailedRequests();

	await phone.context.setOffline(true);
	await phone.choose('For rain', 'Delete');
	await confirm.click();
	await expect(phone.text('The wall can’t be reached')).toBeVisible();
	await expect(reader.cards).toHaveCount(1);

	await phone.context.setOffline(false);
	await phone.choose('For rain', 'Delete');
	await confirm.click();
	await expect(phone.text('Your journal is empty.')).toBeVisible();
	await expect(reader.cards).toHaveCount(0);
});

test('one damaged entry is left as it is, and the others open', async ({ openPhone }) => {
	const damaged = { 'vela.1.entry.torn': '{"id":"torn","text":"Half a pra' };
	const phone = await openPhone({
		stored: { ...storedEntries([makeEntry('For rain')]), ...damaged },
	});

	await phone.write('For snow', 'private');

	await expect(phone.cards).toHaveText([/For snow/, /For rain/]);
	await expect(phone.text('One entry can’t be opened.')).toBeVisible();
	expect(await phone.storage()).toMatchObject(damaged);
});

test('writing from the empty journal starts Private, even with a public draft waiting', async ({
	openPhone,
}) => {
	const phone = await openPhone({ path: '/compose' });
	await phone.field().fill('For everyone');

	await phone.page.goto('/journal');
	await phone.button('Write a prayer').click();

	await expect(phone.radio('Private')).toBeChecked();
	await expect(phone.field()).toHaveValue('');
	await expect(phone.text('You have another draft.')).toBeVisible();
});
