import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildServer } from '../../scripts/build-server';
import type { Environment } from '../../server/config';

export type ServerProcess = ReturnType<typeof spawnServer>;
export type ProductionBuild = Awaited<ReturnType<typeof buildProductionServer>>;

/** Runs node with these settings and no others. */
export function spawnServer(nodeArguments: string[], settings: Environment, cwd?: string) {
	const env = settings as NodeJS.ProcessEnv;
	const child = spawn(process.execPath, nodeArguments, {
		cwd,
		env,
		stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
	});
	const killWithParent = () => child.kill('SIGKILL');
	process.once('exit', killWithParent);
	let output = '';
	child.stdout?.on('data', (chunk) => (output += chunk));
	child.stderr?.on('data', (chunk) => (output += chunk));
	const ended = once(child, 'close').then(([code]) => {
		process.off('exit', killWithParent);
		return { code, output };
	});
	const listening = new Promise<string>((resolve) => {
		child.stdout?.on('data', function findPort() {
			const port = /Listening on port (\d+)/.exec(output)?.[1];
			if (!port) return;
			child.stdout?.off('data', findPort);
			resolve(`http://127.0.0.1:${port}`);
		});
	});

	return {
		child,
		ended,
		/** Its address, once it listens. */
		ready: () => Promise.race([listening, ended.then(() => Promise.reject(new Error(output)))]),
		stop(signal: NodeJS.Signals = 'SIGTERM') {
			child.kill(signal);
			return ended;
		},
	};
}

/** The production build, in a folder with no node_modules and no .env. */
export async function buildProductionServer() {
	const folder = await mkdtemp(path.join(tmpdir(), 'vela-server-'));
	const build = await buildServer(folder);
	return {
		...build,
		folder,
		spawn: (settings: Environment, nodeOptions: string[] = []) =>
			spawnServer([...nodeOptions, build.entry], settings, folder),
		remove: () => rm(folder, { recursive: true }),
	};
}
