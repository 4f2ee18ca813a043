import type { IconName } from './icons';

export interface Choice<T extends string> {
	readonly value: T;
	readonly label: string;
	readonly icon?: IconName;
}
