import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** The proof that the stand-in store issues and the stand-in verifier expects. */
export function issueReceipt(productId: string, transactionId: string): string {
	return `${productId}.${bytesToHex(sha256(utf8ToBytes(`dev-store:${productId}:${transactionId}`)))}`;
}
