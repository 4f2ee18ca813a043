import { readFile } from 'node:fs/promises';

import { parse } from 'papaparse';

import { makeEntry, STORED_PLUS, storedDays, storedEntries } from '../support/records';

import { expect, test } from './support/fixtures';

test('a locked backdrop is applied after buying, and falls back when the tier expires', async ({
	openPhone,
}) => {
	const phone = await openPhone({
		path: '/settings',
		stored: storedEntries([makeEntry('For rain')]),
	});

	await phone.radio('Ember, with Vela Plus').click();
	await phone.radio('Monthly').click();
	await phone.button('Subscribe').click();
	await expect(phone.radio('Ember')).toBeChecked();
	await expect(phone.text(/^Paid until \d+ \w+ \d{4}\./)).toBeVisible();

	await phone.setInFront(false);
	await phone.store({ 'dev.billing.entitlement': '{"expiresAt":"2020-01-01T00:00:00.000Z"}' });
	await phone.setInFront(true);
	await expect(phone.radio('Aurora')).toBeChecked();
	await phone.page.goto('/journal');
	await expect(phone.card('For rain')).toBeVisible();
});

test('Restore opens Insights, whose chart a screen reader can read', async ({ openPhone }) => {
	const wednesday = new Date(2027, 4, 12, 12);
	const answered = makeEntry('For rain', { answered: true, answeredAt: wednesday.toISOString() });
	const phone = await openPhone({
		path: null,
		stored: { ...storedDays([2, 0, 3, 0, 0, 1], wednesday), ...storedEntries([answered]) },
	});
	await phone.page.clock.setSystemTime(wednesday);
	await phone.page.goto('/rhythm');
	await phone.row('Your last twelve weeks').click();
	await phone.button('Restore').click();
	await expect(phone.text('no active subscription')).toBeVisible();

	await phone.store(STORED_PLUS);
	await phone.button('Restore').click();

	const bars = phone.page.getByLabel(/^Week of/);
	await expect(bars).toHaveCount(12);
	await expect(bars.nth(10)).toHaveAccessibleName('Week of 2 May: 1 prayer');
	await expect(bars.nth(11)).toHaveAccessibleName('Week of 9 May: 5 prayers');
	await expect(phone.page.getByLabel('Days prayed, 3 in 12 weeks')).toBeVisible();
	await expect(phone.page.getByLabel('Prayers answered, 1 in 12 weeks')).toBeVisible();
});

test('the CSV has one inert cell for each prayer, in the reader’s language', async ({
	openPhone,
}) => {
	const texts = ['a, "b"; c\nd', '=1+1', '-dad', 'Señor, cœur 🙏'];
	const entries = texts.map((text, index) =>
		makeEntry(text, { createdAt: `2026-03-0${9 - index}T12:00:00.000Z` }),
	);
	const phone = await openPhone({
		language: 'fr',
		locale: 'fr-FR',
		path: '/journal',
		stored: { ...storedEntries(entries), ...STORED_PLUS },
	});

	await phone.button('Exporter').click();
	await phone.radio('CSV').click();
	const [download] = await Promise.all([
		phone.page.waitForEvent('download'),
		phone.button('Exporter le journal').click(),
	]);

	const { data } = parse(await readFile(await download.path(), 'utf8'), {
		header: true,
		delimiter: ';',
	});
	expect(data.map((row) => row['Prière'])).toEqual([
		'a, "b"; c\nd',
		"'=1+1",
		"'-dad",
		'Señor, cœur 🙏',
	]);
});

test('a candle and a gift rise live on the author’s phone', async ({ openPhone }) => {
	const [author, giver] = [await openPhone(), await openPhone()];
	await author.write('For rain');

	await giver.choose('For rain', 'Light candle', 'Light candle · $0.99');
	await expect(author.page.getByRole('img', { name: '1 candle' })).toBeVisible();
	await giver.choose('For rain', 'Gift');
	await giver.radio('Star').click();
	await giver.button('Leave gift · $9.99').click();

	for (const phone of [author, giver])
		await expect(phone.page.getByRole('img', { name: '1 gift' })).toBeVisible();
});

test('a purchase that fails or is cancelled counts nothing, and a pending one arrives later', async ({
	openPhone,
	server,
	stranger,
}) => {
	await stranger.post('For rain');
	const phone = await openPhone();
	await phone.choose('For rain', 'Light candle');

	for (const [outcome, role, words] of [
		['failed', 'alert', 'didn’t go through'],
		['cancelled', 'alert', 'was cancelled'],
		['pending', 'status', 'waiting for approval'],
	] as const) {
		await phone.store({ 'dev.billing.outcome': outcome });
		await phone.button('Light candle · $0.99').click();
		await expect(phone.page.getByRole(role)).toContainText(words);
	}
	expect(await server.query('select candle_count from prayers')).toEqual([{ candle_count: 0 }]);

	await phone.store({ 'dev.billing.outcome': 'bought' });
	await phone.page.reload();
	await expect(phone.page.getByRole('img', { name: '1 candle' })).toBeVisible();
});

test('paying for a prayer that is being deleted makes the next candle free', async ({
	openPhone,
	stranger,
}) => {
	await stranger.post('For snow');
	const { id } = await stranger.post('For rain');
	const phone = await openPhone();
	phone.expectProblem(/status of 404/);
	await phone.choose('For rain', 'Light candle');
	await stranger.call('DELETE', `/prayers/${id}`);

	await phone.button('Light candle · $0.99').click();
	await expect(phone.text('the next of its kind costs nothing')).toBeVisible();

	await phone.store({ 'dev.billing.outcome': 'failed' });
	await phone.choose('For snow', 'Light candle', 'Light candle · Already paid');
	await expect(phone.page.getByRole('img', { name: '1 candle' })).toBeVisible();
});
