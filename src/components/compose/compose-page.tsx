import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { DraftForm } from '@/components/compose/draft-form';
import { useStores } from '@/hooks/use-stores';

export function ComposePage(): ReactElement | null {
	const { composer } = useStores();
	const draft = useStore(composer, (state) => state.draft);
	// Someone who was invited to write in their journal must not start out on the wall.
	const isForJournal = useLocalSearchParams().to === 'journal';

	useLayoutEffect(() => {
		composer.open(!isForJournal);
		return composer.close;
	}, [composer, isForJournal]);

	return draft && <DraftForm draft={draft} />;
}
