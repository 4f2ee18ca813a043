import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

const ROOT = resolve(__dirname, '..');

export interface Preview {
	readonly url: string;
	stop(): void;
}

/** Exports the dev entry for the browser and returns its folder. PREVIEW_DIR names one to reuse. */
export async function exportPreview(): Promise<string> {
	if (process.env.PREVIEW_DIR) return resolve(process.env.PREVIEW_DIR);
	const command = [
		require.resolve('expo/bin/cli'),
		'export',
		'-p',
		'web',
		'--output-dir',
		'dist',
		'dev',
	];
	await promisify(execFile)(process.execPath, command, { cwd: ROOT });
	return join(ROOT, 'dev', 'dist');
}

export async function servePreview(folder: string): Promise<Preview> {
	const server = createServer(sirv(folder, { single: true, etag: true })).listen(0, '127.0.0.1');
	await once(server, 'listening');
	const address = server.address();
	if (address === null || typeof address === 'string')
		throw new Error('The preview has no port.');
	return {
		url: `http://127.0.0.1:${address.port}`,
		stop: () => server.close().closeAllConnections(),
	};
}
