import { createContext, type RefObject, useContext, useRef } from 'react';
import type { View } from 'react-native';

export type ControlRef = RefObject<View | null>;

export const LastPressedContext = createContext<RefObject<ControlRef | null> | null>(null);

interface PressProps {
	readonly ref: ControlRef;
	readonly onPress: () => void;
}

/** Props for a control, so that focus returns to it from any sheet or prompt that it opens. */
export function useRememberedPress(onPress: () => void): PressProps {
	const ref = useRef<View>(null);
	const lastPressed = useContext(LastPressedContext);

	return {
		ref,
		onPress: () => {
			if (lastPressed) lastPressed.current = ref;
			onPress();
		},
	};
}
