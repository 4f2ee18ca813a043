import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** expo-notifications brings Firebase, which must not register a phone before its user agrees. */
const withFirebaseAsleep: ConfigPlugin = (config) =>
	withAndroidManifest(config, (manifest) => {
		const application = getMainApplicationOrThrow(manifest.modResults);
		addMetaDataItemToMainApplication(
			application,
			'firebase_messaging_auto_init_enabled',
			'false',
		);
		addMetaDataItemToMainApplication(
			application,
			'firebase_analytics_collection_enabled',
			'false',
		);
		return manifest;
	});

// eslint-disable-next-line import-x/no-default-export -- Expo loads a plugin's default export.
export default withFirebaseAsleep;
