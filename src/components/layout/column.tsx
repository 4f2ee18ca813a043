import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { cn } from 'tailwind-variants';

export function Column({ className, ...props }: ViewProps): ReactElement {
	return <View {...props} className={cn('w-full max-w-140 self-center', className)} />;
}
