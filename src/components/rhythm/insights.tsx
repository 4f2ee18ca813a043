import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { PaywallSheet } from '@/components/plus/paywall-sheet';
import { FigureTile } from '@/components/rhythm/figure-tile';
import { AppText } from '@/components/ui/app-text';
import { BarChart } from '@/components/ui/bar-chart';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useDates } from '@/hooks/use-dates';
import { useStores } from '@/hooks/use-stores';
import { sumWeeks } from '@/utils/days';

function TwelveWeeks(): ReactElement | null {
	const { t } = useTranslation();
	const { journal, rhythm, surroundings } = useStores();
	const { format } = useDates();
	const { today, locale } = useStore(surroundings);
	const entries = [...useStore(journal.entries).byId.values()];
	const weeks = sumWeeks(useStore(rhythm).byId, today.date, locale.weekStartsOn);
	const [first, last] = [weeks[0], weeks.at(-1)];
	if (!first || !last) return null;

	const since = first.start.toISOString();
	const totals = {
		daysPrayed: weeks.reduce((sum, week) => sum + week.daysPrayed, 0),
		answered: entries.filter(({ answeredAt }) => answeredAt !== null && answeredAt >= since)
			.length,
	};
	const bars = weeks.map(({ start, prayedForCount: count }) => ({
		key: start.toISOString(),
		value: count,
		accessibleName: t('insights.week', { date: format(start, 'day'), count }),
	}));

	return (
		<>
			<RowGroup label={t('insights.title')}>
				<View className="gap-3 p-4">
					<View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
						<AppText className="shrink">{t('insights.perWeek')}</AppText>
						<AppText variant="small" tone="muted">
							{t('insights.thisWeek', { count: last.prayedForCount })}
						</AppText>
					</View>
					<BarChart
						bars={bars}
						startLabel={format(first.start, 'shortDay')}
						endLabel={format(last.start, 'shortDay')}
					/>
				</View>
			</RowGroup>
			<View className="flex-row flex-wrap gap-3">
				{(['daysPrayed', 'answered'] as const).map((which) => (
					<FigureTile
						key={which}
						label={t(`insights.${which}`)}
						value={totals[which]}
						unit={t('insights.inTwelveWeeks')}
					/>
				))}
			</View>
		</>
	);
}

export function Insights(): ReactElement {
	const { t } = useTranslation();
	const hasPlus = useStore(useStores().settings, (state) => state.plusActive);
	const [isAsking, setIsAsking] = useState(false);

	return (
		<>
			{hasPlus ? (
				<TwelveWeeks />
			) : (
				<RowGroup label={t('insights.title')}>
					<Row
						icon="chart"
						label={t('insights.locked')}
						detail={t('insights.lockedDetail')}
						onPress={() => setIsAsking(true)}
					/>
				</RowGroup>
			)}
			{isAsking && <PaywallSheet onClosed={() => setIsAsking(false)} />}
		</>
	);
}
