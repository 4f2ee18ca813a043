import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { goToWall } from '@/components/frame/navigation';
import { Loading } from '@/components/ui/loading';
import { PillButton } from '@/components/ui/pill-button';
import { Placeholder } from '@/components/ui/placeholder';
import { useStores } from '@/hooks/use-stores';

/** Quiet time when no prayer is on screen. */
export function QuietEnding(): ReactElement {
	const { t } = useTranslation();
	const { quietTime } = useStores();
	const { phase, done } = useStore(quietTime);
	const held = t('rhythm.held', { count: done });
	const leave = <PillButton size="large" label={t('common.toWall')} onPress={goToWall} />;

	switch (phase) {
		case 'finished':
			return (
				<Placeholder icon="candle" title={t('quietTime.thanks')} description={held}>
					{leave}
					<PillButton
						variant="ghost"
						label={t('quietTime.goOn')}
						onPress={quietTime.begin}
					/>
				</Placeholder>
			);
		case 'empty':
			return (
				<Placeholder
					icon="moon"
					title={t('quietTime.empty')}
					description={done > 0 ? held : t('quietTime.emptyDetail')}
				>
					{leave}
				</Placeholder>
			);
		case 'failed':
			return (
				<Placeholder icon="offline" title={t('quietTime.failed')}>
					<PillButton size="large" label={t('common.retry')} onPress={quietTime.retry} />
				</Placeholder>
			);
		default:
			return <Loading />;
	}
}
