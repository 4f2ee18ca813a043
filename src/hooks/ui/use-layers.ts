import { useEffect } from 'react';
import { create } from 'zustand';

/** The open sheets and prompts, lowest first. */
const useLayers = create<{ readonly ids: readonly string[] }>(() => ({ ids: [] }));

export function useHasLayers(): boolean {
	return useLayers(({ ids }) => ids.length > 0);
}

/** Keeps a layer on the stack while mounted, and tells whether another lies over it. */
export function useLayer(id: string): { readonly isCovered: boolean } {
	useEffect(() => {
		useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
		return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((open) => open !== id) }));
	}, [id]);

	return { isCovered: useLayers(({ ids }) => ids.slice(0, -1).includes(id)) };
}
