import { expect } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import type { Language } from '@common/languages';

import { SAMPLE_TEXTS } from '../../../dev/samples/texts';
import { createUser } from '../../support/client';
import { makeEntry, storedDays, storedEntries } from '../../support/records';
import type { TestServer } from '../../support/server';

import type { Phone, PhoneOptions } from './phone';

/** Called with each scene's name while it is on screen. */
export type Look = (scene: string) => Promise<void>;

const DAYS = Array.from({ length: 84 }, (_, ago) =>
	[12, 44, 45].includes(ago) ? 0 : 1 + ((ago * ago + 1) % 3) + (ago % 23 > 15 ? 1 : 0),
);

/** A wall, a journal and twelve weeks of days, as someone would have after a season. */
export async function setStage(server: TestServer, language: Language): Promise<PhoneOptions> {
	const [user, other] = [await createUser(server.url), await createUser(server.url)];
	const texts = SAMPLE_TEXTS[language];
	const wall = [
		[other, texts[0], 2, 4, 1, 0],
		[
			await createUser(server.url),
			SAMPLE_TEXTS[language === 'es' ? 'en' : 'es'][2],
			18,
			26,
			3,
			1,
		],
		[user, texts[1], 65, 112, 0, 0],
		[await createUser(server.url), SAMPLE_TEXTS.en[5], 190, 1241, 12, 3],
		[await createUser(server.url), texts[8], 400, 0, 0, 0],
		[await createUser(server.url), texts[9], 3000, 1, 0, 0],
		[await createUser(server.url), texts[10], 3100, 2, 0, 0],
	] as const;
	let sharedPrayerId = null;
	for (const [author, text, ...figures] of wall) {
		const { id } = await author.post(text, language);
		if (author === user) sharedPrayerId = id;
		await server.query(
			`update prayers set created_at = now() - $2 * interval '1 minute', pray_count = $3, candle_count = $4, gift_count = $5 where id = $1`,
			[id, ...figures],
		);
	}
	const ago = (days: number) => subDays(new Date(), days).toISOString();
	const entries = [
		makeEntry(texts[1], { isPublic: true, sharedPrayerId }),
		makeEntry(texts[2], {
			createdAt: ago(4),
			answered: true,
			answeredAt: ago(1),
			answerNote: NOTES[language],
		}),
		...[19, 50, 80, 110, 140].map((days, index) =>
			makeEntry(texts[11 + index], { createdAt: ago(days) }),
		),
	];
	return { language, user, stored: { ...storedEntries(entries), ...storedDays(DAYS) } };
}

const NOTES = {
	en: 'He called. We talked for two hours.',
	es: 'Llegaron buenas noticias.',
	fr: 'De bonnes nouvelles sont arrivées.',
};

async function reload({ page }: Phone, path: string) {
	await page.goto(path);
	await expect(page.getByRole('button').first()).toBeVisible();
}

async function dismiss({ page }: Phone) {
	await page.keyboard.press('Escape');
	await expect(page.getByRole('dialog').or(page.getByRole('alertdialog'))).toHaveCount(0);
}

function openMenu({ button, t }: Phone, index: number) {
	return button(t('common.more')).nth(index).click();
}

