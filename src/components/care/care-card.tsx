import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HelplineList } from '@/components/care/helpline-list';
import { AppText } from '@/components/ui/app-text';
import { Glass } from '@/components/ui/glass';
import { useAnnouncement } from '@/hooks/ui/use-announcement';

export function CareCard(): ReactElement {
	const { t } = useTranslation();
	useAnnouncement(t('care.title'));

	return (
		<Glass className="gap-3 p-4">
			<View role="status" className="gap-1">
				<AppText isMedium>{t('care.title')}</AppText>
				<AppText variant="small" tone="muted">
					{t('care.detail')}
				</AppText>
			</View>
			<HelplineList />
		</Glass>
	);
}
