import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import { Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { useColor } from '@/hooks/ui/use-color';

import { FLAME } from './flame-drawing';
import { Halo } from './halo';

interface FlameMarkProps {
	/** The side of the square that holds the glow. The flame is half as tall. */
	readonly size?: number;
}

export function FlameMark({ size = 168 }: FlameMarkProps): ReactElement {
	const id = useId();
	const tip = useColor('flame-tip');
	const base = useColor('flame-base');
	const core = useColor('flame-core');

	return (
		<View
			aria-hidden
			className="pointer-events-none items-center justify-center"
			style={{ width: size, height: size }}
		>
			<View className="absolute top-[-4%] left-[-10%] size-[120%]">
				<Halo color={base} peak={0.3} />
			</View>
			<View>
				<Svg width={size / 2} height={size / 2} viewBox={FLAME.viewBox}>
					<Defs>
						<LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
							<Stop offset={0} stopColor={tip} />
							<Stop offset={1} stopColor={base} />
						</LinearGradient>
					</Defs>
					<Path d={FLAME.body} fill={`url(#${id})`} />
					<Path d={FLAME.core} fill={core} />
				</Svg>
			</View>
		</View>
	);
}
