import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const STORAGE_CAP_MB = 256;

/** Android caps AsyncStorage at 6 MB, which a journal of several years outgrows. */
const withJournalRoom: ConfigPlugin = (config) =>
	withGradleProperties(config, (gradle) => {
		AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			gradle.modResults,
			'AsyncStorage_db_size_in_MB',
			String(STORAGE_CAP_MB),
		);
		return gradle;
	});

// eslint-disable-next-line import-x/no-default-export -- Expo loads a plugin's default export.
export default withJournalRoom;
