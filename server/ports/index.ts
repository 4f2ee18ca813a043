import type { PurchaseVerifier } from './purchase-verifier';
import type { PushGateway } from './push-gateway';

export interface ServerPorts {
	/** Without one, authors learn of prayers when the app asks. */
	readonly pushGateway?: PushGateway;
	/** Without one, every purchase answers 503. */
	readonly purchaseVerifier?: PurchaseVerifier;
}
