import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PrayerWords } from '@/components/prayer/prayer-words';
import { Glass } from '@/components/ui/glass';
import { IconButton } from '@/components/ui/icon-button';
import { LongPressArea } from '@/components/ui/long-press-area';

interface PrayerPaneProps {
	readonly caption: ReactNode;
	readonly text: string;
	/** For the More button and a long press alike. */
	readonly onMore: () => void;
	readonly children: ReactNode;
}

/** The card that the wall and the journal share. */
export function PrayerPane({ caption, text, onMore, children }: PrayerPaneProps): ReactElement {
	const { t } = useTranslation();

	return (
		<LongPressArea onLongPress={onMore}>
			<Glass role="article" className="px-4 pt-1 pb-4">
				<View className="-mr-3 flex-row items-center justify-between">
					<View className="flex-1 flex-row items-center gap-1.5">{caption}</View>
					<IconButton
						icon="more"
						tone="muted"
						label={t('common.more')}
						onPress={onMore}
					/>
				</View>
				<View className="gap-3">
					<PrayerWords text={text} />
					{children}
				</View>
			</Glass>
		</LongPressArea>
	);
}
