import type { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';

const SWEEP_INTERVAL_MS = 50;

/**
 * While the server closes, ends each connection as soon as it has no request in hand. Left alone,
 * Node waits for those that were busy when closing began, for spare ones that never sent a request,
 * and for the WebSockets of phones that have lost their signal.
 */
export function drainOnClose(app: FastifyInstance): void {
	const connections = new Set<Socket>();
	const upgraded = new WeakSet<object>();

	function forget(this: Socket): void {
		connections.delete(this);
	}

	function sweep(): void {
		app.server.closeIdleConnections();
		for (const socket of connections) {
			if (socket.bytesRead === 0 || upgraded.has(socket)) socket.destroy();
		}
	}

	app.server.on('connection', (socket) => connections.add(socket.on('close', forget)));
	app.server.on('upgrade', (_request, socket) => upgraded.add(socket));
	app.addHook('preClose', async () => {
		if (!app.server.listening) return;
		const sweeper = setInterval(sweep, SWEEP_INTERVAL_MS);
		app.server.once('close', () => clearInterval(sweeper));
	});
}
