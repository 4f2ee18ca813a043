import ipaddr from 'ipaddr.js';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import { Refusal } from '../refusal';

/** Counts one use under a key, or refuses it. */
type Limit = (key: string) => Promise<unknown>;

export type Activity = 'register' | 'post' | 'report' | 'other';

export interface RateLimits {
	/** Every request from an address, signed or not. */
	readonly requests: Limit;
	readonly activities: Readonly<
		Record<Activity, { readonly identity?: Limit; readonly address?: Limit }>
	>;
}

const MINUTE = 60;
const HOUR = 3600;

/** One IPv6 subscriber holds a whole /64, so that counts as one address. */
function toNetwork(address: string): string {
	// Some proxies append the client's port.
	const host = address.replace(/^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/, '$1$2');
	if (!ipaddr.IPv6.isValid(host)) return host;
	return ipaddr.process(host).toByteArray().slice(0, 8).join('.');
}

function refuse({ msBeforeNext }: RateLimiterRes): never {
	throw new Refusal('rate_limited', { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
}

export function createRateLimits(scale: number): RateLimits {
	function allow(uses: number, duration: number): Limit {
		const limiter = new RateLimiterMemory({
			points: Math.max(1, Math.round(uses * scale)),
			duration,
			keyPrefix: '',
		});
		return (key) => limiter.consume(key).catch(refuse);
	}

	function byNetwork(limit: Limit): Limit {
		return (address) => limit(address.includes(':') ? toNetwork(address) : address);
	}

	// Addresses get room: a congregation shares one Wi-Fi, and a carrier one address.
	return {
		requests: byNetwork(allow(6000, MINUTE)),
		activities: {
			register: { address: byNetwork(allow(600, HOUR)) },
			post: { identity: allow(40, HOUR), address: byNetwork(allow(600, HOUR)) },
			report: { identity: allow(30, HOUR), address: byNetwork(allow(120, HOUR)) },
			other: { identity: allow(240, MINUTE) },
		},
	};
}
