import { type ReactElement, type ReactNode, useContext } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { AppText } from './app-text';
import { Divider } from './divider';
import { Icon } from './icon';
import type { IconName } from './icons';
import { IsGroupedContext } from './row-group';
import { iconToneBeside, type Tone } from './tone';

const LABEL_MIN_WIDTH = 96;

export interface RowWords {
	readonly icon?: IconName;
	readonly label: string;
	readonly detail?: string;
	readonly tone?: Tone;
}

interface RowLayoutProps extends RowWords {
	readonly iconTone?: Tone;
	/** Sits beside the label, or beneath it when large text leaves no room. */
	readonly children?: ReactNode;
	/** Stays at the end of the row. */
	readonly end?: ReactNode;
	readonly className?: string;
}

export function RowLayout({
	icon,
	label,
	detail,
	tone,
	iconTone = iconToneBeside(tone),
	children,
	end,
	className,
}: RowLayoutProps): ReactElement {
	const isGrouped = useContext(IsGroupedContext);
	const { fontScale } = useWindowDimensions();

	return (
		<>
			{isGrouped && <Divider className="mx-4 my-0" />}
			<View
				className={cn(
					'flex-row items-center gap-3',
					isGrouped ? 'min-h-13.5 px-4 py-1' : 'min-h-12 px-2',
					className,
				)}
			>
				{icon && <Icon name={icon} tone={iconTone} />}
				<View className="flex-1 flex-row flex-wrap items-center gap-x-3">
					<View
						className="shrink grow basis-[6rem] py-2"
						style={{ minWidth: LABEL_MIN_WIDTH * Math.min(fontScale, 1.75) }}
					>
						<AppText tone={tone}>{label}</AppText>
						{detail !== undefined && (
							<AppText variant="caption" tone="muted">
								{detail}
							</AppText>
						)}
					</View>
					{children}
				</View>
				{end}
			</View>
		</>
	);
}
