import { createUser } from '../support/client';

import { expect, test } from './support/fixtures';
import { settle } from './support/inspect';

async function postMany(user, count, word = 'Prayer') {
	for (let number = 1; number <= count; number++) await user.post(`${word} number ${number}.`);
}

test('the picker suggests the phone’s language, and Settings switches it at once', async ({
	openPhone,
	stranger,
}) => {
	await stranger.post('For rain');
	const phone = await openPhone({ language: null, locale: 'fr-CA' });
	await expect(phone.text('Sans compte, sans nom.')).toBeVisible();
	await phone.button('Français').click();
	await expect(
		phone.card('For rain').getByRole('img', { name: '0 bougie', exact: true }),
	).toBeVisible();

	await phone.button('Réglages').click();
	await phone.row('Langue').click();
	await phone.radio('Español').click();

	await expect(phone.row('Idioma')).toContainText('Español');
	await expect(phone.page.locator('html')).toHaveAttribute('lang', 'es');
	await phone.button('Atrás').click();
	await expect(phone.card('For rain')).toContainText('Ahora mismo');
});

test('the author sees the count rise, and is told once that someone prayed', async ({
	openPhone,
}) => {
	const [author, reader] = [await openPhone(), await openPhone()];
	await author.write('For rain');

	await reader.button('Pray').click();

	await expect(author.text('Someone prayed for you')).toBeVisible();
	await expect(author.card('For rain')).toContainText('1 praying');
	await Promise.all([author.page.waitForResponse('**/me/prayers'), author.page.reload()]);
	await settle(author.page);
	expect(await author.text('Someone prayed for you').count()).toBe(0);
});

test('a long press on one’s own prayer deletes it from every wall and the journal', async ({
	openPhone,
}) => {
	const [author, reader] = [await openPhone(), await openPhone()];
	await author.write('For rain');
	await expect(reader.cards).toHaveCount(1);

	await author.text('For rain').click({ delay: 1200 });
	await author.button('Delete').click();
	await author.page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

	await expect(reader.cards).toHaveCount(0);
	await author.button('Journal').click();
	await expect(author.text('Your journal is empty.')).toBeVisible();
});

test('the wall pages to its end, and nothing moves under a reader further down', async ({
	openPhone,
	stranger,
}) => {
	await postMany(stranger, 65);
	const phone = await openPhone();
	await phone.cards.first().hover();
	await expect(async () => {
		await phone.page.mouse.wheel(0, 2000);
		await expect(phone.card('number 1.')).toBeInViewport({ ratio: 1, timeout: 200 });
	}).toPass({ intervals: [50] });
	await settle(phone.page);
	const place = await phone.card('number 1.').boundingBox();

	await stranger.post('Just arrived');
	await expect(phone.button('New prayers')).toBeVisible();
	expect(await phone.card('number 1.').boundingBox()).toEqual(place);
	await phone.button('Rhythm').click();
	await phone.button('Back').click();
	await settle(phone.page);
	await expect(phone.card('number 1.')).toBeInViewport();

	await phone.button('New prayers').click();
	await expect(phone.card('Just arrived')).toBeInViewport();
});

test('pages that a block has emptied are skipped', async ({ openPhone, server, stranger }) => {
	await stranger.post('Beneath it all');
	await postMany(await createUser(server.url), 95, 'Advert');
	const phone = await openPhone();

	await phone.choose('number 95.', 'Block');

	await expect(phone.cards).toHaveText([/Beneath it all/]);
});

test('200 line breaks, a 1,000-letter word and markup all stay inside their cards', async ({
	openPhone,
	stranger,
}) => {
	await stranger.post('<img src=x> <b>{{count}}</b>');
	await stranger.post('W'.repeat(1000));
	await stranger.post(`${'la\n'.repeat(200)}Amen`);
	const phone = await openPhone();

	await expect(phone.cards).toHaveCount(3);
	await expect(phone.cards.last()).toContainText('<img src=x> <b>{{count}}</b>');
	for (const card of await phone.cards.all()) {
		const { width, height } = await card.boundingBox();
		expect(width).toBe(358);
		expect(height).toBeLessThan(700);
	}
	await expect(phone.cards.first()).not.toContainText('Amen');
	await phone.button('Read more').first().click();
	await expect(phone.cards.first()).toContainText('Amen');
});

test('relative times keep up', async ({ openPhone, stranger }) => {
	await stranger.post('For rain');
	const phone = await openPhone({ path: null });
	await phone.page.clock.install();
	await phone.page.goto('/');
	await expect(phone.card('For rain')).toContainText('Just now');

	await phone.page.clock.fastForward('02:05:00');

	await expect(phone.card('For rain')).toContainText('2 hours ago');
});

test('a slow Pray shows as pending, and a failed one is undone', async ({
	openPhone,
	stranger,
}) => {
	await stranger.post('For rain');
	const phone = await openPhone();
	phone.expectFailedRequests();
	let fail;
	const failing = new Promise((resolve) => (fail = resolve));
	await phone.page.route('**/pray', (route) => failing.then(() => route.abort()));

	await phone.button('Pray').click();
	await expect(phone.card('For rain')).toContainText('1 praying');
	await expect(phone.button('Prayed')).toHaveAttribute('aria-busy', 'true');
	fail();

	await expect(phone.text('The wall can’t be reached')).toBeVisible();
	await expect(phone.card('For rain')).toContainText('0 praying');
	await expect(phone.button('Pray')).toBeEnabled();
});

test('a first open with no connection shows the banner, not an empty wall', async ({
	openPhone,
	server,
}) => {
	const phone = await openPhone({ language: null, path: null });
	phone.expectFailedRequests();
	await phone.page.route(`${server.url}/**`, (route) => route.abort());
	await phone.page.goto('/');

	await phone.button('English').click();

	await expect(phone.text('You’re offline.')).toBeVisible();
	await expect(phone.text('Be the first.')).toHaveCount(0);
	await phone.page.unrouteAll();
	await phone.write('For rain');
	await expect(phone.card('For rain')).toContainText('Yours');
});
