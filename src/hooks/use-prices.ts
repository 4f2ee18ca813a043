import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { ProductId } from '@/ports/billing';

import { useStores } from './use-stores';

/** The store's own price strings, asked for afresh by each sheet that sells something. */
export function usePrices(): ReadonlyMap<ProductId, string> {
	const { plus } = useStores();
	const products = useStore(plus, (state) => state.products);

	useEffect(() => {
		void plus.loadProducts();
	}, [plus]);

	return new Map(products.map(({ id, price }) => [id, price]));
}
