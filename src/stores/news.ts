import { createStore } from 'zustand/vanilla';

import type { Readable } from './readable';

export type NewsItem = 'prayedForYou' | 'postLanded' | 'offeringDelivered' | 'offeringUnspent';

/** What happened in the background and should be told to the user. */
export interface NewsStore extends Readable<{ readonly items: readonly NewsItem[] }> {
	tell(item: NewsItem): void;
	take(): readonly NewsItem[];
}

export function createNewsStore(): NewsStore {
	const store = createStore<{ readonly items: readonly NewsItem[] }>(() => ({ items: [] }));
	return {
		...store,
		tell: (item) => store.setState(({ items }) => ({ items: [...new Set([...items, item])] })),
		take() {
			const { items } = store.getState();
			if (items.length > 0) store.setState({ items: [] });
			return items;
		},
	};
}
