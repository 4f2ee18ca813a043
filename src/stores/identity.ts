import { bytesToHex } from '@noble/hashes/utils.js';
import { createStore } from 'zustand/vanilla';

import type { Ports } from '@/ports';
import { registerIdentity } from '@/services/api';
import type { Archive } from '@/services/archive';
import { readCredentials, writeCredentials } from '@/services/keychain';
import type { Transport } from '@/services/transport';
import { type Identity, identitySchema } from '@/types/records';
import { Failure, isFailure, leaveForNextTime } from '@/utils/failure';
import { createLine } from '@/utils/in-turn';
import { suggestLanguage } from '@/utils/suggest-language';
import type { Credentials } from '@common/contract';
import type { Language } from '@common/languages';
import { deriveAuthorKey } from '@common/signing';

import type { Readable } from './readable';

interface IdentityState {
	/** The phone's own language, until one is chosen. */
	readonly language: Language;
	readonly hasChosenLanguage: boolean;
	readonly authorKey: string | null;
}

export interface IdentityStore extends Readable<IdentityState> {
	load(): Promise<void>;
	/** The first choice also makes the identity. */
	chooseLanguage(language: Language): Promise<void>;
	credentials(): Promise<Credentials>;
	/** Takes over an identity that the server knows. */
	adopt(credentials: Credentials): Promise<void>;
	readonly sendSigned: Transport;
}

interface Needs {
	readonly ports: Ports;
	readonly archive: Archive;
	readonly send: Transport;
	readonly signal: AbortSignal;
}

export function createIdentityStore({ ports, archive, send, signal }: Needs): IdentityStore {
	const { secrets, cryptography, device } = ports;
	const slot = archive.slot('identity', identitySchema);
	const [inKeychainTurn, inRegisteringTurn] = [createLine(), createLine()];
	const store = createStore<IdentityState>(() => ({
		language: suggestLanguage(device.locale()),
		hasChosenLanguage: false,
		authorKey: null,
	}));
	let record: Identity | null = null;
	let held: Credentials | null = null;

	function hold(credentials: Credentials): Credentials {
		held = credentials;
		store.setState({ authorKey: deriveAuthorKey(credentials.anonId) });
		return credentials;
	}

	async function keep(credentials: Credentials): Promise<Credentials> {
		if (signal.aborted) throw new Failure('abandoned');
		await writeCredentials(secrets, credentials);
		return hold(credentials);
	}

	function credentials(): Promise<Credentials> {
		return inKeychainTurn(async () => {
			if (held) return held;
			const found = await readCredentials(secrets);
			if (found) return hold(found);
			const secret = bytesToHex(await cryptography.randomBytes(32));
			return keep({ anonId: cryptography.randomUuid().toLowerCase(), secret });
		});
	}

	async function note(anonId: string, changes: Partial<Identity>): Promise<void> {
		const { language } = store.getState();
		const fresh = {
			anonId,
			language,
			createdAt: new Date().toISOString(),
			isRegistered: false,
		};
		record = { ...(record?.anonId === anonId ? record : fresh), ...changes };
		await slot.write(record);
	}

	function registerOnce(signer: Credentials): Promise<void> {
		return inRegisteringTurn(async () => {
			if (record?.anonId === signer.anonId && record.isRegistered) return;
			await registerIdentity(send, signer);
			await note(signer.anonId, { isRegistered: true }).catch(leaveForNextTime);
		});
	}

	return {
		...store,
		credentials,
		async load() {
			// A keychain that will not open must not keep anyone from their journal.
			const [stored, found] = await Promise.all([
				slot.read(),
				readCredentials(secrets).catch(leaveForNextTime),
			]);
			record = stored;
			if (found) hold(found);
			if (stored) store.setState({ language: stored.language, hasChosenLanguage: true });
		},
		async chooseLanguage(language) {
			const first = store.getState().hasChosenLanguage ? null : await credentials();
			await note((first ?? record ?? (await credentials())).anonId, { language });
			store.setState({ language, hasChosenLanguage: true });
			if (first) registerOnce(first).catch(leaveForNextTime);
		},
		async adopt(adopted) {
			await inKeychainTurn(() => keep(adopted));
			await note(adopted.anonId, { isRegistered: true });
		},
		async sendSigned(call) {
			const signer = await credentials();
			await registerOnce(signer);
			try {
				return await send({ ...call, signer });
			} catch (error) {
				if (!isFailure(error, 'unknown_identity') || signer !== held) throw error;
				await registerIdentity(send, signer);
				return send({ ...call, signer });
			}
		},
	};
}
