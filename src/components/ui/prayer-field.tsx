import type { ReactElement } from 'react';
import { Platform, Text, TextInput, type TextInputProps, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useColor } from '@/hooks/ui/use-color';
import { useIsTyping } from '@/hooks/ui/use-is-typing';

import { AppText } from './app-text';
import { Glass } from './glass';
import { type Highlight, highlightWords } from './highlight-words';

const WRITING =
	'min-h-40 px-5 pt-5 pb-2 font-prayer text-[1.0625rem] leading-[1.765] text-foreground xs:min-h-54';
// Gives a last, empty line its height.
const ZERO_WIDTH_SPACE = '\u200b';

interface PrayerFieldProps {
	readonly label: string;
	readonly value: string;
	readonly onChangeText: (text: string) => void;
	readonly placeholder: string;
	readonly highlights: readonly Highlight[];
	readonly counter: string;
	readonly hasError: boolean;
	readonly autoFocus?: boolean;
	readonly isReadOnly?: boolean;
}

export function PrayerField({
	label,
	value,
	highlights,
	counter,
	hasError,
	isReadOnly,
	...props
}: PrayerFieldProps): ReactElement {
	const isTyping = useIsTyping();
	const words = highlightWords(value, highlights);
	const inputProps: TextInputProps = {
		...props,
		'aria-label': label,
		'aria-invalid': hasError,
		readOnly: isReadOnly,
		multiline: true,
		scrollEnabled: false,
		textAlignVertical: 'top',
		keyboardAppearance: 'dark',
		maxFontSizeMultiplier: 2,
		placeholderTextColor: useColor('muted'),
	};

	return (
		<Glass className={hasError ? 'border-danger' : 'web:focus-within:border-muted'}>
			{Platform.OS === 'web' ? (
				// A textarea cannot style words, so a clear one lies over a copy that can.
				<View>
					<Text aria-hidden className={WRITING}>
						{words}
						{ZERO_WIDTH_SPACE}
					</Text>
					<TextInput
						{...inputProps}
						value={value}
						className={cn(
							WRITING,
							'absolute inset-0 overflow-hidden text-transparent web:caret-candle',
						)}
					/>
				</View>
			) : (
				<TextInput
					{...inputProps}
					cursorColorClassName="accent-candle"
					selectionColorClassName="ios:accent-candle android:accent-unlit"
					// Leaves room above the keyboard for the notes beneath the field.
					className={cn(WRITING, isTyping && 'min-h-24 xs:min-h-28')}
				>
					<Text>{words}</Text>
				</TextInput>
			)}
			<AppText variant="caption" tone="muted" className="px-5 pb-4 text-right">
				{counter}
			</AppText>
		</Glass>
	);
}
