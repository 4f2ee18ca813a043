import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { BarePage } from '@/components/frame/bare-page';
import { useTask } from '@/components/frame/use-task';
import { AppText } from '@/components/ui/app-text';
import { FlameMark } from '@/components/ui/flame-mark';
import { Glass } from '@/components/ui/glass';
import { Note } from '@/components/ui/note';
import { PillButton } from '@/components/ui/pill-button';
import { useStores } from '@/hooks/use-stores';
import { LANGUAGE_NAMES } from '@/i18n';
import { LANGUAGES } from '@common/languages';

export function LanguagePicker(): ReactElement {
	const { t } = useTranslation();
	const { deletions, identity } = useStores();
	const suggested = useStore(identity, (state) => state.language);
	const isDeletionPending = useStore(deletions, (state) => state.isPending);
	const { run } = useTask();

	return (
		<BarePage>
			<View className="items-center gap-3 pb-8 xs:pb-16">
				<FlameMark />
				<AppText variant="page">Vela</AppText>
				<AppText variant="lead" className="text-center text-soft">
					{t('welcome.tagline')}
				</AppText>
			</View>
			<View className="gap-3 xs:pb-10">
				{isDeletionPending && (
					<Glass className="px-2 py-4">
						<Note icon="offline" text={t('welcome.deletionPending')} isAlert />
					</Glass>
				)}
				{LANGUAGES.map((language) => (
					<PillButton
						key={language}
						label={LANGUAGE_NAMES[language]}
						size="large"
						variant={language === suggested ? 'primary' : 'glass'}
						trailingIcon="arrow"
						onPress={() => run(() => identity.chooseLanguage(language))}
					/>
				))}
			</View>
		</BarePage>
	);
}
