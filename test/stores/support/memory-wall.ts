import { EventEmitter } from 'node:events';

import type { LiveWall, LiveWallListener } from '@/ports/live-wall';

/** A live wall that says only what the test emits, under the socket's own event names. */
export interface MemoryWall extends LiveWall {
	emit<Name extends keyof LiveWallListener>(
		name: Name,
		...payload: Parameters<LiveWallListener[Name]>
	): void;
	countListeners(): number;
}

export function createMemoryWall(): MemoryWall {
	const emitter = new EventEmitter();
	return {
		emit: (name, ...payload) => void emitter.emit(name, ...payload),
		countListeners: () => emitter.listenerCount('connect'),
		join(listener) {
			const handlers = Object.entries(listener);
			for (const [name, handler] of handlers) emitter.on(name, handler);
			return () => handlers.forEach(([name, handler]) => emitter.off(name, handler));
		},
	};
}
