import { createStore } from 'zustand/vanilla';

import type { Draft } from '@/types/records';
import { Failure, leaveForNextTime } from '@/utils/failure';
import { newestFirst } from '@/utils/newest-first';
import { findTextProblem } from '@common/text';

import type { LockStore } from './lock';
import type { PostingStore } from './posting';
import type { Readable } from './readable';

interface ComposerState {
	/** The draft on screen. */
	readonly draft: Draft | null;
	/** Another unfinished draft, such as a private one behind the lock. */
	readonly other: 'none' | 'locked' | 'open';
	readonly isSending: boolean;
	readonly error: unknown;
}

export interface ComposerStore extends Readable<ComposerState> {
	/** Brings back the last draft, or starts one, which is Public if it can be. */
	open(canBePublic?: boolean): void;
	close(): void;
	change(changes: Partial<Pick<Draft, 'text' | 'isPublic'>>): void;
	/** Swaps in the other draft, unlocking first if need be. */
	openOther(): Promise<void>;
	/** Resolves to where the prayer went, or null with `error` set. */
	submit(): Promise<'wall' | 'journal' | null>;
}

export function createComposerStore(
	posting: PostingStore,
	lock: LockStore,
	newId: () => string,
): ComposerStore {
	const { drafts } = posting;
	const store = createStore<ComposerState>(() => ({
		draft: null,
		other: 'none',
		isSending: false,
		error: null,
	}));
	const { getState, setState } = store;
	const isBlank = (draft: Draft): boolean => draft.text.trim() === '';
	const isReadable = (draft: Draft): boolean => draft.isPublic || !lock.getState().isLocked;

	function unfinished(): readonly Draft[] {
		return drafts
			.all()
			.filter((draft) => !isBlank(draft))
			.sort(newestFirst);
	}

	/** Ever older, and then round again, so that every draft can be reached. */
	function following(draft: Draft | null): Draft | undefined {
		const all = unfinished();
		const next = all[(all.findIndex(({ id }) => id === draft?.id) + 1) % all.length];
		return next?.id === draft?.id ? undefined : next;
	}

	function blank(isPublic: boolean): Draft {
		return {
			id: newId(),
			text: '',
			isPublic,
			createdAt: new Date().toISOString(),
			attempt: null,
		};
	}

	function show(draft: Draft | null): void {
		const left = getState().draft;
		if (left && left.id !== draft?.id && isBlank(left))
			drafts.remove(left.id).catch(leaveForNextTime);
		const next = following(draft);
		setState({
			draft,
			error: null,
			other: !next ? 'none' : isReadable(next) ? 'open' : 'locked',
		});
	}

	lock.subscribe(() => {
		const { draft } = getState();
		// Still Private, so that someone who carries on typing is not made public unawares.
		if (draft) show(isReadable(draft) ? draft : blank(false));
	});

	return {
		...store,
		open(canBePublic = true) {
			const fitting = unfinished().filter((draft) => canBePublic || !draft.isPublic);
			show(fitting.find(isReadable) ?? blank(canBePublic));
		},
		close: () => show(null),
		change(changes) {
			const { draft, isSending } = getState();
			if (!draft || isSending) return;
			const changed = { ...(drafts.get(draft.id) ?? draft), ...changes };
			setState({ draft: changed });
			posting.keep(changed).then(
				() => getState().error !== null && setState({ error: null }),
				(error: unknown) => setState({ error }),
			);
		},
		async openOther() {
			const next = following(getState().draft);
			if (next && !getState().isSending && (isReadable(next) || (await lock.unlock())))
				show(next);
		},
		async submit() {
			const { draft, isSending } = getState();
			if (!draft || isSending) return null;
			setState({ isSending: true, error: null });
			try {
				if (findTextProblem(draft.text) !== null) throw new Failure('invalid_text');
				await posting.submit(drafts.get(draft.id) ?? draft);
				if (getState().draft?.id === draft.id) show(blank(draft.isPublic));
				return draft.isPublic ? 'wall' : 'journal';
			} catch (error) {
				setState({ error });
				return null;
			} finally {
				setState({ isSending: false });
			}
		},
	};
}
