/** Packages whose names start so ship as ES modules or uncompiled source. */
const UNCOMPILED = [
	'@expo',
	'@gorhom',
	'@noble',
	'@react-native',
	'expo',
	'heroui-native',
	'lucide-react-native',
	'react-native',
	'standard-navigation',
	'uniwind',
];

function project(platform) {
	// Babel is set up here, since Metro would read a babel.config.js too.
	const caller = { name: 'metro', bundler: 'jest', platform };
	const babel = ['babel-jest', { presets: ['babel-preset-expo'], caller }];
	return {
		preset: `jest-expo/${platform}`,
		displayName: platform,
		roots: ['<rootDir>/test/phone'],
		setupFilesAfterEnv: [
			'<rootDir>/test/phone/setup/native-modules.ts',
			'<rootDir>/test/phone/setup/rendering.ts',
		],
		moduleNameMapper: { '\\.css$': '<rootDir>/test/phone/setup/stylesheet.ts' },
		transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
		transformIgnorePatterns: [
			`/node_modules/(?!${UNCOMPILED.join('|')})`,
			'/node_modules/@react-native/babel-preset/',
		],
		clearMocks: true,
	};
}

module.exports = {
	projects: [project('ios'), project('android')],
	// With a cold cache, the first test to render the routes also compiles them.
	testTimeout: 180_000,
};
