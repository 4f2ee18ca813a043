import '@/global.css';

import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { GoogleSansFlex_400Regular } from '@expo-google-fonts/google-sans-flex/400Regular';
import { GoogleSansFlex_500Medium } from '@expo-google-fonts/google-sans-flex/500Medium';
import { LibreBaskerville_400Regular } from '@expo-google-fonts/libre-baskerville/400Regular';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Uniwind } from 'uniwind';

import { Stage, type StageProps } from './stage';

const FONTS = {
	DMSerifDisplay_400Regular,
	GoogleSansFlex_400Regular,
	GoogleSansFlex_500Medium,
	LibreBaskerville_400Regular,
};
const HERO_CONFIG = { devInfo: { stylingPrinciples: false } };

Uniwind.setTheme('dark');

export function Shell(props: StageProps): ReactElement | null {
	const [hasFonts, fontError] = useFonts(FONTS);
	// If the fonts fail, the system's are better than a blank screen.
	if (!hasFonts && !fontError) return null;

	return (
		<GestureHandlerRootView>
			<SafeAreaProvider initialMetrics={initialWindowMetrics}>
				<HeroUINativeProviderRaw config={HERO_CONFIG}>
					<StatusBar style="light" />
					<Stage {...props} />
				</HeroUINativeProviderRaw>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
