import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useColor } from '@/hooks/ui/use-color';

import { type IconName, ICONS } from './icons';
import { type Tone, TONE_TOKENS } from './tone';

const SIZES = {
	inline: { size: 15, strokeWidth: 2 },
	row: { size: 20, strokeWidth: 1.75 },
	hero: { size: 48, strokeWidth: 1.25 },
};

interface IconProps {
	readonly name: IconName;
	readonly size?: keyof typeof SIZES;
	readonly tone?: Tone;
}

export const Icon = memo(function Icon({
	name,
	size = 'row',
	tone = 'default',
}: IconProps): ReactElement {
	const Drawing = ICONS[name];
	const color = useColor(TONE_TOKENS[tone]);

	return (
		<View aria-hidden>
			<Drawing color={color} {...SIZES[size]} />
		</View>
	);
});
