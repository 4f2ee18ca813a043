import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.resolve(__dirname, '../..');

/** Runs Expo's command line from the repository's root, offline, and returns what it printed. */
export async function runExpo(args: string[], settings = {}) {
	const { stdout } = await promisify(execFile)(
		process.execPath,
		[require.resolve('expo/bin/cli'), ...args],
		{
			cwd: ROOT,
			env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
		},
	);
	return stdout;
}
