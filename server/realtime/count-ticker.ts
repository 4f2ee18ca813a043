import type { Counts } from '@common/contract';
import { raiseCounts } from '@common/counts';

export interface CountTicker {
	readonly add: (counts: Counts) => void;
	/** Sends what is waiting. */
	readonly stop: () => void;
}

const TICK_MS = 1000;
const REST_PER_FLUSH = 4;

/** Sends at once on a quiet wall, then at most once a tick, in batches of at most `batchSize`. */
export function createCountTicker(batchSize: number, send: (batch: Counts[]) => void): CountTicker {
	const waiting = new Map<string, Counts>();
	let timer: ReturnType<typeof setTimeout> | undefined;

	function flush(): void {
		const changed = [...waiting.values()];
		waiting.clear();
		while (changed.length > 0) send(changed.splice(0, batchSize));
	}

	function tick(): void {
		timer = undefined;
		if (waiting.size === 0) return;
		const startedAt = performance.now();
		flush();
		// Slow flushes stretch the tick, so that requests keep most of the process.
		const rest = Math.max(TICK_MS, (performance.now() - startedAt) * REST_PER_FLUSH);
		timer = setTimeout(tick, rest);
	}

	return {
		add(counts) {
			waiting.set(counts.id, raiseCounts(waiting.get(counts.id) ?? counts, counts));
			timer ??= setTimeout(tick, 0);
		},
		stop() {
			clearTimeout(timer);
			flush();
		},
	};
}
