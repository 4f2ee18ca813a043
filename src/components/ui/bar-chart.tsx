import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { AppText } from './app-text';

const TALLEST = 96;
const SHORTEST = 3;

interface Bar {
	readonly key: string;
	readonly value: number;
	readonly accessibleName: string;
}

interface BarChartProps {
	readonly bars: readonly Bar[];
	readonly startLabel: string;
	readonly endLabel: string;
}

export function BarChart({ bars, startLabel, endLabel }: BarChartProps): ReactElement {
	const peak = Math.max(1, ...bars.map((bar) => bar.value));

	return (
		<View className="gap-2">
			<View className="-mx-1 min-h-30 flex-row items-end">
				{bars.map(({ key, value, accessibleName }, index) => (
					<View
						key={key}
						accessible
						role="img"
						aria-label={accessibleName}
						className="flex-1 items-center gap-1"
					>
						{/* A column has no room for its figure to grow. */}
						<AppText
							tone="muted"
							allowFontScaling={false}
							className={peak > 99 ? 'text-[10px]' : 'text-[12px]'}
						>
							{value}
						</AppText>
						<View
							className={cn(
								'w-[72%] rounded-md',
								index === bars.length - 1 ? 'bg-candle' : 'bg-unlit',
							)}
							style={{ height: Math.max(SHORTEST, (TALLEST * value) / peak) }}
						/>
					</View>
				))}
			</View>
			<View className="flex-row flex-wrap justify-between gap-x-3">
				<AppText variant="caption" tone="muted">
					{startLabel}
				</AppText>
				<AppText variant="caption" tone="muted">
					{endLabel}
				</AppText>
			</View>
		</View>
	);
}
