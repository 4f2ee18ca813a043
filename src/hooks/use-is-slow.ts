import { useEffect, useState } from 'react';

const PATIENCE_MS = 600;

/** True once a wait has lasted long enough to be noticed. */
export function useIsSlow(isWaiting: boolean): boolean {
	const [isSlow, setIsSlow] = useState(false);

	useEffect(() => {
		if (!isWaiting) return;
		const timer = setTimeout(() => setIsSlow(true), PATIENCE_MS);
		return () => {
			clearTimeout(timer);
			setIsSlow(false);
		};
	}, [isWaiting]);

	return isWaiting && isSlow;
}
