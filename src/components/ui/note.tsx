import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useAnnouncement } from '@/hooks/ui/use-announcement';

import { AppText } from './app-text';
import { Icon } from './icon';
import type { IconName } from './icons';
import type { Tone } from './tone';

interface NoteProps {
	readonly icon: IconName;
	readonly text: string;
	readonly tone?: Tone;
	readonly isAlert?: boolean;
	readonly children?: ReactNode;
	readonly className?: string;
}

export function Note({ icon, text, tone, isAlert, children, className }: NoteProps): ReactElement {
	useAnnouncement(isAlert ? text : undefined);
	// The danger colour alone misses 4.5:1 where the aurora is brightest.
	const ground = tone === 'danger' ? 'rounded-2xl bg-glass p-3' : 'px-2';

	return (
		<View className={cn('flex-row gap-2', ground, className)}>
			<Icon name={icon} tone={tone} />
			<View className="flex-1 items-start gap-2">
				<AppText variant="small" tone={tone} role={isAlert ? 'alert' : undefined}>
					{text}
				</AppText>
				{children}
			</View>
		</View>
	);
}
