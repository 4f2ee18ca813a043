import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** Mounts with the first screen: takes the splash down, and tells a browser the page's language. */
export function FirstFrame(): null {
	const { language } = useTranslation().i18n;

	useEffect(() => hide(), []);
	useEffect(() => {
		if (Platform.OS === 'web') document.documentElement.lang = language;
	}, [language]);

	return null;
}
