import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CareCard } from '@/components/care/care-card';
import { MissingPage } from '@/components/frame/missing-page';
import { goBack } from '@/components/frame/navigation';
import { useAttempt, useTask } from '@/components/frame/use-task';
import { Page } from '@/components/layout/page';
import { AppText } from '@/components/ui/app-text';
import { Loading } from '@/components/ui/loading';
import { Note } from '@/components/ui/note';
import { PillButton } from '@/components/ui/pill-button';
import { PrayerField } from '@/components/ui/prayer-field';
import { Prompt } from '@/components/ui/prompt';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { useStores } from '@/hooks/use-stores';
import { useTextCheck } from '@/hooks/use-text-check';
import type { EntryPart } from '@/stores/journal';
import type { JournalEntry } from '@/types/records';
import { speaksOfSelfHarm } from '@/utils/crisis-words';
import { MAX_PRAYER_LENGTH } from '@common/text';

const FORMS = {
	text: {
		limit: MAX_PRAYER_LENGTH,
		title: 'journal.editTitle',
		label: 'compose.field',
		hint: 'compose.placeholder',
	},
	answer: {
		limit: MAX_NOTE_LENGTH,
		title: 'journal.answerTitle',
		label: 'journal.note',
		hint: 'journal.notePlaceholder',
	},
} as const;

interface RevisePageProps {
	readonly part: EntryPart;
}

function ReviseForm({
	entry,
	part,
}: RevisePageProps & { readonly entry: JournalEntry }): ReactElement {
	const { t } = useTranslation();
	const { journal } = useStores();
	const attempt = useAttempt();
	const { run, isPending } = useTask();
	const { limit, title, label, hint } = FORMS[part];
	const saved = part === 'text' ? entry.text : (entry.answerNote ?? '');
	const [text, setText] = useState(() => journal.unsavedText(entry.id, part) ?? saved);
	const [isLeaving, setIsLeaving] = useState(false);
	const { counter, isEmpty, complaint } = useTextCheck(text, limit);
	const needsCare = speaksOfSelfHarm(useDeferredValue(text));

	function handleChange(typed: string): void {
		setText(typed);
		void attempt(() => journal.keepUnsaved(entry.id, part, typed));
	}

	const save = (
		<PillButton
			label={t('common.save')}
			isDisabled={complaint !== null || (isEmpty && part === 'text')}
			isPending={isPending}
			onPress={() => run(() => journal.revise(entry, part, text).then(goBack))}
		/>
	);

	return (
		<Page
			title={t(title)}
			backIcon="close"
			onBack={text === saved ? goBack : () => setIsLeaving(true)}
			actions={save}
		>
			{part === 'answer' && (
				<AppText variant="prayer" numberOfLines={3} className="px-1">
					{entry.text}
				</AppText>
			)}
			<PrayerField
				label={t(label)}
				placeholder={t(hint)}
				value={text}
				onChangeText={handleChange}
				highlights={[]}
				counter={counter}
				hasError={complaint !== null}
				autoFocus
			/>
			{complaint !== null && <Note icon="alert" tone="danger" text={complaint} isAlert />}
			{needsCare && <CareCard />}
			{isLeaving && (
				<Prompt
					title={t('journal.discardTitle')}
					description={t('journal.discardDetail')}
					confirmLabel={t('journal.discard')}
					isDanger
					onConfirm={() => run(() => journal.discardUnsaved(entry.id, part).then(goBack))}
					onCancel={() => setIsLeaving(false)}
				/>
			)}
		</Page>
	);
}

/** Edits a private entry's words, or marks any entry answered. */
export function RevisePage({ part }: RevisePageProps): ReactElement {
	const { id } = useLocalSearchParams<{ id: string }>();
	const { byId, isLoaded } = useStore(useStores().journal.entries);
	const entry = byId.get(id);

	if (!isLoaded)
		return (
			<Page onBack={goBack}>
				<Loading />
			</Page>
		);
	if (!entry || (entry.isPublic && part === 'text')) return <MissingPage />;
	return <ReviseForm key={entry.id} entry={entry} part={part} />;
}
