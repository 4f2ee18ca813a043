import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

const MAX_DOTS = 10;

interface ProgressDotsProps {
	readonly done: number;
	readonly total: number;
}

export function ProgressDots({ done, total }: ProgressDotsProps): ReactElement {
	const count = Math.min(total, MAX_DOTS);
	const lit = Math.floor((done * count) / total);

	return (
		<View aria-hidden className={cn('flex-row', count > 5 ? 'gap-1' : 'gap-1.5')}>
			{Array.from({ length: count }, (_, index) => (
				<View
					key={index}
					className={cn('size-2 rounded-full', index < lit ? 'bg-candle' : 'bg-unlit')}
				/>
			))}
		</View>
	);
}
