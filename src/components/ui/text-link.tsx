import type { ReactElement } from 'react';
import { cn } from 'tailwind-variants';

import { AppText } from './app-text';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Touchable } from './touchable';

interface TextLinkProps {
	readonly label: string;
	readonly onPress: () => void;
	readonly icon?: IconName;
	readonly isUnderlined?: boolean;
}

export function TextLink({ label, onPress, icon, isUnderlined }: TextLinkProps): ReactElement {
	return (
		<Touchable
			role="button"
			onPress={onPress}
			className="max-w-full flex-row items-center gap-1.5 rounded-xl"
		>
			{icon && <Icon name={icon} size="inline" />}
			<AppText variant="small" className={cn('shrink', isUnderlined && 'underline')}>
				{label}
			</AppText>
		</Touchable>
	);
}
