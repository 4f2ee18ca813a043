import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, FlatList } from 'react-native';
import { useStore } from 'zustand';

import { goBack } from '@/components/frame/navigation';
import { useTask } from '@/components/frame/use-task';
import { Page } from '@/components/layout/page';
import { useUndo } from '@/components/prayer/use-undo';
import { AppText } from '@/components/ui/app-text';
import { Glass } from '@/components/ui/glass';
import { PillButton } from '@/components/ui/pill-button';
import { Placeholder } from '@/components/ui/placeholder';
import { useDates } from '@/hooks/use-dates';
import { useStores } from '@/hooks/use-stores';
import type { CollectionState } from '@/stores/collection';
import type { Readable } from '@/stores/readable';
import type { SafetyList } from '@/stores/safety';
import type { FiledReport, Mark } from '@/types/records';
import { newestFirst } from '@/utils/newest-first';

const ICONS = { hides: 'hide', blocks: 'block', reports: 'report' } as const;

interface SafetyListProps {
	readonly list: SafetyList;
}

interface MarkCardProps extends SafetyListProps {
	readonly id: string;
	readonly mark: Mark | FiledReport;
}

function MarkCard({ list, id, mark }: MarkCardProps): ReactElement {
	const { t } = useTranslation();
	const undo = useUndo();
	const { run, isPending } = useTask();
	const day = useDates().formatDay(mark.createdAt);

	return (
		<Glass role="article" className="mb-3 gap-2 p-4">
			<AppText variant="prayer" className="overflow-hidden">
				{mark.excerpt}
			</AppText>
			<View className="flex-row flex-wrap items-center justify-between gap-2">
				<AppText variant="caption" tone="muted" className="shrink">
					{'reason' in mark ? `${day} · ${t(`report.${mark.reason}`)}` : day}
				</AppText>
				<PillButton
					variant="glass"
					icon="undo"
					label={t('common.undo')}
					isPending={isPending}
					onPress={() => run(() => undo(list, id))}
				/>
			</View>
		</Glass>
	);
}

export function SafetyListPage({ list }: SafetyListProps): ReactElement {
	const { t } = useTranslation();
	const store: Readable<CollectionState<Mark>> = useStores().safety[list];
	const marks = [...useStore(store).byId].sort(([, a], [, b]) => newestFirst(a, b));
	const about = t(`${list}.about`);

	return (
		<Page title={t(`${list}.title`)} onBack={goBack} isScrolling={marks.length === 0}>
			{marks.length === 0 ? (
				<Placeholder icon={ICONS[list]} title={t(`${list}.empty`)} description={about} />
			) : (
				<FlatList
					data={marks}
					keyExtractor={([id]) => id}
					renderItem={({ item: [id, mark] }) => (
						<MarkCard list={list} id={id} mark={mark} />
					)}
					contentContainerClassName="px-4 pb-safe-offset-4"
					ListFooterComponent={
						<AppText variant="caption" className="px-2 text-soft">
							{about}
						</AppText>
					}
				/>
			)}
		</Page>
	);
}
