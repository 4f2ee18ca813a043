import { setTimeout as sleep } from 'node:timers/promises';

import { io, type Socket } from 'socket.io-client';

import type { Counts, Prayer } from '@common/contract';

const PATIENCE_MS = 30_000;

/** Retries the assertions until they hold. The deadline only keeps a failure from hanging. */
export async function eventually<Result>(check: () => Result | Promise<Result>): Promise<Result> {
	const deadline = performance.now() + PATIENCE_MS;
	for (;;) {
		try {
			return await check();
		} catch (error) {
			if (performance.now() > deadline) throw error;
			await sleep(20);
		}
	}
}

export async function connectSocket(url: string, auth = {}): Promise<Socket> {
	const socket = io(url, {
		transports: ['websocket'],
		forceNew: true,
		reconnectionDelay: 50,
		auth,
	});
	await new Promise<void>((resolve) => socket.once('connect', resolve));
	return socket;
}

/** A phone with the wall open, which keeps what it hears until the test ends. */
export async function watchWall(t: { after: (cleanUp: () => void) => void }, url: string) {
	const socket = await connectSocket(url);
	t.after(() => socket.close());
	const heard = {
		added: [] as Prayer[],
		removed: [] as string[],
		ticks: [] as Counts[][],
		counts: new Map<string, Counts>(),
		reconnections: 0,
	};
	socket.on('connect', () => heard.reconnections++);
	socket.on('prayer:new', (prayer) => heard.added.push(prayer));
	socket.on('prayer:removed', ({ id }) => heard.removed.push(id));
	socket.on('prayer:count', (...tick: Counts[]) => {
		heard.ticks.push(tick);
		tick.forEach((counts) => heard.counts.set(counts.id, counts));
	});
	return heard;
}
