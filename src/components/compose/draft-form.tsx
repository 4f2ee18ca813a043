import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CareCard } from '@/components/care/care-card';
import { DraftFootnote, OtherDraftNote, VisibilityChoice } from '@/components/compose/draft-parts';
import { goBack, goToWall } from '@/components/frame/navigation';
import { Page } from '@/components/layout/page';
import { IconButton } from '@/components/ui/icon-button';
import { Note } from '@/components/ui/note';
import { PillButton } from '@/components/ui/pill-button';
import { PrayerField } from '@/components/ui/prayer-field';
import { useToaster } from '@/components/ui/toaster';
import { useDraftReview } from '@/hooks/use-draft-review';
import { useStores } from '@/hooks/use-stores';
import { useTextCheck } from '@/hooks/use-text-check';
import { explainFailure } from '@/i18n/failures';
import type { Draft } from '@/types/records';
import { MAX_PRAYER_LENGTH } from '@common/text';

export function DraftForm({ draft }: { readonly draft: Draft }): ReactElement {
	const { t } = useTranslation();
	const { composer, wall } = useStores();
	const [toast, navigation] = [useToaster(), useNavigation()];
	const { isSending, error } = useStore(composer);
	const { counter, isEmpty, complaint } = useTextCheck(draft.text, MAX_PRAYER_LENGTH);
	const {
		isBlocked,
		highlights,
		firstBlockedWord: word,
		isIdentifying,
		needsCare,
	} = useDraftReview(draft);
	const obstacle = complaint ?? (word === null ? null : t('compose.rephraseWord', { word }));
	const message = obstacle ?? (error === null ? null : explainFailure(t, error));
	const help = {
		label: t('care.helplines'),
		onPress: (): void => router.navigate('/about/helplines'),
	};

	async function handleSubmit(): Promise<void> {
		const destination = await composer.submit();
		const hasLeft = !navigation.isFocused();
		if (destination === null) {
			if (hasLeft)
				toast({ message: explainFailure(t, composer.getState().error), isError: true });
			return;
		}
		// The keyboard may have hidden the card all along.
		if (needsCare) toast({ message: t('care.title'), icon: 'worried', action: help });
		else if (hasLeft)
			toast({ message: t(draft.isPublic ? 'compose.posted' : 'compose.saved') });
		if (hasLeft) return;
		if (destination === 'journal') return router.dismissTo('/journal');
		goToWall();
		wall.goToTop();
	}

	const actions = (
		<>
			{needsCare && <IconButton icon="help" {...help} />}
			<PillButton
				label={t(draft.isPublic ? 'compose.post' : 'common.save')}
				isDisabled={isEmpty || isBlocked || obstacle !== null}
				isPending={isSending}
				onPress={handleSubmit}
			/>
		</>
	);

	return (
		<Page title={t('wall.compose')} backIcon="close" onBack={goBack} actions={actions}>
			<VisibilityChoice isPublic={draft.isPublic} />
			<PrayerField
				label={t('compose.field')}
				placeholder={t('compose.placeholder')}
				value={draft.text}
				onChangeText={(text) => composer.change({ text })}
				highlights={highlights}
				counter={counter}
				hasError={obstacle !== null}
				isReadOnly={isSending}
				autoFocus
			/>
			{message !== null && <Note icon="alert" tone="danger" text={message} isAlert />}
			{needsCare && <CareCard />}
			{isIdentifying && (
				<Note icon="privacy" text={t('compose.identifying')} isAlert>
					<PillButton
						variant="glass"
						icon="lock"
						label={t('compose.keepPrivate')}
						onPress={() => composer.change({ isPublic: false })}
					/>
				</Note>
			)}
			<OtherDraftNote />
			<DraftFootnote isPublic={draft.isPublic} />
		</Page>
	);
}
