import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useHasLayers } from '@/hooks/ui/use-layers';

import { AppText } from './app-text';
import { FadeIn } from './fade-in';
import { Frost } from './frost';
import { Icon } from './icon';
import type { IconName } from './icons';
import { PillButton } from './pill-button';

export interface ToastOptions {
	readonly message: string;
	readonly isError?: boolean;
	readonly icon?: IconName;
	readonly action?: { readonly label: string; readonly onPress: () => void };
}

interface ToastCardProps extends ToastOptions {
	readonly onHide: () => void;
}

/** In place of HeroUI's card, which renders its content twice and so is read out twice. */
export function ToastCard({
	message,
	isError = false,
	icon = isError ? 'alert' : 'check',
	action,
	onHide,
}: ToastCardProps): ReactElement {
	useAnnouncement(message);
	// The bottom belongs to a sheet's main button, or to the keyboard.
	const edge = useHasLayers() || Keyboard.isVisible() ? 'top-16' : 'bottom-0';

	function handleAction(): void {
		onHide();
		action?.onPress();
	}

	return (
		<FadeIn
			isAnimated
			className={cn(
				'absolute w-full max-w-134 self-center',
				edge,
				action ? 'pointer-events-auto' : 'pointer-events-none',
			)}
		>
			<Frost className="rounded-3xl border border-unlit" />
			<View className="flex-row items-center gap-3 py-2 pr-2 pl-4">
				<Icon name={icon} tone={isError ? 'danger' : 'muted'} />
				<View className="flex-1 flex-row flex-wrap items-center justify-end">
					<AppText
						variant="small"
						role={isError ? 'alert' : 'status'}
						className="shrink grow basis-[8rem] py-2 pr-2"
					>
						{message}
					</AppText>
					{action && (
						<PillButton label={action.label} variant="glass" onPress={handleAction} />
					)}
				</View>
			</View>
		</FadeIn>
	);
}
