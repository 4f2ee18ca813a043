import { memo, type ReactElement, useId } from 'react';
import { Circle, Defs, RadialGradient, Stop, Svg } from 'react-native-svg';

import { FALLOFF } from './falloff';

interface HaloProps {
	readonly color: string;
	/** The opacity at the centre. */
	readonly peak: number;
}

/** A soft ellipse of light that fills its parent. */
export const Halo = memo(function Halo({ color, peak }: HaloProps): ReactElement {
	const id = useId();

	return (
		<Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
			<Defs>
				<RadialGradient id={id}>
					{FALLOFF.map(({ offset, strength }) => (
						<Stop
							key={offset}
							offset={offset}
							stopColor={color}
							stopOpacity={peak * strength}
						/>
					))}
				</RadialGradient>
			</Defs>
			<Circle cx={50} cy={50} r={50} fill={`url(#${id})`} />
		</Svg>
	);
});
