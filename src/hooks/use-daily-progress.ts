import { useStore } from 'zustand';

import { useStores } from './use-stores';

interface DailyProgress {
	readonly prayedForCount: number;
	/** Stops at the goal. */
	readonly done: number;
	readonly goal: number;
}

export function useDailyProgress(): DailyProgress {
	const { rhythm, settings, surroundings } = useStores();
	const today = useStore(surroundings, (state) => state.today.date);
	const goal = useStore(settings, (state) => state.goal);
	const prayedForCount = useStore(rhythm, ({ byId }) => byId.get(today)?.prayedForCount ?? 0);
	return { prayedForCount, goal, done: Math.min(prayedForCount, goal) };
}
