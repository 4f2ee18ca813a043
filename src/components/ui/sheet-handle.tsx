import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCloseSheet } from '@/hooks/ui/use-close-sheet';

import { IconButton } from './icon-button';

export function SheetHandle(): ReactElement {
	const { t } = useTranslation();
	const close = useCloseSheet();

	return (
		<View className="items-end px-3 pt-1">
			<View className="absolute top-3 left-1/2 -ml-4.5 h-1 w-9 rounded-full bg-unlit" />
			<IconButton icon="close" tone="muted" label={t('common.close')} onPress={close} />
		</View>
	);
}
