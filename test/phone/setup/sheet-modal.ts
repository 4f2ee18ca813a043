import { useImperativeHandle, useState } from 'react';

/** The library's own mock shows a closed sheet's content and never reports a dismissal. */
export function SheetModal({ ref, children, onChange, onDismiss }) {
	const [isOpen, setIsOpen] = useState(false);

	useImperativeHandle(ref, () => ({
		present() {
			setIsOpen(true);
			onChange?.(0);
		},
		dismiss() {
			setIsOpen(false);
			onChange?.(-1);
			onDismiss?.();
		},
	}));

	return isOpen ? children : null;
}
