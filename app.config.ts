import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
	name: 'Vela',
	slug: 'vela',
	scheme: 'vela',
	userInterfaceStyle: 'dark',
};

export default config;
