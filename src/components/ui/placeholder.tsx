import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Glass } from './glass';
import { Icon } from './icon';
import type { IconName } from './icons';

interface PlaceholderProps {
	readonly icon: IconName;
	readonly title: string;
	readonly description?: string;
	readonly children?: ReactNode;
}

export function Placeholder({
	icon,
	title,
	description,
	children,
}: PlaceholderProps): ReactElement {
	return (
		<View className="grow items-center justify-center gap-3 px-4 py-10">
			<Glass className="size-28 items-center justify-center rounded-full">
				<Icon name={icon} size="hero" tone="muted" />
			</Glass>
			<View className="gap-2 py-3">
				<AppText variant="sheet" className="text-center">
					{title}
				</AppText>
				{description !== undefined && (
					<AppText className="text-center text-soft web:text-balance">
						{description}
					</AppText>
				)}
			</View>
			{children}
		</View>
	);
}