/** Between them, these walks reach every screen, sheet, dialog and kind of toast. */
export const WALKS: Record<string, (phone: Phone, look: Look) => Promise<void>> = {
	async wall(phone, look) {
		const { button, t, text, context } = phone;
		await button(t('prayer.pray')).nth(1).click();
		await expect(text(t('wall.progress', { done: 3, goal: 3 }))).toBeVisible();
		await look('wall');
		await openMenu(phone, 0);
		await look('prayer-menu');
		await button(t('prayer.lightCandle')).click();
		await expect(text('$0.99').first()).toBeVisible();
		await look('candle');
		await dismiss(phone);
		await openMenu(phone, 0);
		await button(t('prayer.report')).click();
		await expect(button(t('care.worried'))).toBeVisible();
		await look('report');
		await button(t('care.worried')).click();
		await expect(text(t('care.emergency'))).toBeVisible();
		await look('worried');
		await dismiss(phone);
		await openMenu(phone, 2);
		await button(t('common.delete')).click();
		await expect(text(t('prayer.deletePublic'))).toBeVisible();
		await look('delete-prayer');
		await dismiss(phone);
		await button(t('common.readMore')).first().scrollIntoViewIfNeeded();
		await look('wall-scrolled');
		phone.expectFailedRequests();
		await context.setOffline(true);
		await expect(text(t('wall.offline'))).toBeVisible();
		await look('wall-offline');
		await button(t('quietTime.title')).click();
		await expect(text(t('quietTime.failed'))).toBeVisible();
		await look('quiet-time-offline');
	},

	async safety(phone, look) {
		const { button, t, text, row } = phone;
		await openMenu(phone, 0);
		await button(t('prayer.report')).click();
		await button(t('report.harmful')).click();
		await expect(button(t('common.undo'))).toBeVisible();
		await look('undo-toast');
		await reload(phone, '/settings');
		for (const [scene, title] of [
			['reports', t('reports.title')],
			['hidden-empty', t('hides.title')],
			['helplines', t('care.helplines')],
			['rules', t('rules.title')],
			['terms', t('terms.title')],
			['privacy', t('privacy.title')],
		]) {
			await row(title).click();
			await expect(phone.page.getByRole('heading', { name: title, level: 1 })).toBeVisible();
			await look(scene);
			await button(t('common.back')).click();
		}
		await row(t('erase.title')).click();
		await phone.field().fill('DELETE');
		await look('delete-everything');
		phone.expectFailedRequests();
		await phone.context.setOffline(true);
		await phone.page
			.getByRole('alertdialog')
			.getByRole('button', { name: t('erase.title') })
			.click();
		await expect(text(t('welcome.deletionPending'))).toBeVisible();
		await look('welcome-deleting');
		await phone.context.setOffline(false);
		await expect(text(t('welcome.deletionPending'))).toHaveCount(0);
		await look('welcome');
	},

	async compose(phone, look) {
		const { button, field, t, text } = phone;
		await button(t('wall.compose')).click();
		await expect(field()).toBeVisible();
		await look('compose-empty');
		await field().fill(
			'It has been a shitty week and I am so tired. Give me patience with the people I love.',
		);
		await expect(phone.page.getByRole('alert')).toBeVisible();
		await look('compose-blocked');
		await field().fill(
			'It has been a long week and I am so tired. Give me patience with the people I love.',
		);
		await look('compose');
		await field().fill('I want to end my life. Call me on 555-201-3344.');
		await text(t('compose.identifying')).scrollIntoViewIfNeeded();
		await look('compose-care');
		await reload(phone, '/quiet-time');
		await expect(text(t('quietTime.first'))).toBeVisible();
		await look('quiet-time');
		for (let prayed = 0; prayed < 3; prayed++) await button(t('prayer.pray')).click();
		await expect(button(t('quietTime.goOn'))).toBeVisible();
		await look('quiet-time-thanks');
		await reload(phone, '/no/such/page');
		await look('missing');
	},

	async journal(phone, look) {
		const { button, field, t, text } = phone;
		await button(t('journal.title')).click();
		await expect(text(t('prayer.praying', { count: 112 }))).toBeVisible();
		await look('journal');
		await openMenu(phone, 1);
		await look('journal-menu');
		await button(t('journal.editNote')).click();
		await expect(field()).toBeVisible();
		await look('answer');
		await field().fill('');
		await button(t('common.close')).click();
		await look('discard');
		await button(t('journal.discard')).click();
		await button(t('export.title')).click();
		await expect(text('$19.99')).toBeVisible();
		await look('paywall');
		await phone.store({ 'dev.billing.outcome': 'failed' });
		await button(t('plus.subscribe')).click();
		await expect(text(t('errors.purchase_failed'))).toBeVisible();
		await look('error-toast');
		await phone.store({ 'dev.billing.outcome': 'bought' });
		await reload(phone, '/journal');
		await button(t('export.title')).click();
		await button(t('plus.subscribe')).click();
		await expect(button(t('export.action'))).toBeVisible();
		await look('export');
		await dismiss(phone);
		await button(t('journal.search')).click();
		await field().fill('zzz');
		await expect(text(t('journal.noMatch'))).toBeVisible();
		await look('journal-search');
		await reload(phone, '/rhythm');
		await phone.page.getByRole('switch').click();
		await look('rhythm');
		await text(t('insights.answered')).scrollIntoViewIfNeeded();
		await look('insights');
	},

	async settings(phone, look) {
		const { button, page, row, t, text } = phone;
		await phone.store({ 'dev.notifications.answer': 'denied', 'dev.lock.passcode': 'none' });
		await button(t('rhythm.title')).click();
		await page.getByRole('switch').click();
		await text(t('reminder.denied')).scrollIntoViewIfNeeded();
		await look('rhythm-denied');
		await phone.store({ 'dev.notifications.permission': 'granted' });
		await reload(phone, '/settings');
		await look('settings');
		await row(t('settings.language')).click();
		await look('language');
		await dismiss(phone);
		await row(t('reminder.title')).click();
		await row(t('reminder.time')).click();
		await look('reminder');
		await dismiss(phone);
		await page.getByRole('switch').click();
		await row(t('plus.restorePurchases')).scrollIntoViewIfNeeded();
		await look('settings-no-passcode');
		await phone.store({ 'dev.lock.passcode': 'set', 'dev.lock.answer': 'pass' });
		await page.getByRole('switch').click();
		await row(t('erase.title')).scrollIntoViewIfNeeded();
		await look('settings-end');
		await row(t('move.title')).click();
		await row(t('move.start')).click();
		await look('move');
		const [download] = await Promise.all([
			page.waitForEvent('download'),
			button(t('move.share')).click(),
		]);
		const [chooser] = await Promise.all([
			page.waitForEvent('filechooser'),
			row(t('move.pick')).click(),
		]);
		await chooser.setFiles(await download.path());
		await button(t('move.restore')).click();
		await look('move-restore');
		await phone.store({ 'dev.lock.answer': 'fail' });
		await reload(phone, '/journal');
		await look('locked');
	},
};
