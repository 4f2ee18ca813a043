import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

import type { ServerConfig } from './config';
import { readErrorCode, StartupFailure } from './startup-failure';

function describeListenFailure({ host, port }: ServerConfig, error: unknown): string {
	const code = readErrorCode(error);
	if (code === 'EADDRINUSE') return describeBusyPort('PORT', port);
	return `Cannot listen on ${host}:${port} (${code}). Set HOST and PORT to an address of this machine and a port that you may use.`;
}

export function describeBusyPort(setting: string, port: number): string {
	return `Port ${port} is in use. Stop what is using it, or set ${setting} to another.`;
}

/** Listens until a signal comes, then finishes the requests in hand and ends the process. */
export async function serve(app: FastifyInstance, config: ServerConfig): Promise<void> {
	await app.ready();
	closeWithGrace(async ({ err }) => {
		if (err) app.log.error({ err }, 'Stopping after an unexpected error');
		await app.close();
	});
	try {
		await app.listen({
			host: config.host,
			port: config.port,
			listenTextResolver: (address) => `Listening on port ${address.split(':').at(-1)}`,
		});
	} catch (cause) {
		throw new StartupFailure(describeListenFailure(config, cause), { cause });
	}
}
