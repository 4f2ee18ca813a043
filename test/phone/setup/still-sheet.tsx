import { useImperativeHandle } from 'react';

/** The library's own mock leaves out the handle and never reports that it has closed. */
export function StillSheet({ ref, handleComponent: Handle, onClose, children }) {
	useImperativeHandle(ref, () => ({ close: onClose, forceClose: onClose }));
	return (
		<>
			<Handle />
			{children}
		</>
	);
}
