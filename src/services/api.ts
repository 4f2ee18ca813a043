import type { ZodType } from 'zod';

import { Failure, isFailure } from '@/utils/failure';
import { parseJson } from '@/utils/parse-json';
import {
	type Counts,
	countsSchema,
	type Credentials,
	type NewPrayer,
	type OwnPrayer,
	ownPrayerListSchema,
	type Prayer,
	prayerListSchema,
	prayerSchema,
	type Purchase,
	type PushToken,
	type ReportReason,
	type WallPage,
	wallPageSchema,
} from '@common/contract';
import type { Language } from '@common/languages';

import type { Call, Transport } from './transport';

export interface Api {
	wallPage(cursor: string | null): Promise<WallPage>;
	quietTime(language: Language): Promise<readonly Prayer[]>;
	ownPrayers(): Promise<readonly OwnPrayer[]>;
	post(prayer: NewPrayer): Promise<Prayer>;
	takeDown(id: string): Promise<unknown>;
	pray(id: string): Promise<Counts>;
	report(id: string, reason: ReportReason): Promise<unknown>;
	undoReport(id: string): Promise<unknown>;
	deliver(purchase: Purchase): Promise<Counts>;
	setPushToken(token: PushToken): Promise<unknown>;
}

async function read<Value>(schema: ZodType<Value>, answer: Promise<string>): Promise<Value> {
	const value = parseJson(schema, await answer);
	if (value === null) throw new Failure('unreachable');
	return value;
}

export function createApi(send: Transport, sendSigned: Transport): Api {
	const signed = (method: Call['method'], path: string, body?: object): Promise<string> =>
		sendSigned({ method, path, body });

	return {
		wallPage(cursor) {
			const query = cursor === null ? '' : `?cursor=${encodeURIComponent(cursor)}`;
			return read(wallPageSchema, send({ method: 'GET', path: `/prayers${query}` }));
		},
		quietTime: async (language) =>
			(await read(prayerListSchema, signed('GET', `/me/quiet-time?lang=${language}`)))
				.prayers,
		ownPrayers: async () =>
			(await read(ownPrayerListSchema, signed('GET', '/me/prayers'))).prayers,
		post: (prayer) => read(prayerSchema, signed('POST', '/prayers', prayer)),
		takeDown: (id) => signed('DELETE', `/prayers/${id}`),
		pray: (id) => read(countsSchema, signed('POST', `/prayers/${id}/pray`)),
		report: (id, reason) => signed('POST', `/prayers/${id}/report`, { reason }),
		undoReport: (id) => signed('DELETE', `/prayers/${id}/report`),
		deliver: (purchase) => read(countsSchema, signed('POST', '/purchases', purchase)),
		setPushToken: (token) => signed('PUT', '/push-token', token),
	};
}

export async function registerIdentity(send: Transport, credentials: Credentials): Promise<void> {
	await send({ method: 'POST', path: '/identity', body: credentials });
}

async function isKnown(answer: Promise<string>): Promise<boolean> {
	try {
		await answer;
		return true;
	} catch (error) {
		if (isFailure(error, 'unknown_identity')) return false;
		throw error;
	}
}

export function isIdentityKnown(send: Transport, signer: Credentials): Promise<boolean> {
	return isKnown(send({ method: 'GET', path: '/me/prayers', signer }));
}

/** An identity that the server does not know counts as deleted. */
export async function deleteIdentity(send: Transport, signer: Credentials): Promise<void> {
	await isKnown(send({ method: 'DELETE', path: '/me', signer }));
}
