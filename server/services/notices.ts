import { sql } from 'drizzle-orm';

import type { PushToken } from '@common/contract';

import { writeAs } from '../db/locks';
import { pushTokens } from '../db/schema';
import type { NoticeDelivery } from '../ports/push-gateway';
import { refuseAsUnavailable } from '../refusal';

import type { ServiceContext } from './context';

export async function savePushToken(
	{ database, ports }: ServiceContext,
	anonId: string,
	{ token, lang }: PushToken,
): Promise<void> {
	await writeAs(database, anonId, (transaction) =>
		transaction
			.insert(pushTokens)
			.values({ anonId, token, lang })
			.onConflictDoUpdate({
				target: pushTokens.anonId,
				set: { token, lang, updatedAt: sql`now()` },
			}),
	);
	await ports.pushGateway?.register(anonId, token, lang).catch(refuseAsUnavailable);
}

/** Never rejects: if the push fails, the app still finds the notice in `GET /me/prayers`. */
export async function sendNotice(
	{ ports, log }: ServiceContext,
	prayerId: string,
	delivery: NoticeDelivery,
): Promise<void> {
	try {
		await ports.pushGateway?.notifyPrayed(prayerId, delivery);
	} catch (error) {
		log.warn({ err: error }, 'Could not push a notice');
	}
}
