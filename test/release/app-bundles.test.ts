import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';

import {
	exportPhoneBundles,
	MAX_BUNDLE_BYTES,
	type PhoneBundles,
	PLATFORMS,
	TRIAL_API_URL,
} from '../../scripts/phone-bundles';

const HERMES_MAGIC = 'c61fbc03c103191f';

describe('the production bundles', () => {
	let bundles: PhoneBundles;

	before(async () => {
		bundles = await exportPhoneBundles();
	});

	after(() => bundles.remove());

	for (const platform of PLATFORMS) {
		test(`${platform}: Hermes bytecode of at most 7.5 MB, for the server that was set`, (t) => {
			const bundle = readFileSync(bundles.pathOf(platform));
			t.diagnostic(`${bundle.length} bytes`);
			assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC);
			assert.ok(bundle.length <= MAX_BUNDLE_BYTES, `The bundle has ${bundle.length} bytes`);
			assert.ok(bundle.includes(TRIAL_API_URL));
		});

		test(`${platform}: holds the app, and nothing from dev/, test/ or the server`, () => {
			const { sources } = JSON.parse(readFileSync(`${bundles.pathOf(platform)}.map`, 'utf8'));
			const files: string[] = sources.map((source) => source.replace(/^\//, ''));
			for (const file of ['src/main.tsx', 'src/app/_layout.tsx']) {
				assert.ok(files.includes(file), `${file} is missing`);
			}
			assert.deepEqual(
				files.filter((file) => /^(dev|test|server|bench)\//.test(file)),
				[],
			);
		});
	}
});
