import type { ReactElement, ReactNode } from 'react';

import { AppText } from './app-text';
import { Icon } from './icon';
import { RowLayout, type RowWords } from './row-layout';
import { Touchable } from './touchable';

interface RowProps extends RowWords {
	readonly value?: string;
	readonly onPress?: () => void;
	readonly trailing?: ReactNode;
}

export function Row({ value, onPress, trailing, ...words }: RowProps): ReactElement {
	const content = (
		<RowLayout {...words} end={onPress && <Icon name="next" size="inline" tone="muted" />}>
			{value !== undefined && (
				<AppText variant="small" tone="muted" className="shrink">
					{value}
				</AppText>
			)}
			{trailing}
		</RowLayout>
	);
	if (!onPress) return content;

	return (
		<Touchable role="button" onPress={onPress} className="focus-inside rounded-3xl">
			{content}
		</Touchable>
	);
}
