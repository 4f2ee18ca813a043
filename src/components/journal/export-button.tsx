import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useTask } from '@/components/frame/use-task';
import { PaywallSheet } from '@/components/plus/paywall-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { OptionList } from '@/components/ui/option-list';
import { PillButton } from '@/components/ui/pill-button';
import { Sheet } from '@/components/ui/sheet';
import { useCloseSheet } from '@/hooks/ui/use-close-sheet';
import { useExport } from '@/hooks/use-export';
import { useStores } from '@/hooks/use-stores';
import type { ExportFormat } from '@/services/journal-export';

const FORMATS: readonly ExportFormat[] = ['txt', 'csv'];

function ExportForm({ onShared }: { readonly onShared: () => void }): ReactElement {
	const { t } = useTranslation();
	const [close, share] = [useCloseSheet(), useExport()];
	const { run, isPending } = useTask();
	const [format, setFormat] = useState<ExportFormat>('txt');
	const options = FORMATS.map((value) => ({
		value,
		label: t(`export.${value}`),
		detail: t(`export.${value}Detail`),
	}));

	return (
		<>
			<OptionList
				label={t('export.format')}
				options={options}
				value={format}
				onChange={setFormat}
			/>
			{/* No word of success: the share sheet does not say whether the user cancelled. */}
			<PillButton
				size="large"
				icon="export"
				label={t('export.action')}
				isPending={isPending}
				onPress={() => run(() => share(format).then(() => close(onShared)))}
			/>
		</>
	);
}

export interface ExportButtonProps {
	readonly isExporting: boolean;
	readonly onExportingChange: (isExporting: boolean) => void;
}

export function ExportButton({ isExporting, onExportingChange }: ExportButtonProps): ReactElement {
	const { t } = useTranslation();
	const hasPlus = useStore(useStores().settings, (state) => state.plusActive);
	const handleOpen = (): void => onExportingChange(true);
	const handleClosed = (): void => onExportingChange(false);

	return (
		<>
			<IconButton icon="export" label={t('export.title')} onPress={handleOpen} />
			{isExporting && !hasPlus && (
				<PaywallSheet onJoined={handleOpen} onClosed={handleClosed} />
			)}
			{isExporting && hasPlus && (
				<Sheet
					title={t('export.title')}
					description={t('export.detail')}
					onClosed={handleClosed}
				>
					<ExportForm onShared={handleClosed} />
				</Sheet>
			)}
		</>
	);
}
