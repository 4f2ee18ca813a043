import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Backdrop } from '@/constants/backdrops';
import { usePalette } from '@/hooks/ui/use-palette';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface BackdropSwatchProps {
	readonly backdrop: Backdrop;
	readonly label: string;
	readonly accessibleName: string;
	readonly isSelected: boolean;
	readonly isLocked: boolean;
	readonly onPress: () => void;
}

export function BackdropSwatch({
	backdrop,
	label,
	accessibleName,
	isSelected,
	isLocked,
	onPress,
}: BackdropSwatchProps): ReactElement {
	const [first, second] = usePalette(backdrop);

	return (
		<Touchable
			role="radio"
			aria-label={accessibleName}
			aria-checked={isSelected}
			onPress={onPress}
			className="flex-1 gap-1 rounded-2xl"
		>
			<View className="h-16 items-center justify-center overflow-hidden rounded-2xl">
				<LinearGradient
					colors={[first, second]}
					start={[0, 0]}
					end={[1, 1]}
					style={StyleSheet.absoluteFill}
				/>
				<View className="absolute inset-0 bg-shade" />
				{isSelected && (
					<View className="absolute inset-0 rounded-2xl border-2 border-foreground" />
				)}
				{(isSelected || isLocked) && (
					<Icon name={isSelected ? 'check' : 'lock'} size="inline" />
				)}
			</View>
			{/* Five names share a row, which leaves them little room to grow. */}
			<AppText
				variant="caption"
				isMedium={isSelected}
				maxFontSizeMultiplier={1.25}
				className="-mx-1 text-center web:text-[min(0.75rem,15px)]"
			>
				{label}
			</AppText>
		</Touchable>
	);
}
