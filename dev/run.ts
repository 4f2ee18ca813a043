import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import * as z from 'zod';

import { parseConfig, parseSettings } from '../server/config';
import { describeBusyPort, serve } from '../server/serve';
import { exitWithFailure, StartupFailure } from '../server/startup-failure';

import { prepareDevDatabase } from './database';
import { buildDevApp } from './server-app';
import { readDevEnvironment } from './settings';

const appSettings = z.object({
	APP_PORT: z.coerce
		.number()
		.int()
		.min(1024)
		.max(65_535)
		.default(8081)
		.describe('a port number from 1024 to 65535'),
});

async function checkAppPort(port: number): Promise<void> {
	const probe = createServer().listen(port);
	try {
		await once(probe, 'listening');
	} catch (cause) {
		throw new StartupFailure(describeBusyPort('APP_PORT', port), { cause });
	}
	probe.close();
}

/** The server logs JSON, which would be hard to read among Expo's lines. */
function printLogLine(line: string): void {
	const { level, time, pid, hostname, msg, ...details } = JSON.parse(line);
	console.log('API:', msg, Object.keys(details).length > 0 ? details : '');
}

function startExpo(appPort: number, apiPort: number): ChildProcess {
	const command = [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', String(appPort)];
	return spawn(process.execPath, command, {
		stdio: 'inherit',
		env: { ...process.env, EXPO_PUBLIC_API_PORT: String(apiPort) },
	});
}

async function main(): Promise<void> {
	const environment = readDevEnvironment();
	const config = parseConfig(environment);
	const appPort = parseSettings(appSettings, environment).APP_PORT;
	await prepareDevDatabase(config.databaseUrl);
	const app = await buildDevApp({ config, logStream: { write: printLogLine } });
	await serve(app, config);
	await checkAppPort(appPort);

	console.log(`
Vela is starting. Ctrl-C stops it.
  In a browser   http://localhost:${appPort}
  On a phone     scan Expo's QR code, on the same network
  API            http://localhost:${config.port}
`);

	// Expo reads the keyboard, so Ctrl-C may reach either process. Each takes the other with it.
	const expo = startExpo(appPort, config.port);
	process.once('exit', () => expo.kill());
	await once(expo, 'exit');
	await app.close();
	process.exit(expo.exitCode ?? 0);
}

main().catch(exitWithFailure);
