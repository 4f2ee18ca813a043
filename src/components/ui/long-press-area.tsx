import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useStableCallback } from '@/hooks/ui/use-stable-callback';

interface LongPressAreaProps {
	readonly onLongPress: () => void;
	readonly children: ReactNode;
}

export function LongPressArea({ onLongPress, children }: LongPressAreaProps): ReactElement {
	const handleStart = useStableCallback(() => onLongPress());
	const gesture = useMemo(
		() => Gesture.LongPress().runOnJS(true).onStart(handleStart),
		[handleStart],
	);

	return (
		<GestureDetector gesture={gesture} touchAction="pan-y">
			<View collapsable={false}>{children}</View>
		</GestureDetector>
	);
}
