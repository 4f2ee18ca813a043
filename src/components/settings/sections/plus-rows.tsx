import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PaywallSheet } from '@/components/plus/paywall-sheet';
import { useRestore } from '@/components/plus/use-restore';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useDates } from '@/hooks/use-dates';
import { useStores } from '@/hooks/use-stores';

export function PlusRows(): ReactElement {
	const { t } = useTranslation();
	const { format } = useDates();
	const { plusActive, plusExpiresAt } = useStore(useStores().settings);
	const handleRestore = useRestore();
	const [isAsking, setIsAsking] = useState(false);
	const until =
		plusExpiresAt === null
			? undefined
			: t('plus.until', { date: format(plusExpiresAt, 'full') });

	return (
		<RowGroup label={t('plus.title')}>
			{plusActive ? (
				<Row icon="star" tone="candle" label={t('plus.active')} detail={until} />
			) : (
				<Row
					icon="star"
					label={t('plus.subscribe')}
					detail={t('plus.free')}
					onPress={() => setIsAsking(true)}
				/>
			)}
			<Row icon="restore" label={t('plus.restorePurchases')} onPress={handleRestore} />
			{isAsking && <PaywallSheet onClosed={() => setIsAsking(false)} />}
		</RowGroup>
	);
}
