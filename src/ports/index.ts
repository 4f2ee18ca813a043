import type { Billing } from './billing';
import type { Cryptography } from './cryptography';
import type { Device } from './device';
import type { Files } from './files';
import type { LiveWall } from './live-wall';
import type { Lock } from './lock';
import type { Notifications } from './notifications';
import type { Push } from './push';
import type { Secrets } from './secrets';
import type { KeyValueStorage } from './storage';

/** All that the app needs from outside itself. An entry point hands it in. */
export interface Ports {
	/** The server's address, with no slash at the end. */
	readonly apiUrl: string;
	/** The operator's address. */
	readonly contactEmail?: string;
	readonly storage: KeyValueStorage;
	readonly secrets: Secrets;
	readonly cryptography: Cryptography;
	readonly liveWall: LiveWall;
	readonly device: Device;
	readonly notifications: Notifications;
	readonly files: Files;
	readonly lock: Lock;
	readonly billing?: Billing;
	readonly push?: Push;
}
