import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Loading } from '@/components/ui/loading';
import { Note } from '@/components/ui/note';
import { PillButton } from '@/components/ui/pill-button';
import { Placeholder } from '@/components/ui/placeholder';
import { useStores } from '@/hooks/use-stores';
import { MAX_LOADED } from '@/stores/wall';

/** What stands in place of the cards when there are none to show. */
export function BareWall(): ReactElement | null {
	const { t } = useTranslation();
	const { list, isFresh, isOffline } = useStore(useStores().wall);
	const compose = (
		<PillButton
			icon="compose"
			size="large"
			label={t('wall.write')}
			onPress={() => router.navigate(isOffline ? '/compose?to=journal' : '/compose')}
		/>
	);

	if (isOffline)
		return (
			<Placeholder icon="journal" title={t('wall.offlineEmpty')}>
				{compose}
			</Placeholder>
		);
	if (!isFresh) return <Loading />;
	if (list.nextCursor !== null) return null;
	if (list.prayers.length === 0)
		return (
			<Placeholder icon="candle" title={t('wall.empty')}>
				{compose}
			</Placeholder>
		);
	return (
		<Placeholder
			icon="hide"
			title={t('wall.allSetAside')}
			description={t('wall.allSetAsideDetail')}
		/>
	);
}

export function WallFoot(): ReactElement | null {
	const { t } = useTranslation();
	const { wall } = useStores();
	const paging = useStore(wall, (state) => (state.isOffline ? 'idle' : state.paging));
	const isFull = useStore(wall, ({ list }) => list.prayers.length >= MAX_LOADED);

	if (isFull) return <Note icon="moon" text={t('wall.farEnough')} />;
	if (paging === 'idle') return null;
	if (paging === 'loading') return <Loading />;
	return (
		<Note icon="alert" text={t('wall.pagingFailed')} isAlert>
			<PillButton variant="glass" label={t('common.retry')} onPress={wall.loadMore} />
		</Note>
	);
}
