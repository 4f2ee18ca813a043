import type { Locator } from '@playwright/test';

import { BACKDROPS } from '@/constants/backdrops';

import { STORED_PLUS, storedSettings } from '../support/records';

import { findLowestContrast } from './support/contrast';
import { expect, test } from './support/fixtures';
import { settle } from './support/inspect';
import { setStage } from './support/scenes';

/** Reaches a control with Tab alone. */
async function tabTo(control: Locator) {
	await expect(control).toBeEnabled();
	await settle(control.page());
	for (let presses = 0; presses < 60; presses++) {
		if (await control.evaluate((node) => node === document.activeElement)) return;
		await control.page().keyboard.press('Tab');
	}
	throw new Error(`Tab never reaches ${control}`);
}

test('in French, by names and keys alone: post, pray, report, undo and delete everything', async ({
	openPhone,
	stranger,
}) => {
	await stranger.post('Pour la pluie', 'fr');
	const { page, button, card, field, row } = await openPhone({ language: null, locale: 'fr-FR' });
	const press = (control: Locator) => tabTo(control).then(() => page.keyboard.press('Enter'));
	const more = card('pluie').getByRole('button', { name: 'Plus d’options' });
	await press(button('Français'));

	await press(button('Nouvelle prière'));
	await expect(field('Votre prière')).toBeFocused();
	await page.keyboard.type('Quelle merde ');
	await expect(page.getByRole('alert')).toContainText('Veuillez reformuler');
	await field().fill('Pour ma sœur');
	await press(button('Publier'));
	await press(button('Prier'));
	await expect(button('Prié')).toBeDisabled();

	await press(more);
	await expect(page.getByRole('dialog', { name: 'Options de la prière' })).toBeFocused();
	await expect(button('Réglages')).toHaveCount(0);
	await page.keyboard.press('Escape');
	await expect(more).toBeFocused();

	await press(more);
	await press(button('Signaler'));
	await press(button('Spam'));
	await expect(page.getByRole('status')).toHaveText('Signalement envoyé. Merci.');
	await press(button('Réglages'));
	await press(row('Mes signalements'));
	await press(card('pluie').getByRole('button', { name: 'Annuler' }));
	await expect(page.getByRole('heading', { name: 'Aucun signalement.' })).toBeVisible();

	await press(button('Retour'));
	await press(button('Tout supprimer'));
	await tabTo(field('Tapez DELETE pour confirmer'));
	await page.keyboard.type('delete');
	await press(button('Tout supprimer'));
	await expect(button('Français')).toBeVisible();
});

for (const theme of BACKDROPS) {
	test(`all text keeps a contrast of 4.5 on ${theme}`, async ({ openPhone, server }) => {
		const stage = await setStage(server, 'en');
		const stored = {
			...stage.stored,
			...STORED_PLUS,
			...storedSettings({ theme, plusActive: true }),
		};
		const phone = await openPhone({ ...stage, stored, path: null });

		for (const [path, words] of [
			['/', '4 praying'],
			['/journal', '112 praying'],
			['/rhythm', 'this week'],
			['/settings', 'Language'],
			['/compose', '1,000'],
			['/quiet-time', 'Skip'],
		]) {
			await phone.page.goto(path);
			await expect(phone.text(words)).toBeVisible();
			await settle(phone.page);
			const { ratio, text } = await findLowestContrast(phone.page);
			expect.soft(ratio, `${path}: ${text}`).toBeGreaterThanOrEqual(4.5);
		}
	});
}

test('the aurora drifts, but not in the background or under reduced motion', async ({
	openPhone,
}) => {
	const moving = ({ page }) =>
		page.evaluate(
			() =>
				document.getAnimations().filter(({ playState }) => playState === 'running').length,
		);
	const [lively, still] = [
		await openPhone({ reducedMotion: 'no-preference' }),
		await openPhone(),
	];
	for (const phone of [lively, still]) await expect(phone.text('Be the first.')).toBeVisible();

	await expect.poll(() => moving(lively)).toBe(4);
	expect(await moving(still)).toBe(0);
	await lively.setInFront(false);
	await expect.poll(() => moving(lively)).toBe(0);
});

test('reduced transparency takes the blur away', async ({ openPhone }) => {
	const { context, page, row } = await openPhone({ path: '/settings' });
	const blurred = () =>
		page.evaluate(() =>
			[...document.querySelectorAll('div')].some(
				(node) => getComputedStyle(node).backdropFilter !== 'none',
			),
		);
	await row('Language').click();
	await expect.poll(blurred).toBe(true);

	const devtools = await context.newCDPSession(page);
	await devtools.send('Emulation.setEmulatedMedia', {
		features: [{ name: 'prefers-reduced-transparency', value: 'reduce' }],
	});

	await expect.poll(blurred).toBe(false);
});
