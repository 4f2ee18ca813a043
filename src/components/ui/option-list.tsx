import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { AppText } from './app-text';
import type { Choice } from './choice';
import { RowLayout } from './row-layout';
import { Touchable } from './touchable';

interface Option<T extends string> extends Choice<T> {
	readonly detail?: string;
	readonly trailingText?: string;
}

interface OptionListProps<T extends string> {
	readonly label: string;
	readonly options: readonly Option<T>[];
	readonly value: T | null;
	readonly onChange: (value: T) => void;
}

export function OptionList<T extends string>({
	label,
	options,
	value: chosen,
	onChange,
}: OptionListProps<T>): ReactElement {
	return (
		<View role="radiogroup" aria-label={label} className="gap-2">
			{options.map(({ value, trailingText, ...words }) => (
				<Touchable
					key={value}
					role="radio"
					aria-checked={value === chosen}
					onPress={() => onChange(value)}
					className={cn(
						'rounded-2xl border',
						value === chosen ? 'border-candle bg-candle-wash' : 'border-hairline',
					)}
				>
					<RowLayout
						{...words}
						iconTone={value === chosen ? 'candle' : 'muted'}
						className="min-h-13 px-4 py-0.5"
					>
						{trailingText !== undefined && (
							<AppText className="shrink">{trailingText}</AppText>
						)}
					</RowLayout>
				</Touchable>
			))}
		</View>
	);
}
