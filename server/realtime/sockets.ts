import type { Server as HttpServer } from 'node:http';

import { Server } from 'socket.io';

import type { WallEvents } from '@common/contract';

export interface WallSockets {
	readonly io: Server;
	readonly emit: <Name extends keyof WallEvents>(
		name: Name,
		...values: Parameters<WallEvents[Name]>
	) => void;
	/** Makes every phone reconnect and fetch the wall again. */
	readonly reset: () => void;
	readonly close: () => void;
}

const WALL_ROOM = 'wall';

export function attachSockets(httpServer: HttpServer): WallSockets {
	const io = new Server(httpServer, {
		transports: ['websocket'],
		serveClient: false,
		// A phone notices a dead link only by the missing ping.
		pingInterval: 15_000,
		pingTimeout: 10_000,
		// Phones only listen.
		maxHttpBufferSize: 8192,
	});
	io.on('connection', (socket) => socket.join(WALL_ROOM));

	return {
		io,
		emit: (name, ...values) => io.to(WALL_ROOM).emit(name, ...values),
		// After `disconnect()` a client would stay away; after a closed transport it comes back.
		reset: () => io.sockets.sockets.forEach((socket) => socket.conn.close()),
		close: () => void io.engine.close(),
	};
}
