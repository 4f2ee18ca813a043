import type { Database } from '../db/connection';
import type { Log } from '../log';
import type { ServerPorts } from '../ports';
import type { LiveWall } from '../realtime/live-wall';

import type { Keyring } from './keyring';
import type { OfferRanker } from './offer-ranker';
import type { RateLimits } from './rate-limits';

/** What one server process holds. Services take it first. */
export interface ServiceContext {
	readonly database: Database;
	readonly wall: LiveWall;
	readonly keyring: Keyring;
	readonly limits: RateLimits;
	readonly rankOffers: OfferRanker;
	readonly ports: ServerPorts;
	readonly log: Log;
}
