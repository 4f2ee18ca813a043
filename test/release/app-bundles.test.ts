import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { ROOT, runExpo } from './expo-cli';

const MAX_BYTES = 7_500_000;
const HERMES_MAGIC = 'c61fbc03c103191f';
const API_URL = 'https://bundle-test.invalid';
/** Metro caches compiled settings under TMPDIR, and this address must not reach a real build. */
const CACHE = path.join(ROOT, 'node_modules/.cache/bundle-test');

describe('the production bundles', () => {
	let output: string;

	function bundlePath(platform: string) {
		const { fileMetadata } = JSON.parse(
			readFileSync(path.join(output, 'metadata.json'), 'utf8'),
		);
		return path.join(output, fileMetadata[platform].bundle);
	}

	before(async () => {
		// Expo exports only to a folder inside the project.
		mkdirSync(path.join(ROOT, '.expo'), { recursive: true });
		output = mkdtempSync(path.join(ROOT, '.expo', 'bundles-'));
		mkdirSync(CACHE, { recursive: true });
		await runExpo(
			['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', output],
			{
				EXPO_PUBLIC_API_URL: API_URL,
				TMPDIR: CACHE,
			},
		);
	});

	after(() => rmSync(output, { recursive: true }));

	for (const platform of ['ios', 'android']) {
		test(`${platform}: Hermes bytecode of at most 7.5 MB, for the server that was set`, (t) => {
			const bundle = readFileSync(bundlePath(platform));
			t.diagnostic(`${bundle.length} bytes`);
			assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC);
			assert.ok(bundle.length <= MAX_BYTES, `The bundle has ${bundle.length} bytes`);
			assert.ok(bundle.includes(API_URL));
		});

		test(`${platform}: holds the app, and nothing from dev/, test/ or the server`, () => {
			const { sources } = JSON.parse(readFileSync(`${bundlePath(platform)}.map`, 'utf8'));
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
