import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/frame/navigation';
import { Page } from '@/components/layout/page';
import { Insights } from '@/components/rhythm/insights';
import { ReminderControls } from '@/components/rhythm/reminder-controls';
import { TodayPanel } from '@/components/rhythm/today-panel';

export default function RhythmRoute(): ReactElement {
	const { t } = useTranslation();

	return (
		<Page title={t('rhythm.title')} onBack={goBack}>
			<TodayPanel />
			<ReminderControls />
			<Insights />
		</Page>
	);
}
