import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { cn } from 'tailwind-variants';

import { useMaterial } from '@/hooks/ui/use-material';

/** The glass material, for a part that brings its own view and shape. */
export function useGlassClass(): string {
	return useMaterial().isSolid
		? 'border border-hairline bg-solid'
		: 'border border-hairline bg-glass bg-linear-to-br from-sheen to-sheen-end';
}

export function Glass({ className, ...props }: ViewProps): ReactElement {
	return <View {...props} className={cn('rounded-3xl', useGlassClass(), className)} />;
}
