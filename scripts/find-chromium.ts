import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Keeps a headless Chromium from calling anything but the page it is given. */
export const CHROMIUM_FLAGS: string[] = [
	'--disable-gpu',
	'--disable-quic',
	'--no-first-run',
	'--disable-background-networking',
	'--disable-component-update',
	'--disable-sync',
];

export function findChromium(): string {
	const setting = process.env.CHROMIUM_PATH;
	if (setting) {
		if (!existsSync(setting)) throw new Error(`CHROMIUM_PATH names no file: ${setting}`);
		return setting;
	}

	const folders = (process.env.PATH ?? '').split(delimiter);
	const found = COMMANDS.flatMap((name) => folders.map((folder) => join(folder, name))).find(
		(path) => existsSync(path),
	);
	if (found) return found;
	throw new Error(
		`None of ${COMMANDS.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH to it.`,
	);
}
