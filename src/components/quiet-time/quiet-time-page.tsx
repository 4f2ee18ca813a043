import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { goBack } from '@/components/frame/navigation';
import { Page } from '@/components/layout/page';
import { type OpenMenu, PrayerMenu } from '@/components/prayer/prayer-menu';
import { QuietEnding } from '@/components/quiet-time/quiet-ending';
import { QuietPrayer } from '@/components/quiet-time/quiet-prayer';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressDots } from '@/components/ui/progress-dots';
import { useStores } from '@/hooks/use-stores';

export function QuietTimePage(): ReactElement {
	const { t } = useTranslation();
	const { quietTime } = useStores();
	const { queue, done, total } = useStore(quietTime);
	const [menu, setMenu] = useState<OpenMenu | null>(null);
	const [prayer] = queue;

	useEffect(() => {
		void quietTime.begin();
		return quietTime.end;
	}, [quietTime]);

	const actions = (
		<>
			<View
				accessible
				role="img"
				aria-label={t('quietTime.progress', { done, total })}
				className="px-2"
			>
				<ProgressDots done={done} total={total} />
			</View>
			{prayer && (
				<IconButton
					icon="more"
					label={t('common.more')}
					onPress={() => setMenu({ prayer })}
				/>
			)}
		</>
	);

	return (
		<Page backIcon="close" onBack={goBack} actions={actions} contentKey={prayer?.id}>
			{prayer ? <QuietPrayer prayer={prayer} /> : <QuietEnding />}
			{menu && <PrayerMenu {...menu} onChange={setMenu} />}
		</Page>
	);
}
