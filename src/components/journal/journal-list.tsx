import { memo, type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem, View, type ViewToken } from 'react-native';

import { JournalFoot } from '@/components/journal/journal-ends';
import { JournalItem } from '@/components/journal/journal-item';
import { MonthStrip } from '@/components/journal/month-strip';
import { GroupLabel } from '@/components/ui/group-label';
import { TextLink } from '@/components/ui/text-link';
import { useDates } from '@/hooks/use-dates';
import type { JournalEntry } from '@/types/records';
import { type JournalRow, rowsFromMonth } from '@/utils/journal-view';

interface JournalListProps {
	/** Names the filter and the search. Another one starts from the newest entry again. */
	readonly view: string;
	readonly rows: readonly JournalRow[];
	readonly onMore: (entry: JournalEntry) => void;
}

/** A jump starts the list at that month, so it costs the same however far back the month is. */
export const JournalList = memo(function JournalList({
	view,
	rows,
	onMore,
}: JournalListProps): ReactElement {
	const { t } = useTranslation();
	const firstId = rows[0]?.entry.id;
	const [jump, setJump] = useState({ view, firstId, month: '', count: 0 });
	const [monthInView, setMonthInView] = useState('');
	if (jump.view !== view) {
		// A new list draws its first few rows at once, where the old one would redraw all it holds.
		const isNewList = jump.month !== '' || jump.firstId !== firstId;
		setJump({ view, firstId, month: '', count: jump.count + Number(isNewList) });
	}
	const months = useMemo(
		() => rows.filter((row) => row.isFirstOfMonth).map((row) => row.month),
		[rows],
	);
	const shown = useMemo(() => rowsFromMonth(rows, jump.month), [rows, jump.month]);
	const firstMonth = shown[0]?.month ?? '';
	const laterMonth = months[months.indexOf(firstMonth) - 1];

	const handleChoose = useCallback((month: string) => {
		setJump((last) => ({ ...last, month, count: last.count + 1 }));
		setMonthInView(month);
	}, []);
	const handleView = useCallback(
		({ viewableItems }: { viewableItems: ViewToken<JournalRow>[] }) => {
			if (viewableItems[0]) setMonthInView(viewableItems[0].item.month);
		},
		[],
	);
	const renderRow = useCallback<ListRenderItem<JournalRow>>(
		({ item }) => (
			<View className="gap-2 pb-3">
				{item.isFirstOfMonth && <MonthHeading month={item.month} />}
				<JournalItem entry={item.entry} onMore={onMore} />
			</View>
		),
		[onMore],
	);

	return (
		<>
			<MonthStrip
				months={months}
				current={months.includes(monthInView) ? monthInView : firstMonth}
				onChoose={handleChoose}
			/>
			<FlatList
				key={jump.count}
				testID="journal"
				data={shown}
				keyExtractor={({ entry }) => entry.id}
				renderItem={renderRow}
				initialNumToRender={5}
				maxToRenderPerBatch={5}
				windowSize={7}
				onViewableItemsChanged={handleView}
				keyboardShouldPersistTaps="handled"
				contentContainerClassName="px-4 pb-safe-offset-4"
				ListHeaderComponent={
					laterMonth === undefined ? null : (
						<View className="items-center">
							<TextLink
								icon="arrowUp"
								label={t('journal.newer')}
								onPress={() => handleChoose(laterMonth)}
							/>
						</View>
					)
				}
				ListFooterComponent={JournalFoot}
			/>
		</>
	);
});

function MonthHeading({ month }: { readonly month: string }): ReactElement {
	return <GroupLabel>{useDates().format(month, 'month')}</GroupLabel>;
}
