import type { PurchaseVerifier } from '../../server/ports/purchase-verifier';

import { issueReceipt } from './receipt';

/** Accepts only what the stand-in store issued for this very transaction. */
export const receiptVerifier: PurchaseVerifier = {
	async verify(transactionId, proof) {
		const [productId = ''] = proof.split('.');
		return proof === issueReceipt(productId, transactionId) ? productId : null;
	},
};
