import { isUtf8 } from 'node:buffer';

import type { FastifyInstance } from 'fastify';

import { Refusal } from '../refusal';
import { authenticate } from '../services/authenticate';
import type { ServiceContext } from '../services/context';
import type { Activity } from '../services/rate-limits';

declare module 'fastify' {
	interface FastifyContextConfig {
		/** A route needs a signature unless it says otherwise. */
		readonly isUnsigned?: boolean;
		readonly activity?: Activity;
	}

	interface FastifyRequest {
		/** Who signed the request; empty on an unsigned route. */
		anonId: string;
	}
}

function decodeBody(bytes: unknown): string {
	if (!Buffer.isBuffer(bytes)) return '';
	if (isUtf8(bytes)) return bytes.toString();
	throw new Refusal('invalid_request', { message: 'body: Expected UTF-8' });
}

function parseBody(body: string): unknown {
	try {
		return body === '' ? undefined : JSON.parse(body);
	} catch (cause) {
		throw new Refusal('invalid_request', { message: 'body: Expected JSON', cause });
	}
}

/** What every request passes before its route: rate limits, the signature, and then JSON. */
export function guardRoutes(app: FastifyInstance, { keyring, limits }: ServiceContext): void {
	// The signature covers the body as it was sent, so parsing waits until that is checked.
	app.removeAllContentTypeParsers();
	app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
		done(null, bytes),
	);
	app.decorateRequest('anonId', '');

	app.addHook('preValidation', async (request) => {
		// A socket that has closed no longer has an address.
		const { method, url: path, headers, ip = '' } = request;
		await limits.requests(ip);
		if (request.is404) return;
		const { isUnsigned = false, activity = 'other' } = request.routeOptions.config;
		const body = decodeBody(request.body);
		if (!isUnsigned) {
			request.anonId = await authenticate(keyring, { method, path, headers, body });
			await limits.activities[activity].identity?.(request.anonId);
		}
		// Last, so that one person's refused requests do not use up what their neighbours share.
		await limits.activities[activity].address?.(ip);
		request.body = parseBody(body);
	});
}
