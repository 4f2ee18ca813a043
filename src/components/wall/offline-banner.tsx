import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Glass } from '@/components/ui/glass';
import { Note } from '@/components/ui/note';
import { useStores } from '@/hooks/use-stores';

export function OfflineBanner({ className }: { readonly className?: string }): ReactElement | null {
	const { t } = useTranslation();
	const isOffline = useStore(useStores().wall, (state) => state.isOffline);
	if (!isOffline) return null;

	return (
		<Glass className={className}>
			<Note icon="offline" text={t('wall.offline')} isAlert className="px-4 py-3" />
		</Glass>
	);
}
