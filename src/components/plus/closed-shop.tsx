import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Loading } from '@/components/ui/loading';
import { Note } from '@/components/ui/note';
import { PillButton } from '@/components/ui/pill-button';
import { useStores } from '@/hooks/use-stores';

/** Says why a sheet has nothing to sell. */
export function ClosedShop(): ReactElement {
	const { t } = useTranslation();
	const { plus } = useStores();
	const shop = useStore(plus, (state) => state.shop);
	if (shop === 'loading') return <Loading />;

	const isAbsent = shop === 'absent';
	return (
		<Note
			icon="info"
			text={t(isAbsent ? 'plus.absent' : 'errors.store_unavailable')}
			isAlert
			className="rounded-2xl bg-inset p-4"
		>
			{!isAbsent && (
				<PillButton variant="glass" label={t('common.retry')} onPress={plus.loadProducts} />
			)}
		</Note>
	);
}
