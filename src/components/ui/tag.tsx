import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

interface TagProps {
	readonly label: string;
}

export function Tag({ label }: TagProps): ReactElement {
	return (
		<View className="min-h-9 max-w-full justify-center rounded-full border border-hairline px-3">
			<AppText variant="small" tone="muted">
				{label}
			</AppText>
		</View>
	);
}
