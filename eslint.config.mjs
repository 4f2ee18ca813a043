import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

/** Each tier may import the tiers after it, never those before. */
function oneWay(root, tiers) {
	const paths = tiers.map((tier) => tier.split(' ').map((name) => `./${root}/${name}`));
	return paths.slice(1).map((target, index) => ({
		target,
		from: paths.slice(0, index + 1).flat(),
		message: `Imports run one way: ${tiers.join(' → ')}.`,
	}));
}

const ZONES = [
	...oneWay('src', [
		'main.tsx root.tsx',
		'app',
		'components',
		'hooks',
		'providers',
		'stores',
		'services',
		'ports utils i18n constants types',
	]),
	...oneWay('server', ['main.ts app.ts', 'routes', 'services', 'realtime db ports']),
	{ target: './common', from: ['./src', './server', './dev', './test', './bench', './scripts'] },
	{ target: './src', from: ['./server', './dev', './test', './bench', './scripts'] },
	{ target: './server', from: ['./src', './dev', './test', './bench', './scripts'] },
	{ target: './dev', from: ['./test', './bench'] },
];

const NODE_MODULES = { group: ['node:*'], message: 'This code runs on the phone.' };
const BARRELS = {
	regex: '^(lucide-react-native|date-fns|date-fns/locale|heroui-native|@expo-google-fonts/[^/]+)$',
	allowTypeImports: true,
	message: 'Import the single module: Metro bundles all of a barrel.',
};
const DEVICE_MODULES = {
	regex: '^(@react-native-async-storage/|socket\\.io-client|expo-(clipboard|crypto|document-picker|file-system|haptics|linking|local-authentication|localization|network|notifications|screen-capture|secure-store|sharing))',
	message: 'Only services touch storage, the network and non-visual native modules.',
};
const ENVIRONMENT = {
	object: 'process',
	property: 'env',
	message: 'Only config files read the environment.',
};
const MISSING_IN_HERMES = [
	{ property: 'toSorted' },
	{ object: 'Object', property: 'groupBy' },
	{ object: 'Map', property: 'groupBy' },
	{ object: 'Intl', property: 'RelativeTimeFormat' },
	{ object: 'Intl', property: 'Segmenter' },
	{ object: 'Intl', property: 'ListFormat' },
].map((entry) => ({ ...entry, message: 'Hermes does not have this.' }));
const ITERATOR_HELPERS = {
	selector:
		'MemberExpression[property.name=/^(map|filter|find|some|every|take|drop|reduce|flatMap|forEach|toArray)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name="Object"])',
	message: 'Hermes has no iterator helpers: spread into an array first.',
};

export default tseslint.config(
	{ ignores: ['**/dist/', '**/.expo/', 'test-results/', '**/uniwind-types.d.ts'] },
	tseslint.configs.strict,
	{
		plugins: { 'import-x': importX, 'react-hooks': reactHooks },
		settings: {
			'import-x/extensions': ['.ts', '.tsx'],
			'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
			'import-x/resolver-next': [
				createTypeScriptImportResolver({ project: 'tsconfig.json' }),
			],
		},
		rules: {
			eqeqeq: 'error',
			'@typescript-eslint/consistent-type-imports': 'error',
			'@typescript-eslint/no-unused-vars': [
				'error',
				{ argsIgnorePattern: '^_', ignoreRestSiblings: true },
			],
			'import-x/no-cycle': ['error', { ignoreExternal: true }],
			'import-x/no-default-export': 'error',
			'import-x/no-duplicates': 'error',
			'import-x/no-restricted-paths': ['error', { zones: ZONES }],
			'import-x/order': [
				'error',
				{
					groups: ['builtin', 'external', 'internal', 'parent', 'sibling', 'index'],
					pathGroups: [{ pattern: '@{,common}/**', group: 'internal' }],
					pathGroupsExcludedImportTypes: ['builtin'],
					'newlines-between': 'always',
					alphabetize: { order: 'asc' },
				},
			],
			'react-hooks/rules-of-hooks': 'error',
			'react-hooks/exhaustive-deps': 'error',
		},
	},
	{
		files: ['**/*.{ts,tsx}'],
		ignores: ['test/**'],
		rules: {
			'@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
			'@typescript-eslint/explicit-function-return-type': [
				'error',
				{ allowExpressions: true },
			],
		},
	},
	{
		files: ['server/**'],
		ignores: ['server/config.ts'],
		rules: { 'no-restricted-properties': ['error', ENVIRONMENT] },
	},
	{
		files: ['{src,common}/**/*.{ts,tsx}'],
		rules: {
			'no-console': 'error',
			'no-restricted-globals': [
				'error',
				'__DEV__',
				'crypto',
				'Buffer',
				'Iterator',
				'fetch',
				'localStorage',
			],
			'no-restricted-imports': [
				'error',
				{ patterns: [NODE_MODULES, BARRELS, DEVICE_MODULES] },
			],
			'no-restricted-properties': ['error', ENVIRONMENT, ...MISSING_IN_HERMES],
			'no-restricted-syntax': ['error', ITERATOR_HELPERS],
		},
	},
	{
		files: ['src/services/**'],
		rules: {
			'no-restricted-globals': ['error', '__DEV__', 'crypto', 'Buffer', 'Iterator'],
			'no-restricted-imports': ['error', { patterns: [NODE_MODULES, BARRELS] }],
		},
	},
	{
		files: ['common/**'],
		rules: {
			'no-restricted-imports': [
				'error',
				{
					patterns: [
						NODE_MODULES,
						{ regex: '^(react|expo)', message: 'This code also runs on the server.' },
					],
				},
			],
		},
	},
	{ files: ['src/config.ts'], rules: { 'no-restricted-properties': 'off' } },
	{ files: ['src/app/**', '**/*.config.*'], rules: { 'import-x/no-default-export': 'off' } },
	{
		files: ['**/*.js', 'test/phone/**'],
		rules: { '@typescript-eslint/no-require-imports': 'off' },
	},
);
