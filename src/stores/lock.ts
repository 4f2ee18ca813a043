import { createStore } from 'zustand/vanilla';

import { translator } from '@/i18n';
import type { Lock } from '@/ports/lock';
import { leaveForNextTime } from '@/utils/failure';

import type { IdentityStore } from './identity';
import type { Readable } from './readable';
import type { SettingsStore } from './settings';
import type { SurroundingsStore } from './surroundings';

export interface LockStore extends Readable<{ readonly isLocked: boolean }> {
	/** Resolves to whether the journal is open, asking for the owner if it was not. */
	unlock(): Promise<boolean>;
	turn(isOn: boolean): Promise<'done' | 'declined' | 'noPasscode'>;
}

interface Needs {
	readonly port: Lock;
	readonly identity: IdentityStore;
	readonly settings: SettingsStore;
	readonly surroundings: SurroundingsStore;
}

export function createLockStore({ port, identity, settings, surroundings }: Needs): LockStore {
	const store = createStore(() => ({ isLocked: false }));
	let isOwnerHere = false;
	let asking: Promise<boolean> | undefined;

	function setOwnerHere(isHere: boolean): void {
		isOwnerHere = isHere;
		store.setState({ isLocked: settings.getState().lockOn && !isHere });
	}

	async function ask(): Promise<boolean> {
		const t = translator(identity.getState().language);
		const prompt = { message: t('lock.prompt'), cancelLabel: t('common.cancel') };
		// Removing a passcode takes the passcode, and must not shut anyone out of their journal.
		const isOwner = !(await port.hasPasscode()) || (await port.confirmOwner(prompt));
		if (isOwner) setOwnerHere(true);
		return isOwner;
	}

	const askOnce = (): Promise<boolean> => (asking ??= ask().finally(() => (asking = undefined)));

	settings.subscribe(({ lockOn }, before) => {
		if (lockOn === before.lockOn) return;
		setOwnerHere(isOwnerHere);
		port.setSwitcherCover(lockOn).catch(leaveForNextTime);
	});
	// Not on `inactive`, which Face ID's own prompt causes.
	surroundings.subscribe(({ presence }, before) => {
		if (presence === 'background' && before.presence !== presence) setOwnerHere(false);
	});

	return {
		...store,
		unlock: async () => !store.getState().isLocked || askOnce(),
		async turn(isOn) {
			if (isOn && !(await port.hasPasscode())) return 'noPasscode';
			if (!(await askOnce())) return 'declined';
			await settings.change({ lockOn: isOn });
			return 'done';
		},
	};
}
