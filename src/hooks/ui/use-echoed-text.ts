import { useState } from 'react';

interface TextProps {
	readonly value: string;
	readonly onChangeText: (text: string) => void;
}

/**
 * Shows typing at once. A value that passes through a portal arrives a render late, and a phone
 * would put the old text back meanwhile and lose the caret.
 */
export function useEchoedText({ value, onChangeText }: TextProps): TextProps {
	const [echo, setEcho] = useState({ given: value, typed: value });
	if (echo.given !== value) setEcho({ given: value, typed: value });

	return {
		value: echo.typed,
		onChangeText: (typed) => {
			setEcho({ given: value, typed });
			onChangeText(typed);
		},
	};
}
