import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/frame/navigation';
import { Page } from '@/components/layout/page';
import { AboutRows } from '@/components/settings/sections/about-rows';
import { BackdropChoice } from '@/components/settings/sections/backdrop-choice';
import { DeleteEverything } from '@/components/settings/sections/delete-everything';
import { JournalRows } from '@/components/settings/sections/journal-rows';
import { PlusRows } from '@/components/settings/sections/plus-rows';
import { PracticeRows } from '@/components/settings/sections/practice-rows';
import { SafetyRows } from '@/components/settings/sections/safety-rows';

export default function SettingsRoute(): ReactElement {
	const { t } = useTranslation();

	return (
		<Page title={t('settings.title')} onBack={goBack}>
			<BackdropChoice />
			<PracticeRows />
			<SafetyRows />
			<JournalRows />
			<PlusRows />
			<AboutRows />
			<DeleteEverything />
		</Page>
	);
}
