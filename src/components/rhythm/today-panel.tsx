import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FigureTile } from '@/components/rhythm/figure-tile';
import { AppText } from '@/components/ui/app-text';
import { Glass } from '@/components/ui/glass';
import { Loading } from '@/components/ui/loading';
import { ProgressRing } from '@/components/ui/progress-ring';
import { useDailyProgress } from '@/hooks/use-daily-progress';
import { useStores } from '@/hooks/use-stores';
import { measureStreaks } from '@/utils/days';

export function TodayPanel(): ReactElement {
	const { t } = useTranslation();
	const { rhythm, surroundings } = useStores();
	const { prayedForCount: count, done, goal } = useDailyProgress();
	const days = useStore(rhythm);
	const today = useStore(surroundings, (state) => state.today);
	const streaks = useMemo(() => measureStreaks(days.byId.values(), today), [days, today]);
	if (!days.isLoaded) return <Loading />;

	return (
		<>
			<Glass className="flex-row flex-wrap items-center gap-x-5 gap-y-3 p-4">
				<ProgressRing fraction={done / goal} text={`${done}/${goal}`} />
				<View className="min-w-32 flex-1 gap-1">
					<AppText variant="lead">{t('rhythm.prayedToday')}</AppText>
					<AppText variant="small" tone="muted">
						{count === 0 ? t('rhythm.heldNone') : t('rhythm.held', { count })}
					</AppText>
				</View>
			</Glass>
			<View className="flex-row flex-wrap gap-3">
				{(['current', 'best'] as const).map((which) => (
					<FigureTile
						key={which}
						label={t(`rhythm.${which}`)}
						value={streaks[which]}
						unit={t('rhythm.days', { count: streaks[which] })}
					/>
				))}
			</View>
		</>
	);
}
