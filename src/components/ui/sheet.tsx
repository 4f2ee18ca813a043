import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';
import { Easing, ReduceMotion, useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CloseSheetContext } from '@/hooks/ui/use-close-sheet';
import { useSheetExit } from '@/hooks/ui/use-sheet-exit';

import { DialogFrame } from './dialog-frame';
import { DialogHeading } from './dialog-heading';
import { Frost } from './frost';
import { ModalLayer } from './modal-layer';
import { SheetHandle } from './sheet-handle';
import { SheetScrim } from './sheet-scrim';

const SLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };
// The library's own reduced motion can leave a sheet shut, so the slide is cut short instead.
const JUMP = { duration: 1 };
const TOP_GAP = 24;

interface SheetProps {
	readonly title: string;
	/** The title then only names the sheet to a screen reader. */
	readonly isTitleHidden?: boolean;
	readonly description?: string;
	readonly onClosed: () => void;
	readonly children: ReactNode;
}

function SheetSurface(): ReactElement {
	return <Frost className="rounded-t-4xl border border-b-0" />;
}

function OpenSheet({
	title,
	isTitleHidden,
	description,
	onClosed,
	children,
}: SheetProps): ReactElement {
	const insets = useSafeAreaInsets();
	const motion = useReducedMotion() ? JUMP : SLIDE;
	const position = useSharedValue(-1);
	const { sheet, close, finish } = useSheetExit(onClosed, motion.duration);
	const handleDismiss = (): void => close();

	return (
		<ModalLayer onDismiss={handleDismiss}>
			<SheetScrim position={position} onPress={handleDismiss} />
			<CloseSheetContext value={close}>
				<DialogFrame
					role="dialog"
					label={title}
					onAccessibilityEscape={handleDismiss}
					className="sheet-frame pointer-events-box-none w-full max-w-140 flex-1 self-center"
				>
					<BottomSheet
						ref={sheet}
						accessible={false}
						accessibilityRole={null}
						accessibilityLabel={null}
						animatedIndex={position}
						animationConfigs={motion}
						overrideReduceMotion={ReduceMotion.Never}
						enablePanDownToClose
						// In a browser, a drag that starts on a button ends by pressing it.
						enableContentPanningGesture={Platform.OS !== 'web'}
						enableOverDrag={false}
						enableBlurKeyboardOnGesture
						keyboardBlurBehavior="restore"
						topInset={insets.top + TOP_GAP}
						backgroundComponent={SheetSurface}
						handleComponent={SheetHandle}
						onClose={finish}
					>
						<BottomSheetScrollView keyboardShouldPersistTaps="handled">
							<View
								className="gap-2 px-4"
								style={{ paddingBottom: insets.bottom + 20 }}
							>
								{!isTitleHidden && (
									<DialogHeading title={title} description={description} />
								)}
								{children}
							</View>
						</BottomSheetScrollView>
					</BottomSheet>
				</DialogFrame>
			</CloseSheetContext>
		</ModalLayer>
	);
}

/** Open for as long as it is mounted: unmount it in `onClosed`. */
export function Sheet({ onClosed, ...props }: SheetProps): ReactElement {
	// React reuses this component when one sheet follows another in the same place.
	const [opening, setOpening] = useState(0);

	function handleClosed(): void {
		onClosed();
		setOpening(opening + 1);
	}

	return <OpenSheet key={opening} {...props} onClosed={handleClosed} />;
}
