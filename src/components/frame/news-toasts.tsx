import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useToaster } from '@/components/ui/toaster';
import { useStores } from '@/hooks/use-stores';
import { NOTICE_TEXT } from '@common/notice';

const WORDS = {
	postLanded: 'compose.posted',
	offeringDelivered: 'offering.delivered',
	offeringUnspent: 'offering.unspent',
} as const;

export function NewsToasts(): null {
	const { t } = useTranslation();
	const toast = useToaster();
	const { identity, news } = useStores();
	const items = useStore(news, (state) => state.items);

	useEffect(() => {
		const notice = NOTICE_TEXT[identity.getState().language];
		const lines = news
			.take()
			.map((item) => (item === 'prayedForYou' ? notice : t(WORDS[item])));
		if (lines.length > 0) toast({ message: lines.join('\n'), icon: 'pray' });
	}, [items, identity, news, t, toast]);

	return null;
}
