import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HelplineList } from '@/components/care/helpline-list';
import { goBack } from '@/components/frame/navigation';
import { Page } from '@/components/layout/page';
import { AppText } from '@/components/ui/app-text';
import { RowGroup } from '@/components/ui/row-group';

export function HelplinesPage(): ReactElement {
	const { t } = useTranslation();

	return (
		<Page title={t('care.helplines')} onBack={goBack}>
			<AppText className="px-1">{`${t('care.detail')} ${t('care.emergency')}`}</AppText>
			<RowGroup label={t('care.nearYou')}>
				<View className="p-4">
					<HelplineList />
				</View>
			</RowGroup>
			<RowGroup label={t('care.elsewhere')}>
				<View className="p-4">
					<HelplineList isElsewhere />
				</View>
			</RowGroup>
		</Page>
	);
}
