import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttempt } from '@/components/frame/use-task';
import { DeletePrayerPrompt } from '@/components/prayer/delete-prayer-prompt';
import { PrayerSheet } from '@/components/prayer/prayer-sheet';
import { SheetAction } from '@/components/ui/sheet-action';
import { useStores } from '@/hooks/use-stores';
import type { JournalEntry } from '@/types/records';

export interface OpenJournalMenu {
	readonly entry: JournalEntry;
	readonly isDeleting?: boolean;
}

interface JournalMenuProps extends OpenJournalMenu {
	readonly onChange: (menu: OpenJournalMenu | null) => void;
}

export function JournalMenu({ entry, isDeleting, onChange }: JournalMenuProps): ReactElement {
	const { t } = useTranslation();
	const { journal } = useStores();
	const attempt = useAttempt();
	const handleClosed = (): void => onChange(null);

	if (isDeleting) {
		return (
			<DeletePrayerPrompt
				isPublic={entry.isPublic}
				onDelete={() => journal.erase(entry)}
				onClosed={handleClosed}
			/>
		);
	}

	return (
		<PrayerSheet text={entry.text} onClosed={handleClosed}>
			<SheetAction
				icon="answered"
				tone="candle"
				label={t(entry.answered ? 'journal.editNote' : 'journal.markAnswered')}
				onPress={() => router.navigate(`/journal/${entry.id}/answer`)}
			/>
			{entry.answered && (
				<SheetAction
					icon="undo"
					label={t('journal.reopen')}
					onPress={() => attempt(() => journal.reopen(entry))}
				/>
			)}
			{!entry.isPublic && (
				<SheetAction
					icon="edit"
					label={t('journal.edit')}
					onPress={() => router.navigate(`/journal/${entry.id}/edit`)}
				/>
			)}
			<SheetAction
				icon="delete"
				tone="danger"
				label={t('common.delete')}
				onPress={() => onChange({ entry, isDeleting: true })}
			/>
		</PrayerSheet>
	);
}
