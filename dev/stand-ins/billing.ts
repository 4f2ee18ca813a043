import { addMonths } from 'date-fns/addMonths';

import type { Billing, Entitlement, Product, ProductId, Transaction } from '@/ports/billing';
import type { KeyValueStorage } from '@/ports/storage';
import { createLine } from '@/utils/in-turn';

import { issueReceipt } from './receipt';

/** How purchases end: `bought` (also when unset), `pending`, `cancelled` or `failed`. */
const OUTCOME = 'dev.billing.outcome';
/** An `Entitlement`. Without `isActive`, it is active until `expiresAt`. */
const ENTITLEMENT = 'dev.billing.entitlement';
const UNFINISHED = 'dev.billing.unfinished';
const PENDING = 'dev.billing.pending';

const REFUSALS = ['pending', 'cancelled', 'failed'] as const;
const PLAN_MONTHS: Partial<Record<ProductId, number>> = { plus_monthly: 1, plus_yearly: 12 };
const PRODUCTS: readonly Product[] = [
	{ id: 'plus_yearly', price: '$19.99' },
	{ id: 'plus_monthly', price: '$2.99' },
	{ id: 'candle', price: '$0.99' },
	{ id: 'gift1', price: '$1.99' },
	{ id: 'gift2', price: '$4.99' },
	{ id: 'gift3', price: '$9.99' },
];

/** A store that approves every purchase, unless `dev.billing.outcome` says otherwise. */
export function createApprovingBilling(
	storage: KeyValueStorage,
	randomUuid: () => string,
): Billing {
	const listeners = new Set<(transaction: Transaction) => void>();
	const inLine = createLine();

	async function readOutcome(): Promise<(typeof REFUSALS)[number] | 'bought'> {
		const stored = await storage.getItem(OUTCOME);
		return REFUSALS.find((refusal) => refusal === stored) ?? 'bought';
	}

	async function readEntitlement(): Promise<Entitlement> {
		const stored: Partial<Entitlement> = JSON.parse(
			(await storage.getItem(ENTITLEMENT)) ?? '{}',
		);
		const expiresAt = stored.expiresAt ?? null;
		const isRunning = expiresAt !== null && Date.parse(expiresAt) > Date.now();
		return { isActive: stored.isActive ?? isRunning, expiresAt };
	}

	async function readList(key: string): Promise<Transaction[]> {
		return JSON.parse((await storage.getItem(key)) ?? '[]');
	}

	async function add(key: string, transaction: Transaction): Promise<void> {
		await storage.setItem(key, JSON.stringify([...(await readList(key)), transaction]));
	}

	async function remove(key: string, { transactionId }: Transaction): Promise<void> {
		const rest = (await readList(key)).filter((other) => other.transactionId !== transactionId);
		await storage.setItem(key, JSON.stringify(rest));
	}

	async function approve(transaction: Transaction): Promise<void> {
		await add(UNFINISHED, transaction);
		const months = PLAN_MONTHS[transaction.productId];
		if (months === undefined) return;
		await storage.setItem(
			ENTITLEMENT,
			JSON.stringify({ expiresAt: addMonths(Date.now(), months) }),
		);
	}

	async function settlePending(): Promise<void> {
		if ((await readOutcome()) !== 'bought') return;
		for (const transaction of await readList(PENDING)) {
			await approve(transaction);
			await remove(PENDING, transaction);
			for (const listener of listeners) listener(transaction);
		}
	}

	/** Calls run one at a time, since each reads a list and writes it back. */
	function inTurn<T>(call: () => Promise<T>): Promise<T> {
		return inLine(() => settlePending().then(call));
	}

	return {
		getProducts: async () => PRODUCTS,

		purchase: (productId) =>
			inTurn(async () => {
				const status = await readOutcome();
				const transactionId = randomUuid();
				const proof = issueReceipt(productId, transactionId);
				const transaction = { productId, transactionId, proof };
				if (status === 'pending') await add(PENDING, transaction);
				if (status !== 'bought') return { status };
				await approve(transaction);
				return { status, transaction };
			}),

		restore: () =>
			inTurn(async () => {
				if ((await readOutcome()) === 'failed') throw new Error(`${OUTCOME} is "failed".`);
				return readEntitlement();
			}),

		entitlement: () => inTurn(readEntitlement),
		unfinished: () => inTurn(() => readList(UNFINISHED)),
		finish: (transaction) => inTurn(() => remove(UNFINISHED, transaction)),

		onTransaction(listener) {
			listeners.add(listener);
			return () => {
				listeners.delete(listener);
			};
		},
	};
}
