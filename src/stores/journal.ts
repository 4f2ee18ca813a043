import type { Api } from '@/services/api';
import type { Archive } from '@/services/archive';
import { type JournalEntry, journalEntrySchema, revisionSchema } from '@/types/records';
import { isFailure, leaveForNextTime } from '@/utils/failure';
import type { WallChange } from '@/utils/wall-list';
import { cleanText } from '@common/text';

import { type Collection, createCollection } from './collection';

/** An entry's own words, or the note that marks it answered. */
export type EntryPart = 'text' | 'answer';

/** `leftOnWall`: it was posted under an identity that this phone no longer holds. */
export type Erasure = 'erased' | 'leftOnWall';

export interface JournalStore {
	readonly entries: Collection<JournalEntry>;
	loadUnsaved(): Promise<void>;
	unsavedText(id: string, part: EntryPart): string | undefined;
	keepUnsaved(id: string, part: EntryPart, text: string): Promise<void>;
	discardUnsaved(id: string, part: EntryPart): Promise<void>;
	revise(entry: JournalEntry, part: EntryPart, text: string): Promise<void>;
	/** The note is kept, and offered again when the entry is next marked answered. */
	reopen(entry: JournalEntry): Promise<void>;
	erase(entry: JournalEntry): Promise<Erasure>;
	/** Deletes one's own prayer from the wall, and its entry if there is one. */
	eraseShared(prayerId: string): Promise<Erasure>;
}

export function createJournalStore(
	api: Api,
	archive: Archive,
	publish: (change: WallChange) => void,
): JournalStore {
	const entries = createCollection(archive, {
		name: 'entry',
		schema: journalEntrySchema,
		idOf: ({ id }) => id,
	});
	const revisions = createCollection(archive, {
		name: 'revision',
		schema: revisionSchema,
		idOf: ({ id }) => id,
	});
	const revisionId = (id: string, part: EntryPart): string => `${id}.${part}`;
	const discardUnsaved = (id: string, part: EntryPart): Promise<void> =>
		revisions.remove(revisionId(id, part));

	async function takeDown(id: string): Promise<void> {
		await api.takeDown(id);
		publish({ type: 'removed', id });
	}

	async function forget({ id }: JournalEntry): Promise<void> {
		await Promise.all([discardUnsaved(id, 'text'), discardUnsaved(id, 'answer')]);
		await entries.remove(id);
	}

	return {
		entries,
		discardUnsaved,
		loadUnsaved: revisions.load,
		unsavedText: (id, part) => revisions.get(revisionId(id, part))?.text,
		keepUnsaved: (id, part, text) => revisions.hold({ id: revisionId(id, part), text }),
		async revise(entry, part, typed) {
			const text = cleanText(typed);
			const answeredAt = entry.answeredAt ?? new Date().toISOString();
			const answer = { answered: true, answeredAt, answerNote: text === '' ? null : text };
			await entries.save([{ ...entry, ...(part === 'text' ? { text } : answer) }]);
			await discardUnsaved(entry.id, part).catch(leaveForNextTime);
		},
		reopen: (entry) => entries.save([{ ...entry, answered: false, answeredAt: null }]),
		async erase(entry) {
			try {
				if (entry.sharedPrayerId !== null) await takeDown(entry.sharedPrayerId);
			} catch (error) {
				if (!isFailure(error, 'not_yours')) throw error;
				await forget(entry);
				return 'leftOnWall';
			}
			await forget(entry);
			return 'erased';
		},
		async eraseShared(prayerId) {
			await Promise.all([takeDown(prayerId), entries.load()]);
			const entry = entries.all().find(({ sharedPrayerId }) => sharedPrayerId === prayerId);
			if (entry) await forget(entry);
			return 'erased';
		},
	};
}
