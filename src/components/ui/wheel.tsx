import { Spinner } from 'heroui-native/spinner';
import type { ReactElement } from 'react';

import { useColor } from '@/hooks/ui/use-color';

import { type Tone, TONE_TOKENS } from './tone';

interface WheelProps {
	readonly size: 'sm' | 'lg';
	readonly tone?: Tone;
}

/** A decorative spinner: its parent says what is being waited for. */
export function Wheel({ size, tone = 'default' }: WheelProps): ReactElement {
	return (
		<Spinner aria-hidden animation={false} size={size} color={useColor(TONE_TOKENS[tone])} />
	);
}
