export interface PurchaseVerifier {
	/**
	 * The id of the product that the store sold in exactly this transaction, or null if the proof
	 * shows no such sale. Rejects when the store cannot be asked, so that the phone tries again.
	 */
	readonly verify: (transactionId: string, proof: string) => Promise<string | null>;
}
