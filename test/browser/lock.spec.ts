import { makeEntry, STORED_PLUS, storedEntries, storedSettings } from '../support/records';

import { expect, test } from './support/fixtures';

const entry = makeEntry('A secret of mine');
const LOCKED = {
	...storedEntries([entry]),
	...storedSettings({ lockOn: true }),
	'dev.lock.answer': 'fail',
};

test('no link reaches a locked journal’s text, and the lock cannot be turned off', async ({
	openPhone,
}) => {
	const phone = await openPhone({ path: '/settings', stored: LOCKED });
	await phone.page.getByRole('switch').click();

	for (const path of [
		'/settings/move',
		`/journal/${entry.id}/edit`,
		`/journal/${entry.id}/answer`,
		'/journal',
	]) {
		await phone.page.goto(path);
		await phone.button('Unlock').click();
		await expect(phone.text('Your journal is locked')).toBeVisible();
		expect(await phone.page.content()).not.toContain('A secret');
	}

	await phone.store({ 'dev.lock.answer': 'pass' });
	await phone.button('Unlock').click();
	await expect(phone.card('A secret')).toBeVisible();
});

test('in the background the journal is covered and locks again, open sheet and all', async ({
	openPhone,
}) => {
	const phone = await openPhone({
		path: '/journal',
		stored: { ...LOCKED, 'dev.lock.answer': 'pass' },
	});
	await phone.choose('A secret');
	await expect(phone.button('Edit')).toBeVisible();

	await phone.setInFront(false);
	await expect(phone.page.getByTestId('switcher-cover')).toBeInViewport({ ratio: 1 });
	await phone.setInFront(true);

	await expect(phone.button('Unlock')).toBeVisible();
	expect(await phone.page.content()).not.toContain('A secret');
	expect(await phone.storage()).toMatchObject({ 'dev.lock.cover': 'true' });
});

test('a locked draft stays hidden and whole while a new public prayer is posted', async ({
	openPhone,
}) => {
	const phone = await openPhone({ path: '/compose', stored: LOCKED });
	await phone.radio('Private').click();
	await phone.field().fill('Half a secret');
	await phone.button('Close').click();

	await phone.button('New prayer').click();
	await expect(phone.text('A private draft is waiting')).toBeVisible();
	expect(await phone.page.content()).not.toContain('Half a secret');
	await phone.field().fill('For rain');
	await phone.button('Post').click();
	await expect(phone.card('For rain')).toBeVisible();

	await phone.store({ 'dev.lock.answer': 'pass' });
	await phone.button('New prayer').click();
	await phone.button('Open draft').click();
	await expect(phone.field()).toHaveValue('Half a secret');
	await expect(phone.radio('Private')).toBeChecked();
});

test('with the passcode removed the journal opens, and the lock explains why it will not turn on', async ({
	openPhone,
}) => {
	const phone = await openPhone({
		path: '/journal',
		stored: { ...LOCKED, 'dev.lock.passcode': 'none' },
	});
	await expect(phone.card('A secret')).toBeVisible();
	await phone.page.goto('/settings');
	const lock = phone.page.getByRole('switch', { name: 'Lock journal' });
	await lock.click();
	await expect(lock).not.toBeChecked();

	await lock.click();

	await expect(phone.page.getByRole('alert')).toContainText('this phone has none');
	await expect(lock).not.toBeChecked();
});

test('only the owner can delete a locked journal', async ({ openPhone }) => {
	const phone = await openPhone({ path: '/settings', stored: LOCKED });
	await phone.button('Delete everything').click();
	await phone.field().fill('DELETE');
	await phone.button('Delete everything').click();
	await expect(phone.button('Delete everything')).toBeEnabled();
	expect(await phone.storage()).toMatchObject(storedEntries([entry]));

	await phone.store({ 'dev.lock.answer': 'pass' });
	await phone.button('Delete everything').click();

	await expect(phone.button('Español')).toBeVisible();
});

test('an export goes ahead after the store’s sheet has locked the journal', async ({
	openPhone,
}) => {
	const phone = await openPhone({
		path: '/journal',
		stored: { ...LOCKED, 'dev.lock.answer': 'pass' },
	});
	await phone.button('Export').click();
	await expect(phone.button('Subscribe')).toBeVisible();

	await phone.setInFront(false);
	await phone.store(STORED_PLUS);
	await phone.setInFront(true);
	await phone.button('Unlock').click();

	await expect(phone.button('Export journal')).toBeVisible();
});
