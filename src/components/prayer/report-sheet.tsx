import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import type { IconName } from '@/components/ui/icons';
import { Sheet } from '@/components/ui/sheet';
import { SheetAction } from '@/components/ui/sheet-action';
import { REPORT_REASONS, type ReportReason } from '@common/contract';

const ICONS: Readonly<Record<ReportReason, IconName>> = {
	profanity: 'block',
	harmful: 'alert',
	spam: 'mail',
	other: 'report',
};

interface ReportSheetProps {
	readonly onReport: (reason: ReportReason) => void;
	/** Files no report: three worried readers would otherwise silence the author. */
	readonly onWorried: () => void;
	readonly onClosed: () => void;
}

export function ReportSheet({ onReport, onWorried, onClosed }: ReportSheetProps): ReactElement {
	const { t } = useTranslation();

	return (
		<Sheet title={t('report.title')} description={t('report.detail')} onClosed={onClosed}>
			<View>
				<SheetAction icon="worried" label={t('care.worried')} onPress={onWorried} />
				<Divider />
				{REPORT_REASONS.map((reason) => (
					<SheetAction
						key={reason}
						icon={ICONS[reason]}
						label={t(`report.${reason}`)}
						onPress={() => onReport(reason)}
					/>
				))}
			</View>
		</Sheet>
	);
}
