import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { CrashPage } from '@/components/frame/crash-page';
import type { Ports } from '@/ports';
import { StoresProvider } from '@/providers/stores-provider';

const routes = require.context('./app');

void preventAutoHideAsync();

export function Root({ ports }: { readonly ports: Ports }): ReactElement {
	return (
		<StoresProvider ports={ports} renderFailure={(retry) => <CrashPage retry={retry} />}>
			<ExpoRoot context={routes} />
		</StoresProvider>
	);
}
