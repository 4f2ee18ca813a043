import { eq, sql } from 'drizzle-orm';

import type { Counts, Purchase } from '@common/contract';

import type { Queries } from '../db/connection';
import { lockPrayer, writeAs } from '../db/locks';
import { zeroCounts } from '../db/prayer-rows';
import { offerings, prayers } from '../db/schema';
import type { PurchaseVerifier } from '../ports/purchase-verifier';
import { Refusal, refuseAsUnavailable } from '../refusal';

import type { ServiceContext } from './context';

async function verify(
	verifier: PurchaseVerifier | undefined,
	{ transactionId, proof, kind }: Purchase,
): Promise<void> {
	if (!verifier)
		throw new Refusal('unavailable', { message: 'This server does not take purchases.' });
	const productId = await verifier.verify(transactionId, proof).catch(refuseAsUnavailable);
	if (productId !== kind) throw new Refusal('not_verified');
}

async function spend(
	transaction: Queries,
	fromAnonId: string,
	{ prayerId, kind, transactionId }: Purchase,
): Promise<Counts> {
	const prayer = await lockPrayer(transaction, prayerId);
	if (prayer?.status !== 'visible') {
		// On a 404 the phone keeps the purchase for later, which is right only while it is unspent.
		const uses = await transaction.$count(
			offerings,
			eq(offerings.transactionId, transactionId),
		);
		if (uses === 0) throw new Refusal('not_found');
		return zeroCounts(prayerId);
	}
	const { rowCount } = await transaction
		.insert(offerings)
		.values({ prayerId, fromAnonId, kind, transactionId })
		.onConflictDoNothing();
	if (rowCount === 0) return prayer.counts;
	const counter = kind === 'candle' ? 'candleCount' : 'giftCount';
	await transaction
		.update(prayers)
		.set({ [counter]: sql`${prayers[counter]} + 1` })
		.where(eq(prayers.id, prayerId));
	return { ...prayer.counts, [counter]: prayer.counts[counter] + 1 };
}

export async function recordPurchase(
	{ database, ports, wall }: ServiceContext,
	anonId: string,
	purchase: Purchase,
): Promise<Counts> {
	await verify(ports.purchaseVerifier, purchase);
	const counts = await writeAs(database, anonId, (transaction) =>
		spend(transaction, anonId, purchase),
	);
	wall.publishCounts(counts);
	return counts;
}
