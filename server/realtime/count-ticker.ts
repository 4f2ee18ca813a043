import type { Counts } from '@common/contract';
import { raiseCounts } from '@common/counts';

export interface CountTicker {
	readonly add: (counts: Counts) => void;
	/** Sends what is waiting. */
	readonly stop: () => Promise<void>;
}

const TICK_MS = 1000;
const LONGEST_TICK_MS = 5000;
const REST_PER_FLUSH = 4;

/**
 * Sends at once on a quiet wall, then at most once a tick, in batches of at most `batchSize`.
 * `send` must not reject.
 */
export function createCountTicker(
	batchSize: number,
	send: (batch: Counts[]) => Promise<void>,
): CountTicker {
	const waiting = new Map<string, Counts>();
	let timer: ReturnType<typeof setTimeout> | undefined;
	let flushing = Promise.resolve();
	let isStopped = false;

	async function flush(): Promise<void> {
		const changed = [...waiting.values()];
		waiting.clear();
		while (changed.length > 0) await send(changed.splice(0, batchSize));
	}

	function schedule(delay: number): void {
		if (!isStopped) timer = setTimeout(tick, delay);
	}

	async function tick(): Promise<void> {
		if (waiting.size === 0) {
			timer = undefined;
			return;
		}
		const startedAt = performance.now();
		flushing = flush();
		await flushing;
		// Slow flushes stretch the tick, so that requests keep most of the process.
		const rest = (performance.now() - startedAt) * REST_PER_FLUSH;
		schedule(Math.min(Math.max(TICK_MS, rest), LONGEST_TICK_MS));
	}

	return {
		add(counts) {
			waiting.set(counts.id, raiseCounts(waiting.get(counts.id) ?? counts, counts));
			if (timer === undefined) schedule(0);
		},
		stop() {
			isStopped = true;
			clearTimeout(timer);
			return flushing.then(flush);
		},
	};
}
