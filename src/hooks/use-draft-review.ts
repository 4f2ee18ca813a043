import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Draft } from '@/types/records';
import { speaksOfSelfHarm } from '@/utils/crisis-words';
import { holdsIdentifyingDetail } from '@/utils/identifying-details';
import { findProfanity, type TextSpan } from '@common/profanity';

import { useStores } from './use-stores';

interface DraftReview {
	readonly blocked: readonly TextSpan[];
	readonly firstBlockedWord: string | null;
	readonly isIdentifying: boolean;
	readonly needsCare: boolean;
}

/** Reads the draft just after each keystroke is drawn. Nothing that it finds is kept or sent. */
export function useDraftReview({ text: typed, isPublic }: Draft): DraftReview {
	const language = useStore(useStores().identity, (state) => state.language);
	const text = useDeferredValue(typed);

	return useMemo(() => {
		const blocked = isPublic ? findProfanity(text, language) : [];
		return {
			blocked,
			firstBlockedWord: blocked[0] ? text.slice(blocked[0].start, blocked[0].end) : null,
			isIdentifying: isPublic && holdsIdentifyingDetail(text),
			needsCare: speaksOfSelfHarm(text),
		};
	}, [text, isPublic, language]);
}
