import type { RefObject } from 'react';
import { AccessibilityInfo, Platform, type View } from 'react-native';

// A phone's screen reader ignores a view that has only just appeared.
const SETTLE_MS = 300;

/** Moves the keyboard's focus in a browser, the screen reader's on a phone. Returns a cancel. */
export function moveFocus(target: RefObject<View | null>): (() => void) | undefined {
	if (Platform.OS === 'web') {
		const element: unknown = target.current;
		if (element instanceof HTMLElement && !element.contains(document.activeElement)) {
			element.focus({ preventScroll: true });
		}
		return undefined;
	}

	const timer = setTimeout(() => {
		if (target.current) AccessibilityInfo.sendAccessibilityEvent(target.current, 'focus');
	}, SETTLE_MS);
	return () => clearTimeout(timer);
}
