import type BottomSheet from '@gorhom/bottom-sheet';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';

import type { CloseSheet } from './use-close-sheet';
import { useStableCallback } from './use-stable-callback';

interface SheetExit {
	readonly sheet: RefObject<BottomSheet | null>;
	readonly close: CloseSheet;
	/** Reports the sheet gone, once, however it left. */
	readonly finish: () => void;
}

export function useSheetExit(onClosed: () => void, duration: number): SheetExit {
	const sheet = useRef<BottomSheet>(null);
	const next = useRef<() => void>(undefined);
	const isGone = useRef(false);
	const [isClosing, setIsClosing] = useState(false);

	const finish = useStableCallback(() => {
		if (isGone.current) return;
		isGone.current = true;
		onClosed();
		next.current?.();
	});

	const close = useCallback<CloseSheet>((after) => {
		// Work begun in the sheet can end after the reader has dragged it away, or the lock has.
		if (isGone.current) return after?.();
		next.current ??= after;
		setIsClosing(true);
	}, []);

	useEffect(() => {
		isGone.current = false;
		return () => {
			isGone.current = true;
		};
	}, []);

	useEffect(() => {
		if (!isClosing) return;
		sheet.current?.forceClose();
		// The library reports nothing for a sheet closed before it has opened.
		const timer = setTimeout(finish, duration);
		return () => clearTimeout(timer);
	}, [isClosing, duration, finish]);

	return { sheet, close, finish };
}
