import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { BlurHeader } from '@/components/layout/blur-header';
import { Column } from '@/components/layout/column';
import { type OpenMenu, PrayerMenu } from '@/components/prayer/prayer-menu';
import { PillButton } from '@/components/ui/pill-button';
import { OfflineBanner } from '@/components/wall/offline-banner';
import { WallHeader } from '@/components/wall/wall-header';
import { WallList } from '@/components/wall/wall-list';
import { useStores } from '@/hooks/use-stores';
import { useWallRows } from '@/hooks/use-wall-rows';

const USUAL_HEADER_HEIGHT = 107;

export function WallPage(): ReactElement {
	const { t } = useTranslation();
	const { wall } = useStores();
	const { top } = useSafeAreaInsets();
	const { ids, hasWaiting } = useWallRows();
	const isAtTop = useStore(wall, (state) => state.isAtTop);
	const [height, setHeight] = useState(USUAL_HEADER_HEIGHT);
	const [menu, setMenu] = useState<OpenMenu | null>(null);

	return (
		<View className="flex-1">
			{/* The header comes first in reading order; its blur must come after the list. */}
			<Column
				className="absolute z-20"
				style={{ top }}
				// A screen that is covered by another measures zero in a browser.
				onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
			>
				<WallHeader />
				<OfflineBanner className="mx-4 mb-3" />
			</Column>
			{hasWaiting && (
				<View className="absolute z-20 self-center" style={{ top: top + height + 12 }}>
					<PillButton
						icon="arrowUp"
						label={t('wall.newPrayers')}
						onPress={wall.goToTop}
					/>
				</View>
			)}
			<WallList ids={ids} headerHeight={top + height} onMore={setMenu} />
			<BlurHeader isRaised={!isAtTop}>
				<View style={{ height }} />
			</BlurHeader>
			{menu && <PrayerMenu {...menu} onChange={setMenu} />}
		</View>
	);
}
