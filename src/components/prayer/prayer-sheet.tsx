import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Divider } from '@/components/ui/divider';
import { Sheet } from '@/components/ui/sheet';

interface PrayerSheetProps {
	readonly text: string;
	readonly onClosed: () => void;
	readonly children: ReactNode;
}

/** Actions on a prayer, under its opening lines. */
export function PrayerSheet({ text, onClosed, children }: PrayerSheetProps): ReactElement {
	const { t } = useTranslation();

	return (
		<Sheet title={t('prayer.options')} isTitleHidden onClosed={onClosed}>
			<AppText
				variant="prayer"
				tone="muted"
				numberOfLines={3}
				className="px-2 text-sm leading-relaxed"
			>
				{text.replace(/\s+/g, ' ')}
			</AppText>
			<View>
				<Divider />
				{children}
			</View>
		</Sheet>
	);
}
