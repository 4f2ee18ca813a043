import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

interface DialogHeadingProps {
	readonly title: string;
	readonly description?: string;
	readonly descriptionId?: string;
}

export function DialogHeading({
	title,
	description,
	descriptionId,
}: DialogHeadingProps): ReactElement {
	return (
		<View className="gap-2 px-2 pb-1">
			<AppText variant="sheet">{title}</AppText>
			{description !== undefined && (
				<AppText id={descriptionId} variant="small" tone="muted">
					{description}
				</AppText>
			)}
		</View>
	);
}
