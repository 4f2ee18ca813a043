import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ERROR_STATUSES } from '@common/contract';

import { isDatabaseOutage } from '../db/connection';
import { Refusal } from '../refusal';

import { STANDARD_HEADERS } from './headers';

function toRefusal(error: FastifyError | Refusal): Refusal {
	if (error instanceof Refusal) return error;
	if (isDatabaseOutage(error)) return new Refusal('unavailable');
	const { statusCode = 500 } = error;
	if (statusCode === ERROR_STATUSES.too_large) return new Refusal('too_large');
	return new Refusal(statusCode < 500 ? 'invalid_request' : 'internal');
}

export function answerError(
	error: FastifyError | Refusal,
	request: FastifyRequest,
	reply: FastifyReply,
): void {
	const { code, message, retryAfterSeconds } = toRefusal(error);
	const status = ERROR_STATUSES[code];
	if (status >= 500) {
		const route = `${request.method} ${request.routeOptions.url}`;
		request.log[code === 'internal' ? 'error' : 'warn']({ err: error, route }, message);
	}
	if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
	const serverTime = code === 'clock_skew' ? Date.now() : undefined;
	reply.code(status).headers(STANDARD_HEADERS).send({ error: code, message, serverTime });
}
