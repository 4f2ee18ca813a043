import { createContext, useContext } from 'react';

/** `after` runs once the sheet is gone, just after its `onClosed`. */
export type CloseSheet = (after?: () => void) => void;

export const CloseSheetContext = createContext<CloseSheet | null>(null);

export function useCloseSheet(): CloseSheet {
	const close = useContext(CloseSheetContext);
	if (!close) throw new Error('useCloseSheet must be called inside a Sheet.');
	return close;
}
