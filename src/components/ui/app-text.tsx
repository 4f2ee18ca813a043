import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Tone } from './tone';
import { tv } from './variants';

const text = tv({
	base: 'web:wrap-anywhere',
	variants: {
		variant: {
			page: 'font-title text-4xl leading-tight xs:text-5xl xs:leading-tight',
			sheet: 'font-title text-3xl leading-tight',
			figure: 'font-title text-4xl leading-tight',
			prayer: 'font-prayer text-base leading-relaxed',
			prayerLarge: 'font-prayer text-xl leading-[1.727]',
			lead: 'font-normal text-lg',
			body: 'font-normal text-base',
			small: 'font-normal text-sm',
			caption: 'font-normal text-xs leading-normal',
			label: 'font-medium text-2xs leading-normal tracking-[3px] uppercase',
		},
		tone: {
			default: 'text-foreground',
			muted: 'text-muted',
			candle: 'text-candle',
			danger: 'text-danger',
			inverse: 'text-night-end',
		},
		isMedium: { true: 'font-medium' },
	},
});

type Variant = keyof typeof text.variants.variant;

// Large type grows less, so that a long word still fits a line. global.css has the same caps.
const VARIANT_PROPS: Partial<Record<Variant, TextProps>> = {
	page: { role: 'heading', 'aria-level': 1, maxFontSizeMultiplier: 1.1 },
	sheet: { role: 'heading', 'aria-level': 2, maxFontSizeMultiplier: 1.2 },
	figure: { maxFontSizeMultiplier: 1.1 },
	prayerLarge: { maxFontSizeMultiplier: 1.5 },
};

interface AppTextProps extends TextProps {
	readonly variant?: Variant;
	readonly tone?: Tone;
	readonly isMedium?: boolean;
}

export function AppText({
	variant = 'body',
	tone = 'default',
	isMedium,
	className,
	...props
}: AppTextProps): ReactElement {
	return (
		<Text
			maxFontSizeMultiplier={2}
			{...VARIANT_PROPS[variant]}
			{...props}
			className={text({ variant, tone, isMedium, className })}
		/>
	);
}
