import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';

const SCENES = [
	'welcome',
	'wall',
	'compose',
	'quiet-time',
	'journal',
	'rhythm',
	'candle',
	'settings',
];

// The screen tests photograph every scene; the README shows these.
const run = [require.resolve('@playwright/test/cli'), 'test', 'screens', '--grep', 'phone:'];
execFileSync(process.execPath, run, { stdio: 'inherit' });
for (const scene of SCENES)
	cpSync(`test-results/screens/phone/${scene}.jpg`, `docs/screenshots/${scene}.jpg`);
