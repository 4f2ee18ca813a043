import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useStableCallback } from '@/hooks/ui/use-stable-callback';

interface LongPressAreaProps {
	readonly onLongPress: () => void;
	readonly children: ReactNode;
}

export function LongPressArea({ onLongPress, children }: LongPressAreaProps): ReactElement {
	const hasFired = useRef(false);
	const fire = useStableCallback(onLongPress);
	const gesture = useMemo(
		() =>
			Gesture.LongPress()
				.runOnJS(true)
				.onBegin(() => {
					hasFired.current = false;
				})
				.onStart(() => {
					hasFired.current = true;
					fire();
				}),
		[fire],
	);

	// A browser would turn the lifted finger into a click on whatever has just opened.
	function handleTouchEnd(event: GestureResponderEvent): void {
		if (hasFired.current && event.cancelable) event.preventDefault();
	}

	return (
		<GestureDetector gesture={gesture} touchAction="pan-y">
			<View collapsable={false} onTouchEnd={handleTouchEnd}>
				{children}
			</View>
		</GestureDetector>
	);
}
