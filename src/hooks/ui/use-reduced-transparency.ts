import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

type Watcher = (onChange: (isReduced: boolean) => void) => () => void;

const watchBrowser: Watcher = (onChange) => {
	const query = window.matchMedia('(prefers-reduced-transparency: reduce)');
	const report = (): void => onChange(query.matches);
	report();
	query.addEventListener('change', report);
	return () => query.removeEventListener('change', report);
};

const watchIos: Watcher = (onChange) => {
	AccessibilityInfo.isReduceTransparencyEnabled().then(
		(isReduced) => isReduced && onChange(true),
		() => onChange(false),
	);
	const subscription = AccessibilityInfo.addEventListener('reduceTransparencyChanged', onChange);
	return () => subscription.remove();
};

/** Always false on Android, which has no such setting. */
export function useReducedTransparency(): boolean {
	const [isReduced, setIsReduced] = useState(false);
	useEffect(() => Platform.select({ web: watchBrowser, ios: watchIos })?.(setIsReduced), []);
	return isReduced;
}
