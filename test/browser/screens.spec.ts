import { expect, test } from './support/fixtures';
import { findAccessFaults, findLayoutFaults, settle } from './support/inspect';
import { setStage, WALKS } from './support/scenes';

const SMALL = { width: 320, height: 568 };
const SETUPS = [
	{
		name: 'phone',
		language: 'en',
		locale: 'en-US',
		viewport: { width: 390, height: 844 },
		textSize: 100,
	},
	{ name: 'small-french', language: 'fr', locale: 'fr-FR', viewport: SMALL, textSize: 100 },
	{ name: 'small-spanish', language: 'es', locale: 'es-MX', viewport: SMALL, textSize: 100 },
	{ name: 'large-text', language: 'fr', locale: 'fr-CA', viewport: SMALL, textSize: 200 },
	{
		name: 'desktop',
		language: 'en',
		locale: 'en-GB',
		viewport: { width: 1280, height: 800 },
		textSize: 100,
	},
] as const;

for (const { name, language, textSize, ...device } of SETUPS) {
	for (const [subject, walk] of Object.entries(WALKS)) {
		test(`${name}: every ${subject} screen fits and is accessible`, async ({
			openPhone,
			server,
		}, info) => {
			test.slow();
			const phone = await openPhone({
				...(await setStage(server, language)),
				...device,
				path: null,
			});
			const { page } = phone;
			await page.addInitScript(
				`addEventListener('DOMContentLoaded', () => document.documentElement.style.fontSize = '${textSize}%')`,
			);
			await page.goto('/');

			await walk(phone, async (scene) => {
				await settle(page);
				await page.screenshot({
					path: `${info.project.outputDir}/screens/${name}/${scene}.jpg`,
				});
				expect
					.soft(
						[...(await findLayoutFaults(page)), ...(await findAccessFaults(page))],
						scene,
					)
					.toEqual([]);
			});
		});
	}
}
