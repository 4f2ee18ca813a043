import { expect, test } from './support/fixtures';

test('a private draft survives the app being killed, still Private and unfiltered', async ({
	openPhone,
}) => {
	const phone = await openPhone({ path: '/compose' });
	await expect(phone.radio('Public')).toBeChecked();
	await phone.radio('Private').click();
	await phone.field().fill('What a shitty day');

	await phone.page.goto('/');
	await phone.button('New prayer').click();

	await expect(phone.field()).toHaveValue('What a shitty day');
	await expect(phone.radio('Private')).toBeChecked();
	await expect(phone.button('Save')).toBeEnabled();
	await expect(phone.page.getByTestId('blocked-word')).toHaveCount(0);
});

test('the counter counts code points, and a paste past the limit is kept whole', async ({
	openPhone,
}) => {
	const phone = await openPhone({ path: '/compose' });
	await phone.field().fill(' \n\u200b ');
	await expect(phone.button('Post')).toBeDisabled();

	await phone.field().fill('🙏'.repeat(1002));
	await expect(phone.page.getByRole('alert')).toHaveText(
		'This is 2 characters too long. Nothing has been cut.',
	);
	await expect(phone.field()).toHaveValue('🙏'.repeat(1002));
	await expect(phone.button('Post')).toBeDisabled();

	await phone.field().fill('🙏'.repeat(1000));
	await expect(phone.text('1,000 / 1,000')).toBeVisible();
	await phone.button('Post').click();
	await expect(phone.card('🙏')).toContainText('Yours');
});

test('a refusal by the server shows "Please rephrase" and keeps the draft', async ({
	openPhone,
}) => {
	const phone = await openPhone();
	phone.expectFailedRequests();
	// As a server with newer word lists than the app's would answer.
	await phone.page.route('**/prayers', (route) =>
		route.request().method() === 'POST'
			? route.fulfill({ status: 422, json: { error: 'please_rephrase', message: '' } })
			: route.continue(),
	);

	await phone.write('For rain');

	await expect(phone.page.getByRole('alert')).toHaveText('Please rephrase');
	await expect(phone.field()).toHaveValue('For rain');
});

test('a full disk is shown, and the text is kept until it can be saved', async ({ openPhone }) => {
	const phone = await openPhone();
	await expect(phone.text('Be the first.')).toBeVisible();
	await phone.page.evaluate(() => {
		for (let size = 2 ** 22; size >= 1; size /= 2) {
			try {
				localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
			} catch {
				// Too much: try half.
			}
		}
	});

	await phone.write('For rain', 'private');
	await expect(phone.page.getByRole('alert')).toContainText('couldn’t be saved');
	await phone.page.evaluate(() => localStorage.removeItem('filler'));
	await phone.button('Save').click();

	await expect(phone.cards).toHaveText([/For rain/]);
});

test('words of self-harm bring the region’s helpline, offline too, and never block posting', async ({
	openPhone,
}) => {
	const phone = await openPhone({ language: 'fr', locale: 'fr-FR', path: '/compose' });
	phone.expectFailedRequests();
	await expect(phone.field()).toBeVisible();
	await phone.context.setOffline(true);

	await phone.field().fill('Je pense au suicide depuis des jours.');
	await expect(phone.button('Appeler le 3114')).toBeVisible();

	await phone.context.setOffline(false);
	await phone.button('Publier').click();
	await expect(phone.card('suicide')).toBeVisible();
	await phone.button('Lignes d’écoute').click();
	await expect(phone.button('Appeler le 3114')).toBeVisible();
});

test('a phone number brings a note with one tap to keep the prayer private; a verse does not', async ({
	openPhone,
}) => {
	const phone = await openPhone({ path: '/compose' });
	await phone.field().fill('Call me on 555-201-3344');
	await expect(phone.button('Keep it private')).toBeVisible();
	await phone.field().fill('John 3:16, on 12/03/2027');
	await expect(phone.button('Keep it private')).toHaveCount(0);

	await phone.field().fill('Write to me@example.org');
	await phone.button('Keep it private').click();

	await expect(phone.radio('Private')).toBeChecked();
});

test('the rules are one tap from a draft, which waits', async ({ openPhone }) => {
	const phone = await openPhone({ path: '/compose' });
	await phone.field().fill('For rain');

	await phone.button('Community rules').click();
	await expect(phone.page.getByRole('heading', { name: 'Be gentle' })).toBeVisible();
	await phone.button('Back').click();

	await expect(phone.field()).toHaveValue('For rain');
});

test.describe('on a server that allows one post an hour', () => {
	test.use({ serverOptions: { settings: { RATE_LIMIT_SCALE: '0.025' } } });

	test('the second gets a kind word and keeps its draft', async ({ openPhone, stranger }) => {
		await stranger.post('The first');
		const phone = await openPhone({ user: stranger });
		phone.expectFailedRequests();

		await phone.write('The second');

		await expect(phone.page.getByRole('alert')).toContainText('The wall needs a short pause.');
		await expect(phone.field()).toHaveValue('The second');
	});
});
