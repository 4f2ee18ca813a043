import { expect, test } from './support/fixtures';

for (const actions of [['Hide'], ['Block'], ['Report', 'Spam']]) {
	test(`the toast after ${actions[0]} undoes it`, async ({ openPhone, server, stranger }) => {
		await stranger.post('For rain');
		const phone = await openPhone();

		await phone.choose('For rain', ...actions);
		await expect(phone.text('Nothing to show for now.')).toBeVisible();
		await phone.button('Undo').click();

		await expect(phone.card('For rain')).toBeVisible();
		expect(await server.query('select report_count from prayers')).toEqual([
			{ report_count: 0 },
		]);
	});
}

test('a report or an undo that cannot be sent says so, and changes nothing', async ({
	openPhone,
	stranger,
}) => {
	await stranger.post('For rain');
	await stranger.post('For snow');
	const phone = await openPhone();
	await phone.choose('For snow', 'Report', 'Something else');
	await expect(phone.cards).toHaveCount(1);
	phone.expectFailedRequests();
	await phone.context.setOffline(true);

	await phone.choose('For rain', 'Report', 'Spam');
	await expect(phone.text('Your report wasn’t sent.')).toBeVisible();
	await expect(phone.cards).toHaveCount(1);

	await phone.button('Settings').click();
	await phone.row('My reports').click();
	await phone.button('Undo').click();
	await expect(phone.text('Your report still stands.')).toBeVisible();
	await expect(phone.cards).toHaveText([/For snow.*Something else/]);
});

test('worry about a person shows help and files no report', async ({
	openPhone,
	server,
	stranger,
}) => {
	await stranger.post('I cannot go on');
	const phone = await openPhone({ locale: 'en-AU' });

	await phone.choose('I cannot go on', 'Report', 'I’m worried about this person');

	await expect(phone.button('Call 13 11 14')).toBeVisible();
	await phone.button('Close').click();
	await expect(phone.cards).toHaveCount(1);
	expect(await server.query('select 1 from reports')).toEqual([]);
});

test('Delete everything, asked for offline, survives a restart and finishes once online', async ({
	openPhone,
	server,
}) => {
	const [phone, reader] = [await openPhone(), await openPhone()];
	await phone.write('For rain');
	await phone.button('Settings').click();
	await expect(phone.row('Contact')).toContainText('@');
	phone.expectFailedRequests();
	await phone.page.route(`${server.url}/**`, (route) => route.abort());

	await phone.button('Delete everything').click();
	await expect(phone.text('Cancel that in your app store.')).toBeVisible();
	await phone.field().fill('DELETE');
	await phone.page
		.getByRole('alertdialog')
		.getByRole('button', { name: 'Delete everything' })
		.click();
	const promise = phone.text('Deletion will finish once you are online.');
	await expect(promise).toBeVisible();
	await phone.page.reload();
	await expect(promise).toBeVisible();
	await expect(reader.cards).toHaveCount(1);

	await phone.page.unrouteAll();
	await expect(reader.cards).toHaveCount(0);
	await expect(promise).toHaveCount(0);
});
