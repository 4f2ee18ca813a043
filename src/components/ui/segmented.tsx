import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { AppText } from './app-text';
import type { Choice } from './choice';
import { Glass } from './glass';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface SegmentedProps<T extends string> {
	readonly label: string;
	readonly options: readonly Choice<T>[];
	readonly value: T;
	readonly onChange: (value: T) => void;
}

export function Segmented<T extends string>({
	label,
	options,
	value,
	onChange,
}: SegmentedProps<T>): ReactElement {
	return (
		<Glass role="radiogroup" aria-label={label} className="flex-row flex-wrap">
			{options.map((option) => {
				const isChosen = option.value === value;
				const tone = isChosen ? 'inverse' : 'muted';
				return (
					<Touchable
						key={option.value}
						role="radio"
						aria-checked={isChosen}
						onPress={() => onChange(option.value)}
						className="focus-inside max-w-full min-w-[30%] grow rounded-3xl p-1"
					>
						<View
							className={cn(
								'grow flex-row items-center justify-center gap-1.5 rounded-[20px] px-2 py-1',
								isChosen && 'bg-foreground',
							)}
						>
							{option.icon && <Icon name={option.icon} size="inline" tone={tone} />}
							<AppText
								variant="small"
								tone={tone}
								isMedium
								className="shrink text-center"
							>
								{option.label}
							</AppText>
						</View>
					</Touchable>
				);
			})}
		</Glass>
	);
}
