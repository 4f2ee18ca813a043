import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { Client } from 'pg';

/** A link to PostgreSQL that a test can break, since it may not restart the real one. */
export async function startDatabaseProxy(databaseUrl: string) {
	const { host, port } = new Client(databaseUrl);
	const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
	const sockets = new Set<Socket>();
	let state: 'open' | 'cut' | 'silent' = 'open';

	function join(from: Socket, to: Socket) {
		sockets.add(from);
		from.on('error', () => to.destroy());
		from.on('close', () => sockets.delete(from) && to.destroy());
		if (state === 'open') from.pipe(to);
	}

	const server = createServer({ noDelay: true }, (near) => {
		if (state === 'cut') return void near.destroy();
		const far = connect({ ...target, noDelay: true });
		join(near, far);
		join(far, near);
	}).listen(0, '127.0.0.1');
	await once(server, 'listening');

	const url = new URL(databaseUrl);
	url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
	url.searchParams.delete('host');

	function cut() {
		state = 'cut';
		sockets.forEach((socket) => socket.destroy());
	}

	return {
		url: url.href,
		/** Ends every connection and refuses new ones, like a restart. */
		cut,
		/** Carries nothing more and ends nothing, like a firewall. Those connections never recover. */
		silence() {
			state = 'silent';
			sockets.forEach((socket) => socket.unpipe().resume());
		},
		restore: () => void (state = 'open'),
		stop() {
			cut();
			server.close();
		},
	};
}
