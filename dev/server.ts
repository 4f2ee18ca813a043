import { parseConfig } from '../server/config';
import { serve } from '../server/serve';
import { exitWithFailure } from '../server/startup-failure';

import { prepareDevDatabase } from './database';
import { buildDevApp } from './server-app';
import { readDevEnvironment } from './settings';

/** The dev API without the app. */
async function main(): Promise<void> {
	const config = parseConfig(readDevEnvironment());
	await prepareDevDatabase(config.databaseUrl);
	await serve(await buildDevApp({ config }), config);
}

main().catch(exitWithFailure);
