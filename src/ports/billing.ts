import type { OfferingKind } from '@common/contract';

export type PlanId = 'plus_monthly' | 'plus_yearly';
export type ProductId = PlanId | OfferingKind;

export interface Product {
	readonly id: ProductId;
	/** The store's own localised string. */
	readonly price: string;
}

export interface Transaction {
	readonly productId: ProductId;
	/** Unique for ever: Apple's transaction id, or Google's purchase token. */
	readonly transactionId: string;
	/** Opaque; the server's verifier checks it with the store. */
	readonly proof: string;
}

export type PurchaseOutcome =
	| { readonly status: 'bought'; readonly transaction: Transaction }
	| { readonly status: 'pending' | 'cancelled' | 'failed' };

export interface Entitlement {
	/** Apart from the date: a grace period keeps access past it, and a pause ends it early. */
	readonly isActive: boolean;
	/** ISO 8601. */
	readonly expiresAt: string | null;
}

/** The app store's own billing. Without this port the app says that purchases are unavailable. */
export interface Billing {
	/** The store may leave some out. */
	getProducts(): Promise<readonly Product[]>;
	purchase(id: ProductId): Promise<PurchaseOutcome>;
	/** May prompt for a sign-in, so it runs only on a tap. */
	restore(): Promise<Entitlement>;
	entitlement(): Promise<Entitlement>;
	/** Everything paid for and not yet finished, across restarts. */
	unfinished(): Promise<readonly Transaction[]>;
	/** Acknowledges a subscription, or consumes a candle or gift. */
	finish(transaction: Transaction): Promise<void>;
	/** Tells of a pending purchase that has gone through. Returns the function that stops it. */
	onTransaction(listener: (transaction: Transaction) => void): () => void;
}
