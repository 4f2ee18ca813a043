import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Draft } from '@/types/records';
import { speaksOfSelfHarm } from '@/utils/crisis-words';
import { holdsIdentifyingDetail } from '@/utils/identifying-details';
import { findProfanity, type TextSpan } from '@common/profanity';

import { useIsSlow } from './use-is-slow';
import { useStores } from './use-stores';

interface DraftReview {
	readonly isBlocked: boolean;
	readonly highlights: readonly TextSpan[];
	readonly firstBlockedWord: string | null;
	readonly isIdentifying: boolean;
	readonly needsCare: boolean;
}

/** Reads the draft just after each keystroke is drawn. Nothing that it finds is kept or sent. */
export function useDraftReview({ text: typed, isPublic }: Draft): DraftReview {
	const language = useStore(useStores().identity, (state) => state.language);
	const text = useDeferredValue(typed);

	const { found, ...review } = useMemo(
		() => ({
			found: isPublic ? findProfanity(text, language) : [],
			isIdentifying: isPublic && holdsIdentifyingDetail(text),
			needsCare: speaksOfSelfHarm(text),
		}),
		[text, isPublic, language],
	);
	// The last word may be half typed ("cul" of "culpa"), so it is pointed out only after a pause.
	const hasPaused = useIsSlow(found.at(-1)?.end === text.length);
	const highlights = found.filter(({ end }) => end < text.length || hasPaused);

	return {
		...review,
		highlights,
		isBlocked: found.length > 0,
		firstBlockedWord: highlights[0] ? text.slice(highlights[0].start, highlights[0].end) : null,
	};
}
