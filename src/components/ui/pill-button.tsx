import { Button } from 'heroui-native/button';
import type { ReactElement } from 'react';

import { useRememberedPress } from '@/hooks/ui/use-remembered-press';

import { AppText } from './app-text';
import { useGlassClass } from './glass';
import { Icon } from './icon';
import type { IconName } from './icons';
import type { Tone } from './tone';
import { tv } from './variants';
import { Wheel } from './wheel';

const pill = tv({
	slots: { root: 'h-auto max-w-full py-2 active:opacity-70', text: 'shrink text-center' },
	variants: {
		variant: {
			primary: { root: 'bg-foreground' },
			glass: { root: 'bg-fill' },
			ghost: { root: 'bg-transparent' },
			danger: { root: 'bg-danger' },
			candle: { root: 'bg-candle-wash disabled:opacity-100' },
		},
		size: {
			regular: {
				root: 'min-h-11 min-w-18 gap-1.5 rounded-4xl px-4',
				text: 'text-[0.9375rem] leading-snug',
			},
			large: { root: 'min-h-14 gap-2 rounded-4xl px-5' },
		},
		hasTrailingIcon: { true: { text: 'grow text-left' } },
		isPending: { true: { root: 'disabled:opacity-100' } },
	},
});

type Variant = keyof typeof pill.variants.variant;

const TONES: Readonly<Record<Variant, Tone>> = {
	primary: 'inverse',
	glass: 'default',
	ghost: 'default',
	danger: 'inverse',
	candle: 'candle',
};

interface PillButtonProps {
	readonly label: string;
	readonly onPress: () => void;
	readonly variant?: Variant;
	readonly size?: 'regular' | 'large';
	readonly icon?: IconName;
	readonly trailingIcon?: IconName;
	readonly isDisabled?: boolean;
	readonly isPending?: boolean;
	readonly accessibleName?: string;
	readonly className?: string;
}

export function PillButton({
	label,
	onPress,
	variant = 'primary',
	size = 'regular',
	icon,
	trailingIcon,
	isDisabled = false,
	isPending = false,
	accessibleName = label,
	className,
}: PillButtonProps): ReactElement {
	const press = useRememberedPress(onPress);
	const glass = useGlassClass();
	const { root, text } = pill({
		variant,
		size,
		isPending,
		hasTrailingIcon: Boolean(trailingIcon),
	});
	const tone = TONES[variant];
	const iconSize = size === 'large' ? 'row' : 'inline';
	// A small glass pill sits on a card and is lighter than it; a large one is a pane itself.
	const isPane = variant === 'glass' && size === 'large';

	return (
		<Button
			{...press}
			// Its opacity shows the press. A scale animation would hold up the answer to the tap.
			feedbackVariant="none"
			isDisabled={isDisabled || isPending}
			aria-label={accessibleName}
			aria-busy={isPending}
			className={root({ className: [isPane && glass, className] })}
		>
			{isPending && <Wheel size="sm" tone={tone} />}
			{icon && !isPending && <Icon name={icon} size={iconSize} tone={tone} />}
			<AppText tone={tone} isMedium className={text()}>
				{label}
			</AppText>
			{trailingIcon && <Icon name={trailingIcon} size={iconSize} tone={tone} />}
		</Button>
	);
}
