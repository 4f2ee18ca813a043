import { Dialog } from 'heroui-native/dialog';
import { type ReactElement, type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { DialogFrame } from './dialog-frame';
import { DialogHeading } from './dialog-heading';
import { FadeIn } from './fade-in';
import { Frost } from './frost';
import { ModalLayer } from './modal-layer';
import { PillButton } from './pill-button';

interface PromptProps {
	readonly title: string;
	readonly description: string;
	readonly confirmLabel: string;
	readonly isDanger?: boolean;
	readonly isConfirmDisabled?: boolean;
	/** The confirmed work is under way, and can no longer be cancelled. */
	readonly isPending?: boolean;
	readonly onConfirm: () => void;
	readonly onCancel: () => void;
	readonly children?: ReactNode;
}

/** Open for as long as it is mounted. */
export function Prompt({
	title,
	description,
	confirmLabel,
	isDanger,
	isConfirmDisabled,
	isPending,
	onConfirm,
	onCancel,
	children,
}: PromptProps): ReactElement {
	const { t } = useTranslation();
	const descriptionId = useId();

	function handleDismiss(): void {
		if (!isPending) onCancel();
	}

	return (
		<ModalLayer onDismiss={handleDismiss}>
			<Dialog isOpen onOpenChange={handleDismiss} className="flex-1">
				<Dialog.Overlay
					aria-hidden
					tabIndex={-1}
					animation={false}
					isAnimatedStyleActive={false}
				/>
				<KeyboardAvoidingView behavior="padding" className="pointer-events-box-none flex-1">
					<FadeIn
						isAnimated
						className="pointer-events-box-none flex-1 items-center justify-center px-4 pt-safe-offset-4 pb-safe-offset-4"
					>
						{/* In place of Dialog.Content, which takes no focus and logs an error in a browser. */}
						<DialogFrame
							role="alertdialog"
							label={title}
							aria-describedby={descriptionId}
							onAccessibilityEscape={handleDismiss}
							className="pointer-events-auto w-full max-w-100 shrink"
						>
							<Frost className="rounded-4xl border" />
							<ScrollView
								keyboardShouldPersistTaps="handled"
								alwaysBounceVertical={false}
								className="my-2 grow-0"
								contentContainerClassName="gap-3 px-4 pt-4 pb-2"
							>
								<DialogHeading
									title={title}
									description={description}
									descriptionId={descriptionId}
								/>
								{children}
								<View className="gap-2 pt-1">
									<PillButton
										label={confirmLabel}
										size="large"
										variant={isDanger ? 'danger' : 'primary'}
										isDisabled={isConfirmDisabled}
										isPending={isPending}
										onPress={onConfirm}
									/>
									<PillButton
										label={t('common.cancel')}
										variant="ghost"
										isDisabled={isPending}
										onPress={onCancel}
									/>
								</View>
							</ScrollView>
						</DialogFrame>
					</FadeIn>
				</KeyboardAvoidingView>
			</Dialog>
		</ModalLayer>
	);
}
