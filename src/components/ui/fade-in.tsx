import type { ReactElement, ReactNode } from 'react';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const styles = css.create({
	fade: {
		animationName: css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } }),
		animationDuration: 300,
		animationTimingFunction: 'ease-out',
	},
});

interface FadeInProps {
	readonly isAnimated: boolean;
	readonly children: ReactNode;
	readonly className?: string;
}

export function FadeIn({ isAnimated, ...props }: FadeInProps): ReactElement {
	const isMotionReduced = useReducedMotion();
	return (
		<Animated.View
			{...props}
			style={isAnimated && !isMotionReduced ? styles.fade : undefined}
		/>
	);
}
