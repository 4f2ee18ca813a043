import { type ReactElement, useState } from 'react';
import { Platform, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useAnnouncement } from '@/hooks/ui/use-announcement';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface StepperProps {
	readonly label: string;
	readonly value: string;
	readonly decreaseLabel: string;
	readonly increaseLabel: string;
	readonly onDecrease: () => void;
	readonly onIncrease: () => void;
	readonly canDecrease?: boolean;
	readonly canIncrease?: boolean;
	readonly isLarge?: boolean;
}

export function Stepper({
	label,
	value,
	decreaseLabel,
	increaseLabel,
	onDecrease,
	onIncrease,
	canDecrease = true,
	canIncrease = true,
	isLarge = false,
}: StepperProps): ReactElement {
	const [steppedFrom, setSteppedFrom] = useState<string>();
	useAnnouncement(steppedFrom === undefined || steppedFrom === value ? undefined : value);
	const variant = isLarge ? 'glass' : 'ghost';

	function step(onStep: () => void): void {
		setSteppedFrom(value);
		onStep();
	}

	return (
		<View
			role="group"
			aria-label={label}
			className={cn('items-center', isLarge ? 'flex-col-reverse gap-2' : '-mr-3 flex-row')}
		>
			<IconButton
				icon="minus"
				label={decreaseLabel}
				variant={variant}
				isDisabled={!canDecrease}
				onPress={() => step(onDecrease)}
			/>
			<AppText
				variant={isLarge ? 'figure' : 'body'}
				aria-live={Platform.OS === 'web' ? 'polite' : undefined}
				className={cn('text-center', isLarge ? 'min-w-16' : 'min-w-6')}
			>
				{value}
			</AppText>
			<IconButton
				icon="plus"
				label={increaseLabel}
				variant={variant}
				isDisabled={!canIncrease}
				onPress={() => step(onIncrease)}
			/>
		</View>
	);
}
