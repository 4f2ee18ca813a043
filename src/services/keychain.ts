import * as z from 'zod';

import type { Secrets } from '@/ports/secrets';
import { failAs, Failure } from '@/utils/failure';
import { parseJson } from '@/utils/parse-json';
import { type Credentials, credentialsSchema } from '@common/contract';

const IDENTITY_KEY = 'vela.identity';
const DELETIONS_KEY = 'vela.deletions';

/** Null only when there are none. Credentials that fail to open must never be replaced. */
export async function readCredentials(secrets: Secrets): Promise<Credentials | null> {
	const text = await secrets.read(IDENTITY_KEY).catch(failAs('identity_unreadable'));
	const credentials = parseJson(credentialsSchema, text);
	if (text !== null && credentials === null) throw new Failure('identity_unreadable');
	return credentials;
}

export function writeCredentials(secrets: Secrets, credentials: Credentials): Promise<void> {
	return secrets.write(IDENTITY_KEY, JSON.stringify(credentials)).catch(failAs('not_saved'));
}

export function eraseCredentials(secrets: Secrets): Promise<void> {
	return secrets.erase(IDENTITY_KEY);
}

/** The identities that the server has yet to delete. */
export async function readDeletions(secrets: Secrets): Promise<readonly Credentials[]> {
	const text = await secrets.read(DELETIONS_KEY).catch(failAs('identity_unreadable'));
	return parseJson(z.array(credentialsSchema), text) ?? [];
}

export function writeDeletions(secrets: Secrets, queue: readonly Credentials[]): Promise<void> {
	const write =
		queue.length > 0
			? secrets.write(DELETIONS_KEY, JSON.stringify(queue))
			: secrets.erase(DELETIONS_KEY);
	return write.catch(failAs('not_saved'));
}
