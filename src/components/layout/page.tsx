import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';

import { BlurHeader } from './blur-header';
import { Column } from './column';
import { watchTop } from './watch-top';

const USUAL_ROW_HEIGHT = 60;

interface PageProps {
	readonly title?: string;
	readonly onBack: () => void;
	readonly backIcon?: 'back' | 'close';
	readonly actions?: ReactNode;
	/** False for children that scroll themselves: they fill the rest of the page, with no gutter. */
	readonly isScrolling?: boolean;
	/** When it changes, the page goes back to its top. */
	readonly contentKey?: string;
	readonly children: ReactNode;
}

export function Page({
	title,
	onBack,
	backIcon = 'back',
	actions,
	isScrolling = true,
	contentKey,
	children,
}: PageProps): ReactElement {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const [rowHeight, setRowHeight] = useState(USUAL_ROW_HEIGHT);
	const [isRaised, setIsRaised] = useState(false);
	const scroller = useRef<ScrollView>(null);
	const paddingTop = insets.top + rowHeight;
	const heading = title !== undefined && (
		<AppText variant="page" className={isScrolling ? 'px-1 pb-1' : 'px-5 pb-4'}>
			{title}
		</AppText>
	);

	useEffect(() => {
		scroller.current?.scrollTo({ y: 0, animated: false });
	}, [contentKey]);

	return (
		// On iOS a scroll view makes its own room, and also brings the caret into sight.
		<KeyboardAvoidingView
			enabled={Platform.OS !== 'ios' || !isScrolling}
			behavior="padding"
			className="flex-1"
		>
			{/* The buttons come first in reading order; their blur must come after the content. */}
			<Column
				className="absolute z-20 flex-row items-center justify-between gap-2 py-2 pr-3 pl-2"
				style={{ top: insets.top }}
				onLayout={({ nativeEvent }) =>
					setRowHeight(Math.max(USUAL_ROW_HEIGHT, nativeEvent.layout.height))
				}
			>
				<IconButton icon={backIcon} label={t(`common.${backIcon}`)} onPress={onBack} />
				<View className="shrink flex-row items-center">{actions}</View>
			</Column>
			{isScrolling ? (
				<ScrollView
					// Lets a keyboard scroll a page that has no control in it.
					tabIndex={Platform.OS === 'web' ? 0 : undefined}
					automaticallyAdjustKeyboardInsets
					keyboardShouldPersistTaps="handled"
					{...watchTop((isAtTop) => setIsRaised(!isAtTop))}
					ref={scroller}
					className="focus-inside"
					contentContainerClassName="grow"
				>
					<Column
						className="grow gap-3 px-4"
						style={{ paddingTop, paddingBottom: insets.bottom + 24 }}
					>
						{heading}
						{children}
					</Column>
				</ScrollView>
			) : (
				<Column className="flex-1" style={{ paddingTop }}>
					{heading}
					<View className="flex-1">{children}</View>
				</Column>
			)}
			<BlurHeader isRaised={isScrolling && isRaised}>
				<View style={{ height: rowHeight }} />
			</BlurHeader>
		</KeyboardAvoidingView>
	);
}
