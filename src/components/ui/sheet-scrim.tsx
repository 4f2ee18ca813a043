import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

interface SheetScrimProps {
	/** From -1, closed, to 0, open. */
	readonly position: SharedValue<number>;
	readonly onPress: () => void;
}

export function SheetScrim({ position, onPress }: SheetScrimProps): ReactElement {
	const fade = useAnimatedStyle(() => ({ opacity: position.get() + 1 }));

	return (
		<Animated.View aria-hidden style={[StyleSheet.absoluteFill, fade]}>
			<Pressable tabIndex={-1} onPress={onPress} className="flex-1 bg-backdrop" />
		</Animated.View>
	);
}
