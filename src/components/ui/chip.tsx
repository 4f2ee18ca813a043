import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface ChipProps {
	readonly label: string;
	readonly accessibleName?: string;
	readonly isSelected: boolean;
	readonly onPress: () => void;
}

export function Chip({ label, accessibleName, isSelected, onPress }: ChipProps): ReactElement {
	return (
		<Touchable
			role="button"
			aria-label={accessibleName}
			aria-pressed={isSelected}
			accessibilityState={{ selected: isSelected }}
			onPress={onPress}
			className="focus-inside justify-center rounded-full"
		>
			<View
				className={cn(
					'min-h-9 justify-center rounded-full border bg-glass px-3.5',
					isSelected ? 'border-foreground' : 'border-hairline',
				)}
			>
				<AppText variant="small" tone={isSelected ? 'default' : 'muted'}>
					{label}
				</AppText>
			</View>
		</Touchable>
	);
}
