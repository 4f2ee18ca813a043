import { createStore } from 'zustand/vanilla';

import type {
	Billing,
	Entitlement,
	PlanId,
	Product,
	ProductId,
	Transaction,
} from '@/ports/billing';
import { failAs, Failure, leaveForNextTime } from '@/utils/failure';

import type { Readable } from './readable';
import type { SettingsStore } from './settings';

interface PlusState {
	/** `absent`: this build has no billing. */
	readonly shop: 'absent' | 'loading' | 'failed' | 'open';
	readonly products: readonly Product[];
}

/** The store's products, and the paid tier. */
export interface PlusStore extends Readable<PlusState> {
	loadProducts(): Promise<void>;
	checkEntitlement(): Promise<void>;
	/** Null while the purchase awaits approval. Rejects if it is cancelled or fails. */
	buy(id: ProductId): Promise<Transaction | null>;
	/** These two resolve to whether the tier is now active. */
	join(plan: PlanId): Promise<boolean>;
	restore(): Promise<boolean>;
}

export function createPlusStore(billing: Billing | undefined, settings: SettingsStore): PlusStore {
	const store = createStore<PlusState>(() => ({
		shop: billing ? 'loading' : 'absent',
		products: [],
	}));
	let [lastAsked, lastRecorded] = [0, 0];

	function requireBilling(): Billing {
		if (!billing) throw new Failure('store_unavailable');
		return billing;
	}

	async function record(answer: Entitlement | Promise<Entitlement>): Promise<void> {
		const turn = ++lastAsked;
		const { isActive, expiresAt } = await answer;
		// A slow answer from before a purchase must not take it away.
		if (turn < lastRecorded) return;
		lastRecorded = turn;
		const known = settings.getState();
		const theme = isActive ? known.theme : 'aurora';
		if (
			isActive === known.plusActive &&
			expiresAt === known.plusExpiresAt &&
			theme === known.theme
		)
			return;
		await settings.change({ plusActive: isActive, plusExpiresAt: expiresAt, theme });
	}

	function lastKnown(): Entitlement {
		const { plusActive, plusExpiresAt: expiresAt } = settings.getState();
		return {
			isActive: plusActive && (expiresAt === null || Date.parse(expiresAt) > Date.now()),
			expiresAt,
		};
	}

	async function checkEntitlement(): Promise<void> {
		await record(billing?.entitlement().catch(lastKnown) ?? lastKnown());
	}

	async function buy(id: ProductId): Promise<Transaction | null> {
		const outcome = await requireBilling().purchase(id).catch(failAs('purchase_failed'));
		if (outcome.status === 'bought') return outcome.transaction;
		if (outcome.status === 'pending') return null;
		throw new Failure(`purchase_${outcome.status}`);
	}

	return {
		...store,
		buy,
		checkEntitlement,
		async loadProducts() {
			if (!billing) return;
			if (store.getState().shop === 'failed') store.setState({ shop: 'loading' });
			const products = await billing.getProducts().catch(leaveForNextTime);
			store.setState(products ? { shop: 'open', products } : { shop: 'failed' });
		},
		async join(plan) {
			const transaction = await buy(plan);
			if (!transaction) return false;
			await checkEntitlement();
			await requireBilling().finish(transaction).catch(leaveForNextTime);
			return settings.getState().plusActive;
		},
		async restore() {
			// Its turn comes after the sign-in, during which a check still finds nothing.
			const restored = await requireBilling().restore().catch(failAs('store_unavailable'));
			await record(restored);
			return settings.getState().plusActive;
		},
	};
}
