import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FirstFrame } from '@/components/frame/first-frame';
import { NewsToasts } from '@/components/frame/news-toasts';
import { Shell } from '@/components/layout/shell';
import { FlameMark } from '@/components/ui/flame-mark';
import { useStores } from '@/hooks/use-stores';

/** What stands around every route. */
export function AppFrame({ children }: { readonly children: ReactNode }): ReactElement {
	const { settings, surroundings } = useStores();
	const backdrop = useStore(settings, (state) => state.theme);
	const isLockOn = useStore(settings, (state) => state.lockOn);
	const isAway = useStore(surroundings, ({ presence }) => presence !== 'active');
	const cover = isLockOn && isAway && (
		<View
			testID="switcher-cover"
			className="absolute inset-0 items-center justify-center bg-night"
		>
			<FlameMark />
		</View>
	);

	return (
		<Shell backdrop={backdrop} isStill={isAway} cover={cover}>
			<FirstFrame />
			<NewsToasts />
			{children}
		</Shell>
	);
}
