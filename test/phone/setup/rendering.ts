import { jest } from '@jest/globals';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// expo-router's testing library loads this mock by name, so its gaps are filled at the source.
jest.mock('react-native-reanimated/mock', () => ({
	...jest.requireActual<object>('react-native-reanimated/mock'),
	css: jest.requireActual('react-native-reanimated').css,
	steps: jest.requireActual('react-native-reanimated').steps,
	useReducedMotion: () => true,
	useComposedEventHandler: () => () => undefined,
}));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

// Metro compiles the theme, so here every token is the same colour.
jest.mock('uniwind', () => ({
	...jest.requireActual<object>('uniwind'),
	useCSSVariable: (names) => (Array.isArray(names) ? names.map(() => '#808080') : '#808080'),
}));

jest.mock('@gorhom/bottom-sheet', () => ({
	...require('@gorhom/bottom-sheet/mock'),
	__esModule: true,
	default: require('./still-sheet').StillSheet,
}));
