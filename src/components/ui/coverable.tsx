import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { type ControlRef, LastPressedContext } from '@/hooks/ui/use-remembered-press';

import { moveFocus } from './move-focus';

interface CoverableProps {
	readonly isCovered: boolean;
	readonly children: ReactNode;
}

/** Fills the screen. Out of reach of Tab and screen readers while covered; then takes focus back. */
export function Coverable({ isCovered, children }: CoverableProps): ReactElement {
	const lastPressed = useRef<ControlRef>(null);

	useEffect(() => {
		if (isCovered || !lastPressed.current) return;
		return moveFocus(lastPressed.current);
	}, [isCovered]);

	return (
		<View
			aria-hidden={isCovered}
			inert={isCovered}
			collapsable={false}
			className="absolute inset-0"
		>
			<LastPressedContext value={lastPressed}>{children}</LastPressedContext>
		</View>
	);
}
