import type { ReactElement } from 'react';
import Animated, { css } from 'react-native-reanimated';

import { useColor } from '@/hooks/ui/use-color';

import { Halo } from './halo';

// Only its opacity changes, so it also suits reduced motion.
const styles = css.create({
	glow: {
		position: 'absolute',
		inset: -32,
		opacity: 0,
		pointerEvents: 'none',
		animationName: css.keyframes({
			from: { opacity: 0 },
			'30%': { opacity: 1 },
			to: { opacity: 0 },
		}),
		animationDuration: 560,
		animationTimingFunction: 'ease-out',
	},
});

/** Plays one soft amber glow around its parent when mounted. */
export function Glow(): ReactElement {
	return (
		<Animated.View aria-hidden style={styles.glow}>
			<Halo color={useColor('candle')} peak={0.55} />
		</Animated.View>
	);
}
