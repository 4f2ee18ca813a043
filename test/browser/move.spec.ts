import { readFile, writeFile } from 'node:fs/promises';

import {
	makeEntry,
	makeYearsOfEntries,
	STORED_PLUS,
	storedDays,
	storedEntries,
} from '../support/records';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function saveFile(phone: Phone) {
	await phone.page.goto('/settings/move');
	await phone.button('Make a move file').click();
	const code = await phone.page.getByTestId('move-code').innerText();
	const [download] = await Promise.all([
		phone.page.waitForEvent('download'),
		phone.button('Save the file').click(),
	]);
	return { code: code.replace(/\s+/g, ' '), path: await download.path() };
}

async function pick(phone: Phone, path: string) {
	const [chooser] = await Promise.all([
		phone.page.waitForEvent('filechooser'),
		phone.button('Restore from a file').click(),
	]);
	await chooser.setFiles(path);
}

async function restore(phone: Phone, code: string) {
	await phone.field().fill(code);
	await phone.button('Restore').click();
}

test('a five-year journal moves to a second phone, with its streak and its power to delete', async ({
	openPhone,
	server,
}) => {
	const days = Array.from({ length: 1800 }, (_, ago) => (ago === 41 ? 0 : 2));
	const old = await openPhone({
		stored: { ...storedEntries(makeYearsOfEntries(1999)), ...storedDays(days), ...STORED_PLUS },
	});
	await old.write('For rain');
	await expect(old.card('For rain')).toBeVisible();
	const { code, path } = await saveFile(old);
	expect(await readFile(path, 'latin1')).not.toContain('patience');

	const phone = await openPhone({ path: '/journal' });
	await phone.button('Move to a new phone').click();
	await pick(phone, path);
	await restore(phone, ` ${code.toLowerCase().replace(' ', ' – ')} `);
	await expect(phone.page.getByRole('alert')).toHaveText(
		'Your journal is here: 2,000 entries restored.',
	);

	await phone.page.goto('/rhythm');
	await expect(phone.page.getByLabel('Current streak, 41 days')).toBeVisible();
	await expect(phone.text('Part of Vela Plus')).toBeVisible();
	await phone.page.goto('/journal');
	await phone.choose('For rain', 'Delete');
	await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
	await expect(phone.cards.first()).toContainText('Entry 1998.');
	expect(await server.query('select id from prayers')).toEqual([]);
	expect(
		Object.keys(await phone.storage()).filter((key) => key.includes('.entry.')),
	).toHaveLength(1999);
});

test('a wrong code or a wrong file says what to do, and changes nothing', async ({
	openPhone,
}, info) => {
	const { code, path } = await saveFile(
		await openPhone({ path: null, stored: storedEntries([makeEntry('For rain')]) }),
	);
	const whole = await readFile(path);
	const phone = await openPhone();
	await expect(phone.text('Be the first.')).toBeVisible();
	await phone.page.goto('/settings/move');
	const before = await phone.storage();
	const alert = phone.page.getByRole('alert');

	for (const [bytes, words] of [
		[whole.subarray(0, -10), 'cut off or damaged'],
		[Buffer.from('Date,Prayer\n'), 'isn’t a Vela move file'],
		[Buffer.from(whole).fill(2, 8, 9), 'Update the app'],
		[Buffer.alloc(64 * 2 ** 20 + 1), '64 MB at most'],
	] as const) {
		await writeFile(info.outputPath('wrong.vela'), bytes);
		await pick(phone, info.outputPath('wrong.vela'));
		await expect(alert).toContainText(words);
	}
	await pick(phone, path);
	await restore(phone, code.slice(1));
	await expect(alert).toContainText('The code has 32 letters');
	await restore(phone, 'ACDE'.repeat(8));
	await expect(alert).toContainText('doesn’t open this file');

	expect(await phone.storage()).toEqual(before);
});
