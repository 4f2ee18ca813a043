import type { KeyboardEvent, ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';
import { cn } from 'tailwind-variants';

import { useRememberedPress } from '@/hooks/ui/use-remembered-press';

interface TouchableProps extends PressableProps {
	readonly role: 'button' | 'radio' | 'switch';
	readonly onPress: () => void;
}

/** react-native-web presses on Space only for buttons. */
function pressOnSpace(onPress: () => void): object {
	return {
		onKeyDown: (event: KeyboardEvent) => {
			if (event.key !== ' ') return;
			event.preventDefault();
			if (!event.repeat) onPress();
		},
	};
}

/** The base of every control that is not a pill: 44 points, a role and a pressed state. */
export function Touchable({ onPress, className, ...props }: TouchableProps): ReactElement {
	const press = useRememberedPress(onPress);
	const needsSpace = Platform.OS === 'web' && props.role !== 'button';

	return (
		<Pressable
			{...props}
			{...press}
			{...(needsSpace && pressOnSpace(press.onPress))}
			className={cn('min-h-11 min-w-11 active:opacity-60', className)}
		/>
	);
}
