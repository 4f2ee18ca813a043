import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WorriedSheet } from '@/components/care/worried-sheet';
import { useAttempt } from '@/components/frame/use-task';
import { OfferingSheet } from '@/components/plus/offering-sheet';
import { DeletePrayerPrompt } from '@/components/prayer/delete-prayer-prompt';
import { PrayerSheet } from '@/components/prayer/prayer-sheet';
import { ReportSheet } from '@/components/prayer/report-sheet';
import { useUndo } from '@/components/prayer/use-undo';
import { Divider } from '@/components/ui/divider';
import { SheetAction } from '@/components/ui/sheet-action';
import { useToaster } from '@/components/ui/toaster';
import { usePrayState } from '@/hooks/use-pray-state';
import { useStores } from '@/hooks/use-stores';
import type { SafetyList } from '@/stores/safety';
import type { Prayer, ReportReason } from '@common/contract';

export interface OpenMenu {
	readonly prayer: Prayer;
	readonly step?: 'candle' | 'gift1' | 'report' | 'worried' | 'delete';
}

interface PrayerMenuProps extends OpenMenu {
	readonly onChange: (menu: OpenMenu | null) => void;
}

/** All that More leads to, wherever a prayer from the wall is shown. */
export function PrayerMenu({ prayer, step, onChange }: PrayerMenuProps): ReactElement {
	const { t } = useTranslation();
	const { journal, safety } = useStores();
	const [toast, attempt, undo] = [useToaster(), useAttempt(), useUndo()];
	const isOwn = usePrayState(prayer).status === 'own';
	const handleClosed = (): void => onChange(null);
	const goTo = (next: OpenMenu['step']) => (): void => onChange({ prayer, step: next });

	function offerUndo(list: SafetyList, id: string): void {
		toast({
			message: t(`${list}.done`),
			action: { label: t('common.undo'), onPress: () => undo(list, id) },
		});
	}

	const handleHide = (): Promise<void> =>
		attempt(() => safety.hide(prayer).then(() => offerUndo('hides', prayer.id)));
	const handleBlock = (): Promise<void> =>
		attempt(() => safety.block(prayer).then(() => offerUndo('blocks', prayer.authorKey)));
	const handleReport = (reason: ReportReason): Promise<void> =>
		attempt(
			() => safety.report(prayer, reason).then(() => offerUndo('reports', prayer.id)),
			t('reports.notSent'),
		);

	switch (step) {
		case 'candle':
		case 'gift1':
			return (
				<OfferingSheet prayerId={prayer.id} firstChoice={step} onClosed={handleClosed} />
			);
		case 'report':
			return (
				<ReportSheet
					onReport={handleReport}
					onWorried={goTo('worried')}
					onClosed={handleClosed}
				/>
			);
		case 'worried':
			return <WorriedSheet onClosed={handleClosed} />;
		case 'delete':
			return (
				<DeletePrayerPrompt
					isPublic
					onDelete={() => journal.eraseShared(prayer.id)}
					onClosed={handleClosed}
				/>
			);
	}

	return (
		<PrayerSheet text={prayer.text} onClosed={handleClosed}>
			{isOwn ? (
				<SheetAction
					icon="delete"
					tone="danger"
					label={t('common.delete')}
					onPress={goTo('delete')}
				/>
			) : (
				<>
					<SheetAction
						icon="candle"
						tone="candle"
						label={t('prayer.lightCandle')}
						onPress={goTo('candle')}
					/>
					<SheetAction icon="gift" label={t('prayer.gift')} onPress={goTo('gift1')} />
					<Divider />
					<SheetAction icon="hide" label={t('prayer.hide')} onPress={handleHide} />
					<SheetAction
						icon="report"
						label={t('prayer.report')}
						onPress={goTo('report')}
					/>
					<SheetAction
						icon="block"
						tone="danger"
						label={t('prayer.block')}
						onPress={handleBlock}
					/>
				</>
			)}
		</PrayerSheet>
	);
}
