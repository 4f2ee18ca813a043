import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

function watchEscape(onDismiss: () => void): () => void {
	const handleKeyDown = (event: KeyboardEvent): void => {
		if (event.key === 'Escape' && !event.repeat && !event.isComposing) onDismiss();
	};
	// Captured, because a text field stops its key events from bubbling.
	document.addEventListener('keydown', handleKeyDown, true);
	return () => document.removeEventListener('keydown', handleKeyDown, true);
}

function watchBack(onDismiss: () => void): () => void {
	const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
		onDismiss();
		return true;
	});
	return () => subscription.remove();
}

/** Android's Back, or Escape in a browser. */
export function useDismissKey(onDismiss: () => void, isEnabled: boolean): void {
	const dismiss = useEffectEvent(onDismiss);

	useEffect(() => {
		if (!isEnabled) return;
		const watch = Platform.OS === 'web' ? watchEscape : watchBack;
		return watch(() => dismiss());
	}, [isEnabled]);
}
