import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { readReleaseApiUrl } from '@/config';
import { Root } from '@/root';
import { createPhonePorts } from '@/services/phone';

const ports = createPhonePorts(readReleaseApiUrl());

registerRootComponent(() => <Root ports={ports} />);
