import { defineConfig } from '@playwright/test';

import { CHROMIUM_FLAGS, findChromium } from './scripts/find-chromium';

export default defineConfig({
	testDir: 'test/browser',
	globalSetup: './test/browser/support/export.config.ts',
	fullyParallel: true,
	forbidOnly: true,
	timeout: 90_000,
	expect: { timeout: 15_000 },
	reporter: 'list',
	use: {
		actionTimeout: 20_000,
		launchOptions: { executablePath: findChromium(), args: CHROMIUM_FLAGS },
	},
});
