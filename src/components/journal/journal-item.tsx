import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { PrayerPane } from '@/components/prayer/prayer-pane';
import { Tallies } from '@/components/prayer/tallies';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Note } from '@/components/ui/note';
import { useDates } from '@/hooks/use-dates';
import { useStores } from '@/hooks/use-stores';
import type { JournalEntry } from '@/types/records';

function WallStanding({ prayerId }: { readonly prayerId: string }): ReactElement | null {
	const { t } = useTranslation();
	const standing = useStore(useStores().ownPrayers, ({ byId }) => byId.get(prayerId));
	if (!standing) return null;

	return (
		<>
			<Tallies {...standing} />
			{standing.status !== 'visible' && (
				<Note
					icon="info"
					tone="muted"
					text={t(`journal.${standing.status}`)}
					className="px-0"
				/>
			)}
		</>
	);
}

interface JournalItemProps {
	readonly entry: JournalEntry;
	readonly onMore: (entry: JournalEntry) => void;
}

export const JournalItem = memo(function JournalItem({
	entry,
	onMore,
}: JournalItemProps): ReactElement {
	const { t } = useTranslation();
	const { formatDay, isToday } = useDates();
	const day = isToday(entry.createdAt) ? t('common.today') : formatDay(entry.createdAt);
	const caption = (
		<>
			<Icon name={entry.isPublic ? 'public' : 'lock'} size="inline" tone="muted" />
			<AppText variant="caption" tone="muted" className="shrink">
				{`${t(entry.isPublic ? 'common.public' : 'common.private')} · ${day}`}
			</AppText>
		</>
	);

	return (
		<PrayerPane caption={caption} text={entry.text} onMore={() => onMore(entry)}>
			{entry.sharedPrayerId !== null && <WallStanding prayerId={entry.sharedPrayerId} />}
			{entry.answeredAt !== null && (
				<View className="gap-1 rounded-xl bg-inset p-3">
					<View className="flex-row items-center gap-1.5">
						<Icon name="answered" size="inline" tone="candle" />
						<AppText variant="small" tone="candle" className="shrink">
							{t('journal.answeredOn', { date: formatDay(entry.answeredAt) })}
						</AppText>
					</View>
					{entry.answerNote !== null && (
						<AppText variant="small">{entry.answerNote}</AppText>
					)}
				</View>
			)}
		</PrayerPane>
	);
});
