import type { Server as HttpServer } from 'node:http';
import { setImmediate as yieldToRequests } from 'node:timers/promises';

import { Server } from 'socket.io';

import type { Counts, WallEvents } from '@common/contract';

export interface WallSockets {
	readonly io: Server;
	readonly emit: <Name extends keyof WallEvents>(
		name: Name,
		...values: Parameters<WallEvents[Name]>
	) => void;
	/** Tells one group of phones at a time, so that no request or new prayer waits for them all. */
	readonly emitCounts: (batch: readonly Counts[]) => Promise<void>;
	/** Makes every phone reconnect and fetch the wall again. */
	readonly reset: () => void;
	readonly close: () => void;
}

const WALL_ROOM = 'wall';
const GROUP_COUNT = 64;

function nameGroup(index: number): string {
	return `${WALL_ROOM}:${index % GROUP_COUNT}`;
}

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
	let arrivals = 0;
	io.on('connection', (socket) => socket.join([WALL_ROOM, nameGroup(arrivals++)]));

	return {
		io,
		emit: (name, ...values) => io.to(WALL_ROOM).emit(name, ...values),
		async emitCounts(batch) {
			for (let index = 0; index < GROUP_COUNT; index++) {
				const group = nameGroup(index);
				if (!io.sockets.adapter.rooms.has(group)) continue;
				io.to(group).emit('prayer:count', ...batch);
				await yieldToRequests();
			}
		},
		// After `disconnect()` a client would stay away; after a closed transport it comes back.
		reset: () => io.sockets.sockets.forEach((socket) => socket.conn.close()),
		close: () => void io.engine.close(),
	};
}
