import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { PrayButton } from '@/components/prayer/pray-button';
import { PrayerAge } from '@/components/prayer/prayer-age';
import type { OpenMenu } from '@/components/prayer/prayer-menu';
import { PrayerPane } from '@/components/prayer/prayer-pane';
import { Tallies } from '@/components/prayer/tallies';
import { FadeIn } from '@/components/ui/fade-in';
import { usePrayState } from '@/hooks/use-pray-state';
import { useStores } from '@/hooks/use-stores';
import type { Prayer } from '@common/contract';

function CardFoot({ prayer }: { readonly prayer: Prayer }): ReactElement {
	const { status, prayCount } = usePrayState(prayer);

	return (
		<View className="flex-row flex-wrap items-center gap-2">
			<Tallies {...prayer} prayCount={prayCount} />
			<View className="ml-auto">
				<PrayButton prayer={prayer} status={status} />
			</View>
		</View>
	);
}

interface WallCardProps {
	readonly id: string;
	readonly onMore: (menu: OpenMenu) => void;
}

export const WallCard = memo(function WallCard({ id, onMore }: WallCardProps): ReactElement | null {
	const { wall } = useStores();
	const prayer = useStore(wall, ({ list }) => list.prayers.find((shown) => shown.id === id));
	const [isArriving] = useState(() => wall.getState().arrivedId === id);
	if (!prayer) return null;

	return (
		<FadeIn isAnimated={isArriving} className="pb-3">
			<PrayerPane
				caption={<PrayerAge createdAt={prayer.createdAt} />}
				text={prayer.text}
				onMore={() => onMore({ prayer })}
			>
				<CardFoot prayer={prayer} />
			</PrayerPane>
		</FadeIn>
	);
});
