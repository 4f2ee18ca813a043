import { AndroidConfig, type ConfigPlugin } from 'expo/config-plugins';

// DETECT_SCREEN_CAPTURE must stay: on Android 14, expo-screen-capture uses it as the app starts.
const UNUSED_PERMISSIONS = [
	'android.permission.ACCESS_WIFI_STATE',
	'android.permission.READ_EXTERNAL_STORAGE',
	'android.permission.READ_MEDIA_IMAGES',
	'android.permission.SYSTEM_ALERT_WINDOW',
	'android.permission.VIBRATE',
	'android.permission.WRITE_EXTERNAL_STORAGE',

	// Gradle fetches these with expo-notifications: install tracking, and each launcher's badge.
	'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
	'android.permission.READ_APP_BADGE',
	'com.anddoes.launcher.permission.UPDATE_COUNT',
	'com.htc.launcher.permission.READ_SETTINGS',
	'com.htc.launcher.permission.UPDATE_SHORTCUT',
	'com.huawei.android.launcher.permission.CHANGE_BADGE',
	'com.huawei.android.launcher.permission.READ_SETTINGS',
	'com.huawei.android.launcher.permission.WRITE_SETTINGS',
	'com.majeur.launcher.permission.UPDATE_BADGE',
	'com.oppo.launcher.permission.READ_SETTINGS',
	'com.oppo.launcher.permission.WRITE_SETTINGS',
	'com.sec.android.provider.badge.permission.READ',
	'com.sec.android.provider.badge.permission.WRITE',
	'com.sonyericsson.home.permission.BROADCAST_BADGE',
	'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
	'me.everything.badger.permission.BADGE_COUNT_READ',
	'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Takes out what Expo's template and libraries ask of Android and Vela never uses. */
const withoutUnusedPermissions: ConfigPlugin = (config) =>
	AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS);

// eslint-disable-next-line import-x/no-default-export -- Expo loads a plugin's default export.
export default withoutUnusedPermissions;
