import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Glass } from '@/components/ui/glass';

interface FigureTileProps {
	readonly label: string;
	readonly value: number;
	readonly unit: string;
}

/** Two share a wrapping row. */
export function FigureTile({ label, value, unit }: FigureTileProps): ReactElement {
	return (
		<Glass
			accessible
			role="group"
			aria-label={`${label}, ${value} ${unit}`}
			className="max-w-full min-w-[45%] grow justify-between gap-1 p-4"
		>
			<AppText variant="small" tone="muted">
				{label}
			</AppText>
			<View className="flex-row flex-wrap items-baseline gap-x-1.5">
				<AppText variant="figure">{value}</AppText>
				<AppText variant="small" tone="muted">
					{unit}
				</AppText>
			</View>
		</Glass>
	);
}
