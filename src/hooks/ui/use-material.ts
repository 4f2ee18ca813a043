import { createContext, type RefObject, useContext } from 'react';
import type { View } from 'react-native';

interface Material {
	/** The reader asked for reduced transparency. */
	readonly isSolid: boolean;
	/** What Android blurs, as it cannot blur whatever lies beneath a view. */
	readonly blurTarget?: RefObject<View | null>;
}

export const MaterialContext = createContext<Material>({ isSolid: false });

export function useMaterial(): Material {
	return useContext(MaterialContext);
}
