import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Backdrop } from '@/constants/backdrops';
import { useColor } from '@/hooks/ui/use-color';
import { usePalette } from '@/hooks/ui/use-palette';

import { AuroraGlow, type GlowPath } from './aurora-glow';

const WASH_OPACITY = 0.03;

const CROWN: GlowPath = {
	frame: { left: '-78%', top: '-7%', width: '210%', height: '42%' },
	peak: 0.46,
	degrees: -28,
	drift: { x: 56, y: -12, degrees: -21 },
	seconds: 26,
};
const MIDDLE: GlowPath = {
	frame: { left: '0%', top: '18%', width: '200%', height: '60%' },
	peak: 0.47,
	degrees: -18,
	drift: { x: -56, y: 44, degrees: -27 },
	seconds: 34,
};
const LOW: GlowPath = {
	frame: { left: '-76%', top: '55%', width: '180%', height: '60%' },
	peak: 0.3,
	degrees: -24,
	drift: { x: 48, y: -36, degrees: -14 },
	seconds: 40,
};
const CORNER: GlowPath = {
	frame: { left: '30%', top: '74%', width: '130%', height: '42%' },
	peak: 0.21,
	degrees: -32,
	drift: { x: -40, y: -16, degrees: -22 },
	seconds: 22,
};

interface AuroraProps {
	readonly backdrop: Backdrop;
	readonly isStill: boolean;
}

export function Aurora({ backdrop, isStill }: AuroraProps): ReactElement {
	const night = [useColor('night'), useColor('night-end')] as const;
	const palette = usePalette(backdrop);

	return (
		<View aria-hidden className="pointer-events-none flex-1 overflow-hidden">
			<LinearGradient colors={night} style={StyleSheet.absoluteFill} />
			<LinearGradient
				colors={palette}
				start={[0, 0]}
				end={[1, 1]}
				style={[StyleSheet.absoluteFill, { opacity: WASH_OPACITY }]}
			/>
			<AuroraGlow path={CROWN} color={palette[0]} isStill={isStill} />
			<AuroraGlow path={MIDDLE} color={palette[1]} isStill={isStill} />
			<AuroraGlow path={LOW} color={palette[2]} isStill={isStill} />
			<AuroraGlow path={CORNER} color={palette[3]} isStill={isStill} />
		</View>
	);
}
