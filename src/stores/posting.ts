import type { Api } from '@/services/api';
import type { Archive } from '@/services/archive';
import { type Draft, draftSchema } from '@/types/records';
import { isFailure, leaveForNextTime } from '@/utils/failure';
import { createLine } from '@/utils/in-turn';
import type { WallChange } from '@/utils/wall-list';
import { idSchema } from '@common/contract';
import { cleanText } from '@common/text';

import { type Collection, createCollection } from './collection';
import type { IdentityStore } from './identity';
import type { JournalStore } from './journal';
import type { RhythmStore } from './rhythm';

/** Carries drafts to the journal and the wall, once each, whatever is lost on the way. */
export interface PostingStore {
	readonly drafts: Collection<Draft>;
	load(): Promise<void>;
	/** Stores the draft, and withdraws an earlier try that no longer says the same. */
	keep(draft: Draft): Promise<void>;
	submit(draft: Draft): Promise<void>;
	/** Moves a draft whose post did land into the journal. */
	file(draft: Draft): Promise<void>;
	sendWithdrawals(): Promise<void>;
}

interface Needs {
	readonly api: Api;
	readonly archive: Archive;
	readonly identity: IdentityStore;
	readonly journal: JournalStore;
	readonly rhythm: RhythmStore;
	readonly newId: () => string;
	readonly publish: (change: WallChange) => void;
}

export function createPostingStore(needs: Needs): PostingStore {
	const { api, archive, identity, journal, rhythm, newId, publish } = needs;
	const drafts = createCollection(archive, {
		name: 'draft',
		schema: draftSchema,
		idOf: ({ id }) => id,
	});
	const withdrawals = createCollection(archive, {
		name: 'withdrawal',
		schema: idSchema,
		idOf: (id) => id,
	});
	const inTurn = createLine();

	/** All of them each time, since one that a full disk refused is the only trace of a public post. */
	function storeWithdrawals(...added: readonly string[]): Promise<void> {
		return withdrawals.hold(...withdrawals.all(), ...added);
	}

	function sendWithdrawals(): Promise<void> {
		return inTurn(async () => {
			for (const id of withdrawals.all()) {
				await api.takeDown(id).catch((error: unknown) => {
					if (!isFailure(error, 'not_yours')) throw error;
				});
				await withdrawals.remove(id);
			}
		});
	}

	async function file({ id, text, attempt }: Draft): Promise<void> {
		const createdAt = attempt?.sentAt ?? new Date().toISOString();
		await journal.entries.save([
			{
				id,
				text: cleanText(text),
				isPublic: attempt !== null,
				sharedPrayerId: attempt?.prayerId ?? null,
				createdAt,
				answered: false,
				answeredAt: null,
				answerNote: null,
			},
		]);
		// The prayer is safe now, so neither of these may make it look lost.
		await Promise.allSettled([drafts.drop(id), rhythm.creditPost(new Date(createdAt))]);
	}

	async function post(draft: Draft): Promise<void> {
		const [id, text] = [draft.attempt?.prayerId ?? newId(), cleanText(draft.text)];
		const sent = {
			...draft,
			attempt: { prayerId: id, text, sentAt: new Date().toISOString() },
		};
		await drafts.save([sent]);
		try {
			publish({
				type: 'new',
				prayer: await api.post({ id, text, lang: identity.getState().language }),
			});
		} catch (error) {
			// The earlier try landed and has been deleted since, so this is a new prayer.
			if (isFailure(error, 'id_taken') && draft.attempt)
				return post({ ...draft, attempt: null });
			if (isFailure(error, 'please_rephrase', 'invalid_text')) await drafts.hold(draft);
			throw error;
		}
		await file(sent);
	}

	return {
		drafts,
		file,
		sendWithdrawals,
		async load() {
			const [entryIds] = await Promise.all([
				journal.entries.idsAtLaunch(),
				drafts.load(),
				withdrawals.load(),
			]);
			// The app may have stopped between storing an entry or a withdrawal and updating its draft.
			for (const draft of drafts.all()) {
				if (entryIds.includes(draft.id))
					await drafts.drop(draft.id).catch(leaveForNextTime);
				else if (draft.attempt && withdrawals.get(draft.attempt.prayerId))
					await drafts.hold({ ...draft, attempt: null }).catch(leaveForNextTime);
			}
		},
		async keep(draft) {
			const { attempt } = draft;
			if (!attempt || (draft.isPublic && cleanText(draft.text) === attempt.text)) {
				await Promise.all([storeWithdrawals(), drafts.hold(draft)]);
				return;
			}
			const stored = Promise.all([
				storeWithdrawals(attempt.prayerId),
				drafts.hold({ ...draft, attempt: null }),
			]);
			publish({ type: 'removed', id: attempt.prayerId });
			sendWithdrawals().catch(leaveForNextTime);
			await stored;
		},
		async submit(draft) {
			await storeWithdrawals();
			await (draft.isPublic ? post(draft) : file(draft));
		},
	};
}
