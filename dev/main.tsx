import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ComponentType, lazy } from 'react';
import { Platform } from 'react-native';

import type { Ports } from '@/ports';
import { Root } from '@/root';

import { createBrowserPorts } from './browser-ports';

function rootWith(ports: Ports): ComponentType {
	return () => <Root ports={ports} />;
}

// Loaded late, because some phone modules warn in a browser as soon as they are imported.
const PhoneRoot = lazy(async () => {
	const { createDevPhonePorts } = await import('./phone-ports');
	return { default: rootWith(createDevPhonePorts()) };
});

registerRootComponent(Platform.OS === 'web' ? rootWith(createBrowserPorts()) : PhoneRoot);
