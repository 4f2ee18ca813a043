import { createStore } from 'zustand/vanilla';

import type { Ports } from '@/ports';
import { deleteIdentity } from '@/services/api';
import { readCredentials, readDeletions, writeDeletions } from '@/services/keychain';
import { createTransport } from '@/services/transport';
import { createLine } from '@/utils/in-turn';
import type { Credentials } from '@common/contract';

import type { Readable } from './readable';

/** The identities that the server has yet to delete. The list is in the keychain, so a wipe spares it. */
export interface DeletionsStore extends Readable<{ readonly isPending: boolean }> {
	has(anonId: string): Promise<boolean>;
	add(credentials: Credentials): Promise<void>;
	/** Asks the server to delete one identity, and leaves it on the list. */
	ask(credentials: Credentials): Promise<void>;
	strike(anonId: string): Promise<void>;
	/** Asks for each, and strikes those that are done. */
	flush(): Promise<void>;
}

export function createDeletionsStore({ secrets, apiUrl }: Ports): DeletionsStore {
	const store = createStore(() => ({ isPending: false }));
	const send = createTransport(apiUrl);
	const [inKeychainTurn, inFlushTurn] = [createLine(), createLine()];
	const ask = (credentials: Credentials): Promise<void> => deleteIdentity(send, credentials);

	async function read(): Promise<readonly Credentials[]> {
		const queue = await readDeletions(secrets);
		store.setState({ isPending: queue.length > 0 });
		return queue;
	}

	function replace(anonId: string, ...added: readonly Credentials[]): Promise<void> {
		return inKeychainTurn(async () => {
			const queue = [
				...(await read()).filter((queued) => queued.anonId !== anonId),
				...added,
			];
			await writeDeletions(secrets, queue);
			store.setState({ isPending: queue.length > 0 });
		});
	}

	return {
		...store,
		ask,
		has: async (anonId) =>
			(await inKeychainTurn(read)).some((queued) => queued.anonId === anonId),
		add: (credentials) => replace(credentials.anonId, credentials),
		strike: (anonId) => replace(anonId),
		flush: () =>
			inFlushTurn(async () => {
				for (const credentials of await inKeychainTurn(read)) {
					await ask(credentials);
					// An identity still on the phone stays listed: that is what marks an unfinished wipe.
					const current = await readCredentials(secrets);
					if (current?.anonId !== credentials.anonId) await replace(credentials.anonId);
				}
			}),
	};
}
