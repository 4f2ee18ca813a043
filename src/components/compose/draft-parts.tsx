import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAttempt } from '@/components/frame/use-task';
import { AppText } from '@/components/ui/app-text';
import { Note } from '@/components/ui/note';
import { PillButton } from '@/components/ui/pill-button';
import { Segmented } from '@/components/ui/segmented';
import { TextLink } from '@/components/ui/text-link';
import { useStores } from '@/hooks/use-stores';

// The parts of the composer that a keystroke leaves alone.

interface VisibilityProps {
	readonly isPublic: boolean;
}

export const VisibilityChoice = memo(function VisibilityChoice({
	isPublic,
}: VisibilityProps): ReactElement {
	const { t } = useTranslation();
	const { composer } = useStores();

	return (
		<Segmented
			label={t('compose.visibility')}
			options={[
				{ value: 'public', icon: 'public', label: t('common.public') },
				{ value: 'private', icon: 'lock', label: t('common.private') },
			]}
			value={isPublic ? 'public' : 'private'}
			onChange={(value) => composer.change({ isPublic: value === 'public' })}
		/>
	);
});

export const OtherDraftNote = memo(function OtherDraftNote(): ReactElement | null {
	const { t } = useTranslation();
	const { composer } = useStores();
	const attempt = useAttempt();
	const other = useStore(composer, (state) => state.other);
	if (other === 'none') return null;

	const isLocked = other === 'locked';
	return (
		<Note
			icon={isLocked ? 'lock' : 'edit'}
			text={t(isLocked ? 'compose.lockedDraft' : 'compose.otherDraft')}
		>
			<PillButton
				variant="glass"
				label={t('compose.openDraft')}
				onPress={() => attempt(composer.openOther)}
			/>
		</Note>
	);
});

export const DraftFootnote = memo(function DraftFootnote({
	isPublic,
}: VisibilityProps): ReactElement {
	const { t } = useTranslation();

	return (
		<View className="items-start px-2">
			<AppText variant="caption" className="text-soft">
				{t(isPublic ? 'compose.publicFootnote' : 'compose.privateFootnote')}
			</AppText>
			{isPublic && (
				<TextLink
					label={t('rules.title')}
					isUnderlined
					onPress={() => router.navigate('/about/rules')}
				/>
			)}
		</View>
	);
});
