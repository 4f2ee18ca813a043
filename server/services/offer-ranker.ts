import { LRUCache } from 'lru-cache';

import { PAGE_SIZE } from '@common/contract';

import type { Candidate } from '../db/quiet-time-candidates';

/** Picks the ids to offer one reader, in the order to show them. */
export type OfferRanker = (candidates: readonly Candidate[]) => string[];

const NOT_OFFERED = PAGE_SIZE;

/**
 * Among equally prayed-for prayers, the one that another reader is least likely to be looking at
 * comes first: one not offered lately, then one offered far down a list.
 */
export function createOfferRanker(): OfferRanker {
	const bestPlaces = new LRUCache<string, number>({ max: 20_000, ttl: 2 * 60_000 });

	return (candidates) => {
		const offers = candidates
			.map(({ id, prayCount, isOtherLanguage }) => ({
				id,
				prayCount,
				isOtherLanguage,
				bestPlace: bestPlaces.get(id) ?? NOT_OFFERED,
				lot: Math.random(),
			}))
			.sort(
				(one, other) =>
					Number(one.isOtherLanguage) - Number(other.isOtherLanguage) ||
					one.prayCount - other.prayCount ||
					other.bestPlace - one.bestPlace ||
					one.lot - other.lot,
			)
			.slice(0, PAGE_SIZE);
		offers.forEach(({ id, bestPlace }, place) => {
			if (place <= bestPlace) bestPlaces.set(id, place);
		});
		return offers.map(({ id }) => id);
	};
}
