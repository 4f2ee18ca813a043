import { readdirSync } from 'node:fs';

import { makeEntry, storedEntries } from '../support/records';

import { expect, test } from './support/fixtures';

const entry = makeEntry('For rain');
const PATHS = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
	.filter((file) => file.endsWith('.tsx') && !/^(_layout|index|welcome)\./.test(file))
	.map(
		(file) =>
			`/${file
				.replace(/(\/index)?\.tsx$/, '')
				.replace('[id]', entry.id)
				.replace('[...missing]', 'no/such/page')}`,
	);

test('every route opens from a link, and Back leads from it to the wall', async ({ openPhone }) => {
	test.slow();
	const phone = await openPhone({ path: '/welcome', stored: storedEntries([entry]) });
	await expect(phone.button('New prayer')).toBeVisible();

	for (const path of [...PATHS, '/journal/gone/edit', '/_sitemap']) {
		await phone.page.goto(path);
		await phone.button(/^(Back|Close)$/).click();
		await expect(phone.button('New prayer'), path).toBeVisible();
	}
});

test('on a fresh install every link leads to the language picker', async ({ openPhone }) => {
	test.slow();
	const phone = await openPhone({ language: null, path: null });

	for (const path of PATHS) {
		await phone.page.goto(path);
		await expect(phone.button('Español'), path).toBeVisible();
	}
});

test('a crash gets a finished screen, from which the app carries on', async ({ openPhone }) => {
	const phone = await openPhone();
	phone.expectProblem(/Broken on purpose/);
	await expect(phone.text('Be the first.')).toBeVisible();
	await phone.page.evaluate(`window.normalize = String.prototype.normalize;
		void (String.prototype.normalize = () => { throw new Error('Broken on purpose'); })`);

	await phone.button('New prayer').click();
	await expect(phone.text('Nothing that you saved has been changed.')).toBeVisible();

	await phone.page.evaluate('void (String.prototype.normalize = window.normalize)');
	await phone.button('Try again').click();
	await expect(phone.button(/^(Post|New prayer)$/)).toBeVisible();
});
