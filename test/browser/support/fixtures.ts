import { test as base, expect } from '@playwright/test';

import { exportPreview, servePreview } from '../../../scripts/preview';
import { createUser, type TestUser } from '../../support/client';
import { type ServerOptions, startServer, type TestServer } from '../../support/server';

import { launchPhone, type Phone, type PhoneOptions } from './phone';

interface Fixtures {
	serverOptions: ServerOptions;
	server: TestServer;
	/** Someone who acts through the API alone. */
	stranger: TestUser;
	openPhone: (options?: PhoneOptions) => Promise<Phone>;
}

/** Each test has a server and a database of its own, and fails on any console error or warning. */
export const test = base.extend<Fixtures, { appUrl: string }>({
	appUrl: [
		async ({ browserName: _browserName }, provide) => {
			const preview = await servePreview(await exportPreview());
			await provide(preview.url);
			preview.stop();
		},
		{ scope: 'worker' },
	],
	serverOptions: [{}, { option: true }],
	async server({ serverOptions }, provide) {
		const server = await startServer(serverOptions);
		await provide(server);
		await server.stop();
	},
	stranger: async ({ server }, provide) => provide(await createUser(server.url)),
	async openPhone({ browser, appUrl, server }, provide, info) {
		const phones: Phone[] = [];
		await provide(async (options) => {
			const phone = await launchPhone(browser, { appUrl, apiUrl: server.url }, options);
			phones.push(phone);
			return phone;
		});
		const problems = phones.flatMap((phone) => phone.problems());
		for (const [index, { page, context }] of phones.entries()) {
			if (info.status !== 'passed')
				await page.screenshot({ path: info.outputPath(`phone-${index}.png`) });
			await context.close();
		}
		expect(problems).toEqual([]);
	},
});

export { expect };
