import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppFrame } from '@/components/frame/app-frame';
import { WhileFocused } from '@/components/frame/while-focused';
import { useStores } from '@/hooks/use-stores';

export { CrashPage as ErrorBoundary } from '@/components/frame/crash-page';

// The router's own background would paint over the aurora.
const CLEAR_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: 'transparent' } };

/** Every route but the language picker. One that is left out would open with no identity. */
const ROUTES = [
	'index',
	'compose',
	'quiet-time',
	'rhythm',
	'journal/index',
	'journal/[id]/edit',
	'journal/[id]/answer',
	'settings/index',
	'settings/hidden',
	'settings/blocked',
	'settings/reports',
	'settings/move',
	'about/helplines',
	'about/rules',
	'about/terms',
	'about/privacy',
	'[...missing]',
];

export default function AppLayout(): ReactElement {
	const hasChosenLanguage = useStore(useStores().identity, (state) => state.hasChosenLanguage);

	return (
		<AppFrame>
			<ThemeProvider value={CLEAR_THEME}>
				<Stack
					screenOptions={{
						headerShown: false,
						animation: 'fade',
						animationDuration: 150,
					}}
					screenLayout={({ children }) => <WhileFocused>{children}</WhileFocused>}
				>
					<Stack.Protected guard={hasChosenLanguage}>
						{ROUTES.map((name) => (
							<Stack.Screen key={name} name={name} />
						))}
					</Stack.Protected>
					<Stack.Protected guard={!hasChosenLanguage}>
						<Stack.Screen name="welcome" />
					</Stack.Protected>
				</Stack>
			</ThemeProvider>
		</AppFrame>
	);
}
