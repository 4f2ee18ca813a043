import { type ReactElement, useMemo } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import Animated, { css, steps, useReducedMotion } from 'react-native-reanimated';

import { Halo } from '@/components/ui/halo';

// A browser may draw without a GPU. At this pace a glow moves under a point a step.
const BROWSER_STEPS_PER_SECOND = 4;

export interface GlowPath {
	readonly frame: Pick<ViewStyle, 'left' | 'top' | 'width' | 'height'>;
	readonly peak: number;
	readonly degrees: number;
	readonly drift: { readonly x: number; readonly y: number; readonly degrees: number };
	readonly seconds: number;
}

interface AuroraGlowProps {
	readonly path: GlowPath;
	readonly color: string;
	readonly isStill: boolean;
}

function pose({ x, y, degrees }: GlowPath['drift']): Pick<ViewStyle, 'transform'> {
	return { transform: [{ translateX: x }, { translateY: y }, { rotate: `${degrees}deg` }] };
}

export function AuroraGlow({ path, color, isStill }: AuroraGlowProps): ReactElement {
	const { frame, peak, degrees, drift, seconds } = path;
	const isMotionReduced = useReducedMotion();
	const keyframes = useMemo(() => css.keyframes({ to: pose(drift) }), [drift]);

	return (
		<Animated.View
			style={[
				{ position: 'absolute', ...frame, ...pose({ x: 0, y: 0, degrees }) },
				!isMotionReduced && {
					animationName: keyframes,
					animationDuration: seconds * 1000,
					animationDirection: 'alternate',
					animationIterationCount: 'infinite',
					animationPlayState: isStill ? 'paused' : 'running',
					animationTimingFunction:
						Platform.OS === 'web'
							? steps(seconds * BROWSER_STEPS_PER_SECOND)
							: 'ease-in-out',
				},
			]}
		>
			<Halo color={color} peak={peak} />
		</Animated.View>
	);
}
