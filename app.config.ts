import type { ExpoConfig } from 'expo/config';

import english from './assets/locales/en.json';
import { version } from './package.json';

const APP_ID = 'app.vela.prayers';
/** Both stores refuse an upload whose number is not higher than the last. */
const BUILD_NUMBER = 1;
const NIGHT = '#060916';
const CANDLE = '#F8CF8B';

const config: ExpoConfig = {
	name: 'Vela',
	slug: 'vela',
	scheme: 'vela',
	version,
	orientation: 'portrait',
	userInterfaceStyle: 'dark',
	backgroundColor: NIGHT,
	primaryColor: CANDLE,
	icon: './assets/images/icon.png',
	locales: {
		en: './assets/locales/en.json',
		es: './assets/locales/es.json',
		fr: './assets/locales/fr.json',
	},
	updates: { enabled: false },
	ios: {
		bundleIdentifier: APP_ID,
		buildNumber: String(BUILD_NUMBER),
		// TLS and the move file's AES both come from the system.
		config: { usesNonExemptEncryption: false },
		infoPlist: {
			// Plain http only to a dev server on the local network.
			NSAppTransportSecurity: {
				NSAllowsArbitraryLoads: false,
				NSAllowsLocalNetworking: true,
			},
		},
	},
	android: {
		package: APP_ID,
		versionCode: BUILD_NUMBER,
		allowBackup: false,
		adaptiveIcon: {
			backgroundColor: NIGHT,
			foregroundImage: './assets/images/adaptive-icon.png',
			monochromeImage: './assets/images/monochrome-icon.png',
		},
	},
	web: { favicon: './assets/images/favicon.png', themeColor: NIGHT },
	plugins: [
		// The router's own list of routes is no screen of Vela's.
		['expo-router', { sitemap: false }],
		// Its backup rules also keep the journal out of Android's phone-to-phone transfer.
		'expo-secure-store',
		['expo-local-authentication', { faceIDPermission: english.ios.NSFaceIDUsageDescription }],
		['expo-localization', { supportedLocales: ['en', 'es', 'fr'], supportsRTL: false }],
		['expo-notifications', { icon: './assets/images/notification-icon.png', color: CANDLE }],
		[
			'expo-splash-screen',
			{ image: './assets/images/splash-icon.png', imageWidth: 200, backgroundColor: NIGHT },
		],
		'./plugins/with-firebase-asleep',
		'./plugins/with-journal-room',
		'./plugins/without-unused-permissions',
	],
};

export default config;
