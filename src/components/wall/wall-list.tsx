import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, type ListRenderItem, Platform, RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { watchTop } from '@/components/layout/watch-top';
import type { OpenMenu } from '@/components/prayer/prayer-menu';
import { WallCard } from '@/components/wall/wall-card';
import { BareWall, WallFoot } from '@/components/wall/wall-ends';
import { useColor } from '@/hooks/ui/use-color';
import { useStores } from '@/hooks/use-stores';

// On iOS, switching this back on reuses a stale anchor and makes the list jump.
const KEEP_PLACE = Platform.OS === 'ios' ? undefined : { minIndexForVisible: 0 };

interface WallListProps {
	readonly ids: readonly string[];
	readonly headerHeight: number;
	readonly onMore: (menu: OpenMenu) => void;
}

export function WallList({ ids, headerHeight, onMore }: WallListProps): ReactElement {
	const { wall } = useStores();
	const list = useRef<FlatList<string>>(null);
	const { bottom } = useSafeAreaInsets();
	const [candle, night] = [useColor('candle'), useColor('night')];
	const [isRefreshing, setIsRefreshing] = useState(false);
	const isAtTop = useStore(wall, (state) => state.isAtTop);
	const topRequests = useStore(wall, (state) => state.topRequests);
	const renderCard = useCallback<ListRenderItem<string>>(
		({ item }) => <WallCard id={item} onMore={onMore} />,
		[onMore],
	);

	useEffect(() => {
		if (topRequests > 0) list.current?.scrollToOffset({ offset: 0, animated: false });
	}, [topRequests]);

	async function handleRefresh(): Promise<void> {
		setIsRefreshing(true);
		await wall.refresh();
		setIsRefreshing(false);
	}

	return (
		<FlatList
			ref={list}
			testID="wall"
			data={ids}
			keyExtractor={(id) => id}
			renderItem={renderCard}
			initialNumToRender={5}
			windowSize={5}
			maintainVisibleContentPosition={isAtTop ? undefined : KEEP_PLACE}
			{...watchTop(wall.setAtTop)}
			onEndReached={wall.loadMore}
			onEndReachedThreshold={3}
			ListEmptyComponent={BareWall}
			ListFooterComponent={WallFoot}
			contentContainerClassName="w-full max-w-140 grow self-center px-4"
			contentContainerStyle={{ paddingTop: headerHeight, paddingBottom: bottom + 12 }}
			refreshControl={
				<RefreshControl
					refreshing={isRefreshing}
					onRefresh={handleRefresh}
					progressViewOffset={headerHeight}
					tintColor={candle}
					colors={[candle]}
					progressBackgroundColor={night}
				/>
			}
		/>
	);
}
