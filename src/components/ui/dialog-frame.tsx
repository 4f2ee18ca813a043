import { type ReactElement, useEffect, useRef } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { moveFocus } from './move-focus';

interface DialogFrameProps extends ViewProps {
	readonly role: 'dialog' | 'alertdialog';
	readonly label: string;
	readonly onAccessibilityEscape: () => void;
}

/** Names a sheet or prompt, and brings focus into it. */
export function DialogFrame({ label, children, ...props }: DialogFrameProps): ReactElement {
	const entry = useRef<View>(null);
	const isBrowser = Platform.OS === 'web';
	useEffect(() => moveFocus(entry), []);

	return (
		<View
			{...props}
			{...(isBrowser && { ref: entry, tabIndex: -1, 'aria-label': label })}
			aria-modal
			collapsable={false}
		>
			{/* A phone's screen reader cannot rest on a container, so this says its name. */}
			{!isBrowser && (
				<View
					ref={entry}
					accessible
					aria-label={label}
					className="absolute top-0 h-px w-full"
				/>
			)}
			{children}
		</View>
	);
}
