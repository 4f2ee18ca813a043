import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's life, which calls the latest `callback`. */
export function useStableCallback<Inputs extends unknown[]>(
	callback: (...inputs: Inputs) => void,
): (...inputs: Inputs) => void {
	const latest = useRef(callback);
	useLayoutEffect(() => {
		latest.current = callback;
	});
	return useCallback((...inputs) => latest.current(...inputs), []);
}
