import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { LANGUAGES } from '@common/languages';

import { ROOT, runExpo } from './expo-cli';

const read = (file: string) => readFileSync(path.join(ROOT, file), 'utf8');

async function introspect(folder: string) {
	return JSON.parse(await runExpo(['config', '--type', 'introspect', '--json', folder]));
}

/** Gradle merges these into the app's manifest, which is all that introspection shows. */
function libraryPermissions() {
	return Object.keys(JSON.parse(read('package-lock.json')).packages)
		.filter((folder) => folder.startsWith('node_modules/'))
		.map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
		.filter((file) => existsSync(path.join(ROOT, file)))
		.flatMap((file) => [
			...read(file).matchAll(/<uses-permission\s[^>]*?android:name="(.+?)"/g),
		])
		.map(([, name]) => name);
}

function assetsOf({ _internal, ...config }, folder: string) {
	const files = JSON.stringify(config).match(/[^"]*\/assets\/(images|locales)\/[^"]+/g);
	return files.map((file) => path.resolve(ROOT, folder, file));
}

describe('the app config', () => {
	let config, ios, android, application;

	const metaData = (name: string) =>
		application['meta-data'].find(({ $ }) => $['android:name'] === name)?.$['android:value'];

	before(async () => {
		config = await introspect('.');
		({ ios, android } = config._internal.modResults);
		[application] = android.manifest.manifest.application;
	});

	test('names the app for both stores', () => {
		assert.equal(ios.infoPlist.CFBundleDisplayName, 'Vela');
		assert.equal(config.ios.bundleIdentifier, 'app.vela.prayers');
		assert.equal(config.android.package, 'app.vela.prayers');
	});

	test('is dark and upright from the splash on', () => {
		const colour = (name) => android.colors.resources.color.find(({ $ }) => $.name === name)._;
		assert.equal(ios.infoPlist.UIUserInterfaceStyle, 'Dark');
		assert.equal(colour('splashscreen_background'), '#060916');
		assert.equal(colour('activityBackground'), '#060916');
		assert.equal(application.activity[0].$['android:screenOrientation'], 'portrait');
		assert.doesNotMatch(ios.infoPlist.UISupportedInterfaceOrientations.join(), /Landscape/);
	});

	test('asks Android only for what Vela uses', () => {
		const entries = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
		const kept = new Set([
			...entries.map((entry) => entry['android:name']),
			...libraryPermissions(),
		]);
		for (const entry of entries) {
			if (entry['tools:node'] === 'remove') kept.delete(entry['android:name']);
		}
		assert.deepEqual([...kept].sort(), [
			'android.permission.ACCESS_NETWORK_STATE',
			'android.permission.DETECT_SCREEN_CAPTURE',
			'android.permission.INTERNET',
			'android.permission.POST_NOTIFICATIONS',
			'android.permission.RECEIVE_BOOT_COMPLETED',
			'android.permission.USE_BIOMETRIC',
			'android.permission.USE_FINGERPRINT',
		]);
	});

	test('asks iOS only for Face ID, in each language', () => {
		const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
		assert.deepEqual(asked, ['NSFaceIDUsageDescription']);
		assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
		assert.deepEqual(ios.infoPlist.CFBundleLocalizations, LANGUAGES);

		const texts = LANGUAGES.map(
			(language) => JSON.parse(read(config.locales[language])).ios.NSFaceIDUsageDescription,
		);
		for (const text of texts) assert.match(text, /^Vela .*Face ID/);
		assert.equal(new Set(texts).size, LANGUAGES.length);
		assert.equal(ios.infoPlist.NSFaceIDUsageDescription, texts[0]);
	});

	test('contacts no service of its own accord, and needs https', () => {
		assert.equal(metaData('firebase_messaging_auto_init_enabled'), 'false');
		assert.equal(metaData('expo.modules.updates.ENABLED'), 'false');
		assert.equal(ios.expoPlist.EXUpdatesEnabled, false);
		assert.equal(config.extra?.eas, undefined);
		assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
		assert.equal(application.$['android:usesCleartextTraffic'], undefined);
	});

	test('keeps the journal out of backups, and gives it room on Android', () => {
		assert.equal(application.$['android:allowBackup'], 'false');
		assert.match(application.$['android:dataExtractionRules'], /secure_store/);
		assert.notEqual(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, false);
		const cap = android.gradleProperties.find(
			({ key }) => key === 'AsyncStorage_db_size_in_MB',
		);
		assert.equal(cap.value, '256');
	});

	test('names assets that exist, from the root and from dev/', async () => {
		const assets = assetsOf(config, '.');
		assert.ok(assets.includes(path.join(ROOT, 'assets/images/icon.png')));
		for (const file of assets) assert.ok(existsSync(file), `${file} is missing`);

		const dev = await introspect('dev');
		assert.deepEqual(assetsOf(dev, 'dev'), assets);
		assert.ok(existsSync(dev.web.favicon), 'Expo opens the favicon from the working directory');
	});
});
