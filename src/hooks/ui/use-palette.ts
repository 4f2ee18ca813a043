import type { Backdrop } from '@/constants/backdrops';

import { useColor } from './use-color';

/** A backdrop's four colours, from the top of the screen down. */
export function usePalette(backdrop: Backdrop): readonly [string, string, string, string] {
	return [
		useColor(`${backdrop}-1`),
		useColor(`${backdrop}-2`),
		useColor(`${backdrop}-3`),
		useColor(`${backdrop}-4`),
	];
}
