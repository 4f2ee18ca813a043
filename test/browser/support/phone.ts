import type { Browser, BrowserContextOptions } from '@playwright/test';

import { translator } from '@/i18n';
import type { Language } from '@common/languages';

import { createUser, type TestUser } from '../../support/client';
import { storedIdentity } from '../../support/records';

export interface PhoneOptions extends BrowserContextOptions {
	/** Null for a fresh install, which starts at the language picker. */
	readonly language?: Language | null;
	/** Whose phone it is. A new user by default. */
	readonly user?: TestUser;
	/** What its storage holds before the first launch. */
	readonly stored?: Record<string, string>;
	/** Where to launch. Null leaves that to the test. */
	readonly path?: string | null;
}

export type Phone = Awaited<ReturnType<typeof launchPhone>>;

/** One phone: a browser context of its own, running the exported app against `apiUrl`. */
export async function launchPhone(
	browser: Browser,
	{ appUrl, apiUrl }: { appUrl: string; apiUrl: string },
	{ language = 'en', user, stored, path = '/', ...options }: PhoneOptions = {},
) {
	const identity = language && storedIdentity(user ?? (await createUser(apiUrl)), language);
	const items = Object.entries({ 'dev.apiUrl': apiUrl, ...identity, ...stored });
	const context = await browser.newContext({
		baseURL: appUrl,
		viewport: { width: 390, height: 844 },
		locale: 'en-US',
		reducedMotion: 'reduce',
		storageState: {
			cookies: [],
			origins: [
				{ origin: appUrl, localStorage: items.map(([name, value]) => ({ name, value })) },
			],
		},
		...options,
	});
	const page = await context.newPage();
	const problems: string[] = [];
	const expected: RegExp[] = [];
	page.on('pageerror', (error) => problems.push(String(error.stack)));
	page.on('console', (message) => {
		if (['error', 'warning'].includes(message.type())) problems.push(message.text());
	});
	if (path !== null) await page.goto(path);

	const t = translator(language ?? 'en');
	const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
	const card = (text: string) => page.getByRole('article').filter({ hasText: text });

	return {
		context,
		page,
		t,
		button,
		card,
		cards: page.getByRole('article'),
		radio: (name: string | RegExp) => page.getByRole('radio', { name }),
		field: (name?: string) => page.getByRole('textbox', { name }),
		/** A settings row, whose name goes on to say its value. */
		row: (name: string) => page.getByRole('button', { name }),
		text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),
		/** Opens a card's menu, then taps each action in turn. */
		async choose(cardText: string, ...actions: (string | RegExp)[]) {
			await card(cardText)
				.getByRole('button', { name: t('common.more'), exact: true })
				.click();
			for (const action of actions) await button(action).click();
		},
		/** From the wall. */
		async write(text: string, visibility: 'public' | 'private' = 'public') {
			await button(t('wall.compose')).click();
			await page.getByRole('radio', { name: t(`common.${visibility}`) }).click();
			await page.getByRole('textbox').fill(text);
			await button(t(visibility === 'public' ? 'compose.post' : 'common.save')).click();
		},
		storage: (): Promise<Record<string, string>> => page.evaluate(() => ({ ...localStorage })),
		store: (values: Record<string, string>) =>
			page.evaluate((given) => void Object.assign(localStorage, given), values),
		setInFront: (isInFront: boolean) =>
			page.evaluate(
				(value) => {
					Object.defineProperty(document, 'visibilityState', {
						value,
						configurable: true,
					});
					document.dispatchEvent(new Event('visibilitychange'));
				},
				isInFront ? 'visible' : 'hidden',
			),
		/** Chromium itself logs every request that fails or is refused. */
		expectFailedRequests: () =>
			void expected.push(/^Failed to load resource|^WebSocket connection to/),
		expectProblem: (pattern: RegExp) => void expected.push(pattern),
		problems: () =>
			problems.filter((problem) => !expected.some((pattern) => pattern.test(problem))),
	};
}
