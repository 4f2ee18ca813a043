import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressDots } from '@/components/ui/progress-dots';
import { TextLink } from '@/components/ui/text-link';
import { useDailyProgress } from '@/hooks/use-daily-progress';

function TodaysProgress(): ReactElement {
	const { t } = useTranslation();
	const { done, goal } = useDailyProgress();

	return (
		<View className="shrink flex-row flex-wrap items-center gap-x-2">
			<ProgressDots done={done} total={goal} />
			<AppText variant="small" className="text-soft">
				{t('wall.progress', { done, goal })}
			</AppText>
		</View>
	);
}

export const WallHeader = memo(function WallHeader(): ReactElement {
	const { t } = useTranslation();

	return (
		<View className="pt-2 pl-5">
			<View className="flex-row items-center pr-3">
				<AppText variant="page" className="flex-1">
					Vela
				</AppText>
				<IconButton
					icon="journal"
					label={t('journal.title')}
					onPress={() => router.navigate('/journal')}
				/>
				<IconButton
					icon="rhythm"
					label={t('rhythm.title')}
					onPress={() => router.navigate('/rhythm')}
				/>
				<IconButton
					icon="settings"
					label={t('settings.title')}
					onPress={() => router.navigate('/settings')}
				/>
				<IconButton
					icon="compose"
					variant="primary"
					label={t('wall.compose')}
					onPress={() => router.navigate('/compose')}
				/>
			</View>
			<View className="flex-row flex-wrap items-center justify-between gap-x-3 pr-5">
				<TodaysProgress />
				<TextLink
					icon="moon"
					label={t('quietTime.title')}
					onPress={() => router.navigate('/quiet-time')}
				/>
			</View>
		</View>
	);
});
