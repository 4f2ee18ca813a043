import { Separator } from 'heroui-native/separator';
import type { ReactElement } from 'react';
import { cn } from 'tailwind-variants';

interface DividerProps {
	readonly className?: string;
}

export function Divider({ className }: DividerProps): ReactElement {
	return <Separator thickness={1} className={cn('mx-2 my-1 bg-hairline', className)} />;
}
