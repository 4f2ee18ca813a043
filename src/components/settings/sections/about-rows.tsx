import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '@/components/frame/use-open-url';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useStores } from '@/hooks/use-stores';

export function AboutRows(): ReactElement {
	const { t } = useTranslation();
	const { contactEmail } = useStores().ports;
	const openUrl = useOpenUrl();

	return (
		<RowGroup label={t('settings.about')}>
			{(['rules', 'terms', 'privacy'] as const).map((topic) => (
				<Row
					key={topic}
					icon={topic}
					label={t(`${topic}.title`)}
					onPress={() => router.navigate(`/about/${topic}`)}
				/>
			))}
			{contactEmail !== undefined && (
				<Row
					icon="mail"
					label={t('settings.contact')}
					detail={contactEmail}
					onPress={() => openUrl(`mailto:${contactEmail}`)}
				/>
			)}
		</RowGroup>
	);
}
