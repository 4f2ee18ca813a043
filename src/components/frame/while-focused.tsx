import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Screens are clear, so two would show through each other while one replaces the other. */
export function WhileFocused({ children }: { readonly children: ReactNode }): ReactElement {
	return (
		<View collapsable={false} className={useIsFocused() ? 'flex-1' : 'flex-1 opacity-0'}>
			{children}
		</View>
	);
}
