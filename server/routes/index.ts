import type { FastifyInstance } from 'fastify';

import { Refusal } from '../refusal';
import type { ServiceContext } from '../services/context';
import { checkHealth } from '../services/health';

import { guardRoutes } from './admission';
import { applyContract } from './api';
import { answerError } from './errors';
import { STANDARD_HEADERS } from './headers';
import { addIdentityRoutes } from './identity';
import { addPrayerRoutes } from './prayers';

export function addRoutes(app: FastifyInstance, context: ServiceContext): void {
	app.setErrorHandler(answerError);
	app.setNotFoundHandler(() => {
		throw new Refusal('not_found', { message: 'There is no such call.' });
	});
	app.addHook('onRequest', (_request, reply, done) => {
		reply.headers(STANDARD_HEADERS);
		done();
	});
	guardRoutes(app, context);

	const api = applyContract(app);
	addIdentityRoutes(api, context);
	addPrayerRoutes(api, context);
	api.get('/health', { config: { isUnsigned: true } }, async () => {
		await checkHealth(context);
		return { status: 'ok' };
	});
}
