import { type Context, useContext } from 'react';

import { AppContext, StoresContext } from '@/providers/stores-provider';
import type { AppStore } from '@/stores/app';
import type { Stores } from '@/stores/stores';

function useProvided<Value>(context: Context<Value | null>): Value {
	const value = useContext(context);
	if (value === null) throw new Error('This hook must be called inside the StoresProvider.');
	return value;
}

export function useStores(): Stores {
	return useProvided(StoresContext);
}

export function useApp(): AppStore {
	return useProvided(AppContext);
}
