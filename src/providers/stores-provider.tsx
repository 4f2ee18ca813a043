import {
	createContext,
	type ReactElement,
	type ReactNode,
	useEffect,
	useLayoutEffect,
	useState,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import { i18n } from '@/i18n';
import type { Ports } from '@/ports';
import { type AppStore, createAppStore } from '@/stores/app';
import type { Stores } from '@/stores/stores';
import { suggestLanguage } from '@/utils/suggest-language';

export const AppContext = createContext<AppStore | null>(null);
export const StoresContext = createContext<Stores | null>(null);

interface StoresProviderProps {
	readonly ports: Ports;
	/** Shown when the phone's storage cannot be read. */
	readonly renderFailure: (retry: () => Promise<void>) => ReactNode;
	readonly children: ReactNode;
}

export function StoresProvider({
	ports,
	renderFailure,
	children,
}: StoresProviderProps): ReactElement {
	const [app] = useState(() => createAppStore(ports));
	const { stores, hasFailed } = useStore(app);

	useEffect(() => {
		void app.start();
		return app.stop;
	}, [app]);

	useLayoutEffect(() => {
		function speak(): void {
			const language =
				stores?.identity.getState().language ?? suggestLanguage(ports.device.locale());
			if (language !== i18n.language) void i18n.changeLanguage(language);
		}
		speak();
		return stores?.identity.subscribe(speak);
	}, [ports, stores]);

	return (
		<I18nextProvider i18n={i18n}>
			<AppContext value={app}>
				<StoresContext value={stores}>
					{hasFailed ? renderFailure(app.start) : stores && children}
				</StoresContext>
			</AppContext>
		</I18nextProvider>
	);
}
