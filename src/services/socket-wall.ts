import { io, type Socket } from 'socket.io-client';

import { ANONYMOUS_HEADERS } from '@/constants/request-headers';
import type { LiveWall, LiveWallListener } from '@/ports/live-wall';
import { countsSchema, prayerSchema } from '@common/contract';

const countsListSchema = countsSchema.array();
const removedSchema = countsSchema.pick({ id: true });

function forwardLinkChanges(socket: Socket, listener: LiveWallListener): void {
	let isKnownDown = false;

	function handleDown(): void {
		if (isKnownDown) return;
		isKnownDown = true;
		listener.disconnect();
	}

	socket.on('connect', () => {
		isKnownDown = false;
		listener.connect();
	});
	socket.on('connect_error', handleDown);
	socket.on('disconnect', handleDown);
}

/** An event outside the contract is dropped; the next fetch of the wall makes up for it. */
function forwardEvents(socket: Socket, listener: LiveWallListener): void {
	socket.on('prayer:new', (payload: unknown) => {
		const prayer = prayerSchema.safeParse(payload);
		if (prayer.success) listener['prayer:new'](prayer.data);
	});
	socket.on('prayer:count', (...payloads: unknown[]) => {
		const counts = countsListSchema.safeParse(payloads);
		if (counts.success) listener['prayer:count'](...counts.data);
	});
	socket.on('prayer:removed', (payload: unknown) => {
		const removed = removedSchema.safeParse(payload);
		if (removed.success) listener['prayer:removed'](removed.data);
	});
}

export function createSocketWall(apiUrl: string): LiveWall {
	return {
		join(listener) {
			const socket = io(apiUrl, {
				transports: ['websocket'],
				extraHeaders: ANONYMOUS_HEADERS,
				forceNew: true,
			});
			forwardLinkChanges(socket, listener);
			forwardEvents(socket, listener);
			return () => {
				socket.off().disconnect();
			};
		},
	};
}
