import { useCSSVariable } from 'uniwind';

/** A colour token of global.css, for the props that take no class. */
export function useColor(token: string): string {
	return String(useCSSVariable(`--color-${token}`));
}
