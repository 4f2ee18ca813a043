import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Wheel } from './wheel';

export function Loading(): ReactElement {
	const { t } = useTranslation();

	return (
		<View
			accessible
			role="progressbar"
			aria-label={t('common.loading')}
			className="grow items-center justify-center p-8"
		>
			<Wheel size="lg" />
		</View>
	);
}
