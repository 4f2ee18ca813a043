import type { Ports } from '@/ports';
import { createApi } from '@/services/api';
import { openArchive } from '@/services/archive';
import { createTransport } from '@/services/transport';
import type { WallChange } from '@/utils/wall-list';

import { type ComposerStore, createComposerStore } from './composer';
import type { DeletionsStore } from './deletions';
import { createIdentityStore, type IdentityStore } from './identity';
import { createJournalStore, type JournalStore } from './journal';
import { createLockStore, type LockStore } from './lock';
import { createMovingStore, type MovingStore } from './moving';
import { createNewsStore, type NewsStore } from './news';
import { createNotifyingStore, type NotifyingStore } from './notifying';
import { createOfferingsStore, type OfferingsStore } from './offerings';
import { createOwnPrayersStore, type OwnPrayersStore } from './own-prayers';
import { createPlusStore, type PlusStore } from './plus';
import { createPostingStore, type PostingStore } from './posting';
import { createPrayingStore, type PrayingStore } from './praying';
import { createQuietTimeStore, type QuietTimeStore } from './quiet-time';
import { createRhythmStore, type RhythmStore } from './rhythm';
import { createSafetyStore, type SafetyStore } from './safety';
import { createSettingsStore, type SettingsStore } from './settings';
import { createSurroundingsStore, type SurroundingsStore } from './surroundings';
import { createWallStore, type WallStore } from './wall';

/** All that one phone holds in memory. Delete everything throws it away and makes another. */
export interface Stores {
	readonly ports: Ports;
	readonly composer: ComposerStore;
	readonly deletions: DeletionsStore;
	readonly identity: IdentityStore;
	readonly journal: JournalStore;
	readonly lock: LockStore;
	readonly moving: MovingStore;
	readonly news: NewsStore;
	readonly notifying: NotifyingStore;
	readonly offerings: OfferingsStore;
	readonly ownPrayers: OwnPrayersStore;
	readonly plus: PlusStore;
	readonly posting: PostingStore;
	readonly praying: PrayingStore;
	readonly quietTime: QuietTimeStore;
	readonly rhythm: RhythmStore;
	readonly safety: SafetyStore;
	readonly settings: SettingsStore;
	readonly surroundings: SurroundingsStore;
	readonly wall: WallStore;
	/** Tells every store that shows prayers of a change, heard live or in an answer. */
	readonly publish: (change: WallChange) => void;
}

/** Once `signal` aborts, the stores neither write nor send. */
export function createStores(ports: Ports, deletions: DeletionsStore, signal: AbortSignal): Stores {
	const { billing, push } = ports;
	const newId = (): string => ports.cryptography.randomUuid().toLowerCase();
	const pulse = (): void => ports.device.pulse();
	const publish = (change: WallChange): void => {
		for (const store of [wall, ownPrayers, quietTime]) store.apply(change);
	};

	const archive = openArchive(ports.storage, signal);
	const send = createTransport(ports.apiUrl, { signal, onUnreachable: () => wall.markOffline() });
	const identity = createIdentityStore({ ports, archive, send, signal });
	const api = createApi(send, identity.sendSigned);
	const base = {
		ports,
		deletions,
		identity,
		publish,
		journal: createJournalStore(api, archive, publish),
		news: createNewsStore(),
		rhythm: createRhythmStore(archive),
		safety: createSafetyStore(api, archive, publish),
		settings: createSettingsStore(archive),
		surroundings: createSurroundingsStore(ports.device, signal),
	};
	const needs = { ...base, api, archive, send, signal, newId };

	const wall: WallStore = createWallStore(api, archive);
	const lock = createLockStore({ ...needs, port: ports.lock });
	const notifying = createNotifyingStore(needs);
	const plus = createPlusStore(billing, base.settings);
	const posting = createPostingStore(needs);
	const praying = createPrayingStore({ ...needs, pulse });
	const ownPrayers = createOwnPrayersStore({ ...needs, push });
	const quietTime = createQuietTimeStore({ ...needs, praying, wall });

	return {
		...base,
		wall,
		lock,
		notifying,
		plus,
		posting,
		praying,
		ownPrayers,
		quietTime,
		composer: createComposerStore(posting, lock, newId),
		moving: createMovingStore({ ...needs, notifying, praying, ownPrayers }),
		offerings: createOfferingsStore({ ...needs, billing, plus }),
	};
}
