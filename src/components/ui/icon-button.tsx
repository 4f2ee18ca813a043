import type { ReactElement } from 'react';
import { cn } from 'tailwind-variants';

import { Icon } from './icon';
import type { IconName } from './icons';
import type { Tone } from './tone';
import { Touchable } from './touchable';

interface IconButtonProps {
	readonly icon: IconName;
	readonly label: string;
	readonly onPress: () => void;
	readonly variant?: 'ghost' | 'primary' | 'glass';
	readonly tone?: Tone;
	readonly isDisabled?: boolean;
}

const FILLS = { ghost: '', primary: 'bg-foreground', glass: 'bg-fill' };

export function IconButton({
	icon,
	label,
	onPress,
	variant = 'ghost',
	tone = variant === 'primary' ? 'inverse' : 'default',
	isDisabled,
}: IconButtonProps): ReactElement {
	return (
		<Touchable
			role="button"
			aria-label={label}
			disabled={isDisabled}
			onPress={onPress}
			className={cn(
				'size-11 items-center justify-center rounded-full',
				FILLS[variant],
				isDisabled && 'opacity-35',
			)}
		>
			<Icon name={icon} tone={tone} />
		</Touchable>
	);
}
