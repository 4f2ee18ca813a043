import { useState } from 'react';

import type { Arrival } from '@/stores/moving';

import { useStores } from './use-stores';

interface RestoringState {
	readonly file: Uint8Array | null;
	readonly code: string;
	/** From 0 to 1 while the file is being restored. */
	readonly progress: number | null;
	readonly error: unknown;
	readonly arrival: Arrival | null;
}

export interface Restoring extends RestoringState {
	readonly pick: () => Promise<void>;
	readonly setCode: (code: string) => void;
	readonly restore: () => Promise<void>;
}

const IDLE: RestoringState = { file: null, code: '', progress: null, error: null, arrival: null };

/** A move file, from picking it to its arrival. */
export function useRestoring(): Restoring {
	const { moving } = useStores();
	const [state, setState] = useState(IDLE);
	const change = (changes: Partial<RestoringState>): void =>
		setState((last) => ({ ...last, ...changes }));

	return {
		...state,
		setCode: (code) => change({ code }),
		pick: () =>
			moving.pickFile().then(
				(file) => change(file ? { file, error: null, arrival: null } : {}),
				(error: unknown) => change({ file: null, error, arrival: null }),
			),
		async restore() {
			if (state.file === null || state.progress !== null) return;
			change({ progress: 0, error: null });
			await moving
				.restore(state.file, state.code, (progress) => change({ progress }))
				.then(
					(arrival) => setState({ ...IDLE, arrival }),
					(error: unknown) => change({ progress: null, error }),
				);
		},
	};
}
