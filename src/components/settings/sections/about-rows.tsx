import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '@/components/frame/use-open-url';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { CONTACT_EMAIL } from '@/config';

export function AboutRows(): ReactElement {
	const { t } = useTranslation();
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
			{CONTACT_EMAIL !== null && (
				<Row
					icon="mail"
					label={t('settings.contact')}
					detail={CONTACT_EMAIL}
					onPress={() => openUrl(`mailto:${CONTACT_EMAIL}`)}
				/>
			)}
		</RowGroup>
	);
}
