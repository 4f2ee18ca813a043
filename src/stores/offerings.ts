import type { Billing, Transaction } from '@/ports/billing';
import type { Api } from '@/services/api';
import type { Archive } from '@/services/archive';
import { type Offering, offeringSchema } from '@/types/records';
import { isFailure, leaveForNextTime } from '@/utils/failure';
import { createLine } from '@/utils/in-turn';
import { newestFirst } from '@/utils/newest-first';
import type { WallChange } from '@/utils/wall-list';
import { OFFERING_KINDS, type OfferingKind } from '@common/contract';

import { type Collection, createCollection } from './collection';
import type { NewsStore } from './news';
import type { PlusStore } from './plus';

/**
 * `pending`: the store awaits approval. `queued`: paid, and sent again until the server has it.
 * `unspent`: paid, but the prayer has gone, so the next of its kind is free.
 */
export type OfferingOutcome = 'delivered' | 'pending' | 'queued' | 'unspent';

/** Candles and gifts, from the wish to give one until the server has counted it. */
export interface OfferingsStore extends Collection<Offering> {
	give(prayerId: string, kind: OfferingKind): Promise<OfferingOutcome>;
	/** Takes up whatever the store holds unfinished, and sends what is still owed. */
	resume(): Promise<void>;
}

interface Needs {
	readonly api: Api;
	readonly archive: Archive;
	readonly billing: Billing | undefined;
	readonly news: NewsStore;
	readonly plus: PlusStore;
	readonly newId: () => string;
	readonly publish: (change: WallChange) => void;
}

export function findUnspent(
	offerings: Iterable<Offering>,
	kind: OfferingKind,
): Offering | undefined {
	return [...offerings].find((offering) => offering.kind === kind && offering.prayerId === null);
}

export function createOfferingsStore({
	api,
	archive,
	billing,
	news,
	plus,
	newId,
	publish,
}: Needs): OfferingsStore {
	const offerings = createCollection(archive, {
		name: 'offering',
		schema: offeringSchema,
		idOf: ({ id }) => id,
	});
	// Leaving the store's own sheet resumes the app, which must not race the purchase.
	const inTurn = createLine();
	// One that the store fails to finish is sent again, but is news only once.
	const deliveredIds = new Set<string>();

	function intend(kind: OfferingKind, prayerId: string | null): Offering {
		return { id: newId(), kind, prayerId, payment: null, createdAt: new Date().toISOString() };
	}

	async function markPaid(
		offering: Offering,
		{ transactionId, proof }: Transaction,
	): Promise<Offering> {
		const paid = { ...offering, payment: { transactionId, proof } };
		// Should this write fail, the store still lists the transaction as unfinished.
		await offerings.hold(paid).catch(leaveForNextTime);
		return paid;
	}

	async function isRefunded(transactionId: string): Promise<boolean> {
		const unfinished = await billing?.unfinished();
		return (
			unfinished?.every((transaction) => transaction.transactionId !== transactionId) ?? false
		);
	}

	async function deliver(offering: Offering): Promise<OfferingOutcome> {
		const { id, kind, prayerId, payment } = offering;
		if (payment === null || prayerId === null) return 'pending';
		try {
			publish({
				type: 'counts',
				counts: [await api.deliver({ prayerId, kind, ...payment })],
			});
		} catch (error) {
			if (isFailure(error, 'not_verified') && (await isRefunded(payment.transactionId))) {
				await offerings.remove(id);
				throw error;
			}
			if (!isFailure(error, 'not_found')) return 'queued';
			await offerings.hold({ ...offering, prayerId: null });
			return 'unspent';
		}
		deliveredIds.add(id);
		await billing
			?.finish({ productId: kind, ...payment })
			.then(() => offerings.remove(id))
			.catch(leaveForNextTime);
		return 'delivered';
	}

	async function takeUp(transaction: Transaction): Promise<void> {
		const kind = OFFERING_KINDS.find((candidate) => candidate === transaction.productId);
		if (!kind) {
			await plus.checkEntitlement();
			return billing?.finish(transaction);
		}
		const known = offerings.all().sort(newestFirst);
		if (known.some(({ payment }) => payment?.transactionId === transaction.transactionId))
			return;
		const intent = known.find(
			(offering) => offering.kind === kind && offering.payment === null,
		);
		await markPaid(intent ?? intend(kind, null), transaction);
	}

	async function give(prayerId: string, kind: OfferingKind): Promise<OfferingOutcome> {
		await offerings.load();
		const offering = {
			...(findUnspent(offerings.all(), kind) ?? intend(kind, prayerId)),
			prayerId,
		};
		await offerings.save([offering]);
		if (offering.payment) return deliver(offering);
		const transaction = await plus.buy(kind).catch(async (error: unknown) => {
			await offerings.remove(offering.id);
			throw error;
		});
		return transaction ? deliver(await markPaid(offering, transaction)) : 'pending';
	}

	async function resume(): Promise<void> {
		await offerings.load();
		for (const transaction of (await billing?.unfinished().catch(leaveForNextTime)) ?? []) {
			await takeUp(transaction).catch(leaveForNextTime);
		}
		for (const offering of offerings.all()) {
			const isNews = !deliveredIds.has(offering.id);
			const outcome = await deliver(offering).catch(leaveForNextTime);
			if (outcome === 'delivered' && isNews) news.tell('offeringDelivered');
			if (outcome === 'unspent') news.tell('offeringUnspent');
		}
	}

	return {
		...offerings,
		give: (prayerId, kind) => inTurn(() => give(prayerId, kind)),
		resume: () => inTurn(resume),
	};
}
