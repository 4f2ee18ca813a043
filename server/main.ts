import { buildApp } from './app';
import { parseConfig, readEnvironment } from './config';
import { serve } from './serve';
import { exitWithFailure } from './startup-failure';

async function main(): Promise<void> {
	const config = parseConfig(readEnvironment());
	// A store's verifier and a push gateway are handed in here, as `createPorts`.
	await serve(await buildApp({ config }), config);
}

main().catch(exitWithFailure);
