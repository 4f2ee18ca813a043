import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CareCard } from '@/components/care/care-card';
import { DraftFootnote, OtherDraftNote, VisibilityChoice } from '@/components/compose/draft-parts';
import { goBack, goToWall } from '@/components/frame/navigation';
import { Page } from '@/components/layout/page';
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

	async function handleSubmit(): Promise<void> {
		const destination = await composer.submit();
		if (!navigation.isFocused()) {
			// The writer left while it was being sent.
			const failure = destination === null && explainFailure(t, composer.getState().error);
			toast({
				message: failure || t(draft.isPublic ? 'compose.posted' : 'compose.saved'),
				isError: Boolean(failure),
			});
		} else if (destination === 'journal') {
			router.dismissTo('/journal');
		} else if (destination === 'wall') {
			goToWall();
			wall.goToTop();
		}
	}

	const submit = (
		<PillButton
			label={t(draft.isPublic ? 'compose.post' : 'common.save')}
			isDisabled={isEmpty || isBlocked || obstacle !== null}
			isPending={isSending}
			onPress={handleSubmit}
		/>
	);

	return (
		<Page title={t('wall.compose')} backIcon="close" onBack={goBack} actions={submit}>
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
