import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HelplineList } from '@/components/care/helpline-list';
import { AppText } from '@/components/ui/app-text';
import { Sheet } from '@/components/ui/sheet';

export function WorriedSheet({ onClosed }: { readonly onClosed: () => void }): ReactElement {
	const { t } = useTranslation();

	return (
		<Sheet
			title={t('care.worriedTitle')}
			description={t('care.worriedDetail')}
			onClosed={onClosed}
		>
			<View className="gap-4 px-2 pt-2">
				<HelplineList />
				<AppText variant="small" tone="muted">
					{t('care.emergency')}
				</AppText>
			</View>
		</Sheet>
	);
}
