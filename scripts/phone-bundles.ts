import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { ROOT, runExpo } from '../test/release/expo-cli';

export const PLATFORMS = ['ios', 'android'] as const;
export const MAX_BUNDLE_BYTES = 7_500_000;
export const TRIAL_API_URL = 'https://bundle-test.invalid';
/** Metro caches compiled settings under TMPDIR, and this address must not reach a real build. */
const CACHE = path.join(ROOT, 'node_modules/.cache/bundle-test');

export interface PhoneBundles {
	pathOf(platform: (typeof PLATFORMS)[number]): string;
	remove(): void;
}

/** Exports the production entry as Hermes bytecode with source maps, to be inspected and removed. */
export async function exportPhoneBundles(): Promise<PhoneBundles> {
	// Expo exports only to a folder inside the project.
	mkdirSync(path.join(ROOT, '.expo'), { recursive: true });
	const output = mkdtempSync(path.join(ROOT, '.expo', 'bundles-'));
	mkdirSync(CACHE, { recursive: true });
	const platforms = PLATFORMS.flatMap((platform) => ['-p', platform]);
	await runExpo(['export', ...platforms, '--source-maps', '--output-dir', output], {
		EXPO_PUBLIC_API_URL: TRIAL_API_URL,
		TMPDIR: CACHE,
	});
	const { fileMetadata } = JSON.parse(readFileSync(path.join(output, 'metadata.json'), 'utf8'));
	return {
		pathOf: (platform) => path.join(output, fileMetadata[platform].bundle),
		remove: () => rmSync(output, { recursive: true }),
	};
}
