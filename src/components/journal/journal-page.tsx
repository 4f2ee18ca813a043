import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { goBack } from '@/components/frame/navigation';
import { ExportButton, type ExportButtonProps } from '@/components/journal/export-button';
import { BareJournal } from '@/components/journal/journal-ends';
import { JournalList } from '@/components/journal/journal-list';
import { JournalMenu, type OpenJournalMenu } from '@/components/journal/journal-menu';
import { Page } from '@/components/layout/page';
import { IconButton } from '@/components/ui/icon-button';
import { Loading } from '@/components/ui/loading';
import { Segmented } from '@/components/ui/segmented';
import { TextField } from '@/components/ui/text-field';
import { useJournalRows } from '@/hooks/use-journal-rows';
import { useStores } from '@/hooks/use-stores';
import type { JournalEntry } from '@/types/records';
import { JOURNAL_FILTERS, type JournalFilter } from '@/utils/journal-view';

const WHY_BARE = { all: 'empty', open: 'noneOpen', answered: 'noneAnswered' } as const;

export function JournalPage(exporting: ExportButtonProps): ReactElement {
	const { t } = useTranslation();
	const { isLoaded, byId } = useStore(useStores().journal.entries);
	const [filter, setFilter] = useState<JournalFilter>('all');
	const [query, setQuery] = useState<string | null>(null);
	const [menu, setMenu] = useState<OpenJournalMenu | null>(null);
	const sought = useDeferredValue(query ?? '');
	const rows = useJournalRows(filter, sought);
	const handleMore = useCallback((entry: JournalEntry) => setMenu({ entry }), []);
	const hasEntries = byId.size > 0;
	const isSearching = query !== null;
	const whyBare = sought.trim() ? 'noMatch' : WHY_BARE[hasEntries ? filter : 'all'];

	const actions = (
		<>
			<IconButton
				icon={isSearching ? 'close' : 'search'}
				label={t(isSearching ? 'journal.closeSearch' : 'journal.search')}
				onPress={() => setQuery(isSearching ? null : '')}
			/>
			<ExportButton {...exporting} />
		</>
	);

	return (
		// The search field takes the title's place, which leaves room for results above the keyboard.
		<Page
			title={isSearching ? undefined : t('journal.title')}
			onBack={goBack}
			actions={actions}
			isScrolling={false}
		>
			<View className="gap-3 px-4">
				{isSearching && (
					<TextField
						label={t('journal.search')}
						placeholder={t('journal.search')}
						icon="search"
						isLabelHidden
						value={query}
						onChangeText={setQuery}
						returnKeyType="search"
						autoCorrect={false}
						autoFocus
					/>
				)}
				<Segmented
					label={t('journal.filter')}
					options={JOURNAL_FILTERS.map((value) => ({
						value,
						label: t(`journal.${value}`),
					}))}
					value={filter}
					onChange={setFilter}
				/>
			</View>
			{!isLoaded && <Loading />}
			{isLoaded && rows.length === 0 && <BareJournal reason={whyBare} />}
			{isLoaded && rows.length > 0 && (
				<JournalList view={`${filter} ${sought}`} rows={rows} onMore={handleMore} />
			)}
			{menu && <JournalMenu {...menu} onChange={setMenu} />}
		</Page>
	);
}
