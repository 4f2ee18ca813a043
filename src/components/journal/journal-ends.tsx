import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Note } from '@/components/ui/note';
import { PillButton } from '@/components/ui/pill-button';
import { Placeholder } from '@/components/ui/placeholder';
import { TextLink } from '@/components/ui/text-link';
import { useStores } from '@/hooks/use-stores';

const ICONS = {
	empty: 'journal',
	noMatch: 'search',
	noneOpen: 'check',
	noneAnswered: 'answered',
} as const;

export function JournalFoot(): ReactElement {
	const { t } = useTranslation();
	const damagedCount = useStore(
		useStores().journal.entries,
		({ damagedIds }) => damagedIds.length,
	);

	return (
		<View className="gap-3 pt-2">
			{damagedCount > 0 && (
				<Note icon="info" text={t('journal.damaged', { count: damagedCount })} />
			)}
			<View className="items-center">
				<AppText variant="caption" className="text-center text-soft">
					{t('journal.onlyHere')}
				</AppText>
				<TextLink
					label={t('move.title')}
					isUnderlined
					onPress={() => router.navigate('/settings/move')}
				/>
			</View>
		</View>
	);
}

/** What stands in place of the entries when there are none to show. */
export function BareJournal({ reason }: { readonly reason: keyof typeof ICONS }): ReactElement {
	const { t } = useTranslation();

	return (
		<ScrollView
			keyboardShouldPersistTaps="handled"
			contentContainerClassName="grow px-4 pb-safe-offset-4"
		>
			<Placeholder
				icon={ICONS[reason]}
				title={t(`journal.${reason}`)}
				description={t(`journal.${reason}Detail`)}
			>
				{reason === 'empty' && (
					<PillButton
						icon="compose"
						size="large"
						label={t('wall.write')}
						onPress={() => router.navigate('/compose?to=journal')}
					/>
				)}
			</Placeholder>
			<JournalFoot />
		</ScrollView>
	);
}
