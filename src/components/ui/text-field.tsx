import { useBottomSheetAwareHandlers } from 'heroui-native/hooks';
import { Input } from 'heroui-native/input';
import { type ReactElement, useId } from 'react';
import { Platform, type TextInputProps, View } from 'react-native';

import { useColor } from '@/hooks/ui/use-color';
import { useEchoedText } from '@/hooks/ui/use-echoed-text';

import { AppText } from './app-text';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Note } from './note';
import { tv } from './variants';

// HeroUI draws a field's edge differently on each phone; this is the same hairline on both.
const input = tv({
	base: 'rounded-2xl border bg-glass px-4 py-3 text-[1rem] ios:outline-0 android:border',
	variants: {
		hasError: {
			true: 'border-danger',
			false: 'border-unlit focus:border-candle android:border-unlit android:focus:border-candle',
		},
		hasIcon: { true: 'pl-12' },
		isMultiline: { true: 'min-h-28 web:field-sizing-content' },
	},
});

type InputOptions = Pick<
	TextInputProps,
	| 'placeholder'
	| 'autoFocus'
	| 'autoCapitalize'
	| 'autoComplete'
	| 'autoCorrect'
	| 'inputMode'
	| 'maxLength'
	| 'returnKeyType'
	| 'secureTextEntry'
	| 'onSubmitEditing'
>;

interface TextFieldProps extends Readonly<InputOptions> {
	readonly label: string;
	readonly value: string;
	readonly onChangeText: (text: string) => void;
	readonly error?: string;
	readonly icon?: IconName;
	readonly isLabelHidden?: boolean;
	readonly isMultiline?: boolean;
	readonly counter?: string;
}

export function TextField({
	label,
	value,
	onChangeText,
	error = '',
	icon,
	isLabelHidden = false,
	isMultiline = false,
	counter,
	...options
}: TextFieldProps): ReactElement {
	const errorId = useId();
	const text = useEchoedText({ value, onChangeText });
	// These lift a sheet over the keyboard, with a call that the browser does not have.
	const sheetHandlers = useBottomSheetAwareHandlers();
	const muted = useColor('muted');
	const hasError = error !== '';

	return (
		<View className="gap-2">
			{!isLabelHidden && (
				<AppText aria-hidden variant="small" className="px-2">
					{label}
				</AppText>
			)}
			<View>
				<Input
					{...options}
					{...text}
					{...(Platform.OS !== 'web' && sheetHandlers)}
					aria-label={label}
					aria-invalid={hasError}
					aria-describedby={hasError ? errorId : undefined}
					isInvalid={hasError}
					multiline={isMultiline}
					textAlignVertical={isMultiline ? 'top' : 'center'}
					// A browser that has only just loaded cannot yet read a colour from a class.
					placeholderTextColorClassName={undefined}
					placeholderTextColor={muted}
					keyboardAppearance="dark"
					maxFontSizeMultiplier={2}
					variant="secondary"
					className={input({ hasError, isMultiline, hasIcon: Boolean(icon) })}
				/>
				{icon && (
					<View className="pointer-events-none absolute top-0 bottom-0 left-4 justify-center">
						<Icon name={icon} tone="muted" />
					</View>
				)}
			</View>
			{counter !== undefined && (
				<AppText variant="caption" className="px-2 text-right text-soft">
					{counter}
				</AppText>
			)}
			{hasError && (
				<View id={errorId}>
					<Note icon="alert" tone="danger" text={error} isAlert />
				</View>
			)}
		</View>
	);
}
