import type { Ports } from '@/ports';
import type { WallChange } from '@/utils/wall-list';

import type { SurroundingsStore } from './surroundings';
import type { WallStore } from './wall';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 15_000;

interface Needs {
	readonly ports: Ports;
	readonly wall: WallStore;
	readonly surroundings: SurroundingsStore;
	readonly signal: AbortSignal;
	readonly publish: (change: WallChange) => void;
	/** The server is answering again, and anything may have been missed. */
	readonly onCaughtUp: () => void;
}

/** Keeps the wall live while the app is in front, and brings it back after any break. */
export function keepWallLive({
	ports,
	wall,
	surroundings,
	signal,
	publish,
	onCaughtUp,
}: Needs): void {
	let leave: (() => void) | null = null;
	let isLinked = false;
	let retry: ReturnType<typeof setTimeout> | undefined;
	let retryDelay = FIRST_RETRY_MS;

	async function catchUp(): Promise<void> {
		await wall.refresh();
		if (leave === null) return;
		if (wall.getState().isOffline) scheduleRetry();
		else onCaughtUp();
	}

	function scheduleRetry(): void {
		clearTimeout(retry);
		// Spread out, so that phones do not all return in the same instant.
		retry = setTimeout(catchUp, retryDelay * (0.5 + Math.random() / 2));
		retryDelay = Math.min(retryDelay * 2, LONGEST_RETRY_MS);
	}

	function handleLink(isUp: boolean): void {
		isLinked = isUp;
		void catchUp();
	}

	function part(): void {
		leave?.();
		[leave, isLinked] = [null, false];
		clearTimeout(retry);
	}

	function join(): void {
		part();
		leave = ports.liveWall.join({
			connect: () => handleLink(true),
			disconnect: () => handleLink(false),
			'prayer:new': (prayer) => publish({ type: 'new', prayer }),
			'prayer:count': (...counts) => publish({ type: 'counts', counts }),
			'prayer:removed': ({ id }) => publish({ type: 'removed', id }),
		});
		void catchUp();
	}

	const stops = [
		part,
		surroundings.subscribe(({ presence }) => {
			if (presence === 'background') part();
			else if (leave === null) join();
		}),
		ports.device.onNetworkChange((isConnected) => {
			if (!isConnected) wall.markOffline();
			// A link from the last network is dead, however long it takes to say so.
			else if (leave !== null) join();
		}),
		wall.subscribe(({ isOffline }, before) => {
			if (isOffline === before.isOffline || leave === null) return;
			retryDelay = FIRST_RETRY_MS;
			if (isOffline) scheduleRetry();
			// The server is back, so don't sit out the rest of the socket's backoff.
			else if (!isLinked) join();
		}),
	];
	signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
	join();
}
