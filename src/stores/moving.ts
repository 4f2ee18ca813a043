import type { Ports } from '@/ports';
import { type Api, isIdentityKnown } from '@/services/api';
import { makeMoveCode } from '@/services/move-code';
import { type Belongings, packMoveFile, readMoveFile, unpackMoveFile } from '@/services/move-file';
import type { Transport } from '@/services/transport';
import type { ProgressListener } from '@/utils/batches';
import { toDateKey } from '@/utils/days';
import { leaveForNextTime } from '@/utils/failure';
import { makePrivate, mergeDays, mergeEntries } from '@/utils/merge-records';
import type { Credentials } from '@common/contract';

import type { DeletionsStore } from './deletions';
import type { IdentityStore } from './identity';
import type { JournalStore } from './journal';
import type { NotifyingStore } from './notifying';
import type { OwnPrayersStore } from './own-prayers';
import type { PrayingStore } from './praying';
import type { RhythmStore } from './rhythm';
import type { SafetyStore } from './safety';
import type { SettingsStore } from './settings';

/** `forgotten`: the server no longer knows it. `taken`: this phone has posted under another. */
export type IdentityVerdict = 'adopted' | 'forgotten' | 'taken';

export interface Arrival {
	readonly entryCount: number;
	readonly verdict: IdentityVerdict;
}

/** Moving to a new phone, by one encrypted file. */
export interface MovingStore {
	makeCode(): Promise<string>;
	shareFile(code: string): Promise<void>;
	/** Null if the user picks nothing. */
	pickFile(): Promise<Uint8Array | null>;
	restore(file: Uint8Array, code: string, onProgress?: ProgressListener): Promise<Arrival>;
}

interface Needs {
	readonly ports: Ports;
	readonly api: Api;
	readonly send: Transport;
	readonly deletions: DeletionsStore;
	readonly identity: IdentityStore;
	readonly journal: JournalStore;
	readonly notifying: NotifyingStore;
	readonly praying: PrayingStore;
	readonly rhythm: RhythmStore;
	readonly safety: SafetyStore;
	readonly settings: SettingsStore;
	readonly ownPrayers: OwnPrayersStore;
}

export function createMovingStore(needs: Needs): MovingStore {
	const { ports, api, send, deletions, identity, journal, praying, rhythm, safety, settings } =
		needs;
	const { cryptography, files } = ports;
	const loadAll = (): Promise<unknown> => Promise.all([journal.entries.load(), rhythm.load()]);

	async function gather(): Promise<Belongings> {
		await loadAll();
		const { goal, reminderOn, reminderTime, theme, lockOn } = settings.getState();
		return {
			credentials: await identity.credentials(),
			settings: { goal, reminderOn, reminderTime, theme, lockOn },
			entries: journal.entries.all(),
			days: rhythm.all(),
			prayedIds: [...praying.getState().prayedIds],
			hides: safety.hides.all(),
			blocks: safety.blocks.all(),
			reports: safety.reports.all(),
		};
	}

	async function settleIdentity(arriving: Credentials): Promise<IdentityVerdict> {
		const current = await identity.credentials();
		if (current.anonId === arriving.anonId) return 'adopted';
		if ((await deletions.has(arriving.anonId)) || !(await isIdentityKnown(send, arriving)))
			return 'forgotten';
		if ((await api.ownPrayers()).length > 0) return 'taken';
		await identity.adopt(arriving);
		// Nothing could delete the replaced identity later. Its reports pass to the adopted one.
		await deletions.add(current);
		await deletions.flush().catch(leaveForNextTime);
		await Promise.allSettled(
			safety.reports.all().map(({ prayerId, reason }) => api.report(prayerId, reason)),
		);
		return 'adopted';
	}

	async function unpack(
		belongings: Belongings,
		isAdopted: boolean,
		onProgress?: ProgressListener,
	): Promise<void> {
		const entries = isAdopted ? belongings.entries : belongings.entries.map(makePrivate);
		const here = settings.getState();
		// First, so that a locked journal never stands open on the new phone.
		await settings.change({
			...belongings.settings,
			lockOn: here.lockOn || belongings.settings.lockOn,
			theme: here.plusActive ? belongings.settings.theme : here.theme,
		});
		await journal.entries.save(mergeEntries(journal.entries.getState(), entries), onProgress);
		await rhythm.save(mergeDays(rhythm.getState().byId, belongings.days));
		await praying.remember(belongings.prayedIds);
		await safety.hides.save(belongings.hides);
		await safety.blocks.save(belongings.blocks);
		await safety.reports.save(belongings.reports);
	}

	return {
		makeCode: () => makeMoveCode(cryptography),
		async shareFile(code) {
			const contents = await packMoveFile(cryptography, await gather(), code);
			await files.share({
				name: `vela-${toDateKey(new Date())}.vela`,
				mimeType: 'application/octet-stream',
				contents,
			});
		},
		async pickFile() {
			const picked = await files.pick();
			return picked && readMoveFile(picked);
		},
		async restore(file, code, onProgress) {
			const [belongings] = await Promise.all([
				unpackMoveFile(cryptography, file, code),
				loadAll(),
			]);
			const verdict = await settleIdentity(belongings.credentials);
			await unpack(belongings, verdict === 'adopted', onProgress);
			needs.ownPrayers.takeOver().catch(leaveForNextTime);
			// The permission does not move, and iOS lists no switch for it until the app has asked.
			if (belongings.settings.reminderOn)
				needs.notifying.askPermission().catch(leaveForNextTime);
			return { entryCount: belongings.entries.length, verdict };
		},
	};
}
