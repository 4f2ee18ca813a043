import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Frost } from '@/components/ui/frost';

import { Column } from './column';

interface BlurHeaderProps {
	/** Content has scrolled beneath it. */
	readonly isRaised: boolean;
	readonly onLayout?: ViewProps['onLayout'];
	readonly children: ReactNode;
}

/** Render it after its list: a phone's blur goes stale otherwise. */
export function BlurHeader({ isRaised, onLayout, children }: BlurHeaderProps): ReactElement {
	const { top } = useSafeAreaInsets();

	return (
		<View
			onLayout={onLayout}
			className="absolute top-0 z-10 w-full"
			style={{ paddingTop: top }}
		>
			{isRaised && <Frost isBar className="border-b" />}
			<Column>{children}</Column>
		</View>
	);
}
