import type { Counts } from './contract';

/** Counts only grow, so the larger of two is the newer. Returns `known` itself if none grew. */
export function raiseCounts<Known extends Counts>(known: Known, heard: Counts): Known {
	const hasGrown =
		heard.prayCount > known.prayCount ||
		heard.candleCount > known.candleCount ||
		heard.giftCount > known.giftCount;
	if (!hasGrown) return known;
	return {
		...known,
		prayCount: Math.max(known.prayCount, heard.prayCount),
		candleCount: Math.max(known.candleCount, heard.candleCount),
		giftCount: Math.max(known.giftCount, heard.giftCount),
	};
}
