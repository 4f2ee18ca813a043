import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { useColor } from '@/hooks/ui/use-color';

import { AppText } from './app-text';

const RING = { cx: 48, cy: 48, r: 43, strokeWidth: 8, fill: 'none' };
const LENGTH = 2 * Math.PI * RING.r;

interface ProgressRingProps {
	readonly fraction: number;
	readonly text: string;
}

export function ProgressRing({ fraction, text }: ProgressRingProps): ReactElement {
	const track = useColor('fill');
	const candle = useColor('candle');

	return (
		<View className="size-24 items-center justify-center">
			<View aria-hidden className="absolute inset-0 -rotate-90">
				<Svg width="100%" height="100%" viewBox="0 0 96 96">
					<Circle {...RING} stroke={track} />
					{fraction > 0 && (
						<Circle
							{...RING}
							stroke={candle}
							strokeLinecap="round"
							strokeDasharray={[LENGTH * fraction, LENGTH]}
						/>
					)}
				</Svg>
			</View>
			<AppText
				variant="figure"
				className={
					text.length > 4 ? 'text-[22px] leading-tight' : 'text-[28px] leading-tight'
				}
			>
				{text}
			</AppText>
		</View>
	);
}
