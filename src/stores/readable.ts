import type { StoreApi } from 'zustand/vanilla';

/** A store as others see it: only its own actions change it. */
export type Readable<State> = Omit<StoreApi<State>, 'setState'>;
