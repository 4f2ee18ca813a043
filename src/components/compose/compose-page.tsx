import { type ReactElement, useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { DraftForm } from '@/components/compose/draft-form';
import { useStores } from '@/hooks/use-stores';

export function ComposePage(): ReactElement | null {
	const { composer } = useStores();
	const draft = useStore(composer, (state) => state.draft);

	useLayoutEffect(() => {
		composer.open();
		return composer.close;
	}, [composer]);

	return draft && <DraftForm draft={draft} />;
}
