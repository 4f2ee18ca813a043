import { timingSafeEqual } from 'node:crypto';

import { eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { Credentials } from '@common/contract';
import { deriveSigningKey } from '@common/signing';

import type { Queries } from '../db/connection';
import { identities } from '../db/schema';
import { Refusal } from '../refusal';
import { StartupFailure } from '../startup-failure';

import { openHash, sealHash } from './seal';

/** Each identity's signing key: sealed in the database, and open in memory for a while. */
export interface Keyring {
	readonly register: (credentials: Credentials) => Promise<{ readonly isNew: boolean }>;
	/** Asks the database, and refuses an identity that it does not hold. */
	readonly load: (anonId: string) => Promise<Buffer>;
	/** From memory alone, so the identity may since have been erased by another process. */
	readonly recall: (anonId: string) => Buffer | undefined;
	readonly forget: (anonId: string) => void;
}

async function checkIdentityKey(queries: Queries, identityKey: Buffer): Promise<void> {
	const [stored] = await queries
		.select()
		.from(identities)
		.where(isNotNull(identities.sealedHash))
		.limit(1);
	if (!stored?.sealedHash) return;
	try {
		openHash(identityKey, stored.anonId, stored.sealedHash);
	} catch (cause) {
		throw new StartupFailure(
			'IDENTITY_KEY does not open the identities in this database.\nSet it to the key that they were stored under. If that key is lost, see docs/running.md.',
			{ cause },
		);
	}
}

export async function openKeyring(queries: Queries, identityKey: Buffer): Promise<Keyring> {
	await checkIdentityKey(queries, identityKey);
	const recent = new LRUCache<string, Buffer>({ max: 50_000, ttl: 5 * 60_000 });
	const selectHash = queries
		.select({ sealedHash: identities.sealedHash })
		.from(identities)
		.where(eq(identities.anonId, sql.placeholder('anonId')))
		.prepare('sealed_hash');

	async function load(anonId: string): Promise<Buffer> {
		const [stored] = await selectHash.execute({ anonId });
		if (!stored?.sealedHash) throw new Refusal('unknown_identity');
		const key = openHash(identityKey, anonId, stored.sealedHash);
		recent.set(anonId, key);
		return key;
	}

	return {
		async register({ anonId, secret }) {
			const key = deriveSigningKey(secret);
			const sealedHash = sealHash(identityKey, anonId, key);
			const { rowCount } = await queries
				.insert(identities)
				.values({ anonId, sealedHash })
				.onConflictDoUpdate({
					target: identities.anonId,
					set: { sealedHash },
					setWhere: isNull(identities.sealedHash),
				});
			const isNew = rowCount === 1;
			if (!isNew && !timingSafeEqual(key, await load(anonId)))
				throw new Refusal('identity_taken');
			return { isNew };
		},
		load,
		recall: (anonId) => recent.get(anonId),
		forget: (anonId) => recent.delete(anonId),
	};
}
