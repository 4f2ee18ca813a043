import * as z from 'zod';

import {
	credentialsSchema,
	languageSchema,
	ownPrayerListSchema,
	prayerListSchema,
	pushTokenSchema,
} from '@common/contract';

import type { ServiceContext } from '../services/context';
import { savePushToken } from '../services/notices';
import { deleteEverything, listOwnPrayers } from '../services/own-data';
import { readQuietTime } from '../services/reading';

import type { Api } from './api';

const quietTimeQuery = z.object({ lang: languageSchema });

export function addIdentityRoutes(api: Api, context: ServiceContext): void {
	api.post(
		'/identity',
		{ config: { isUnsigned: true, activity: 'register' }, schema: { body: credentialsSchema } },
		async (request, reply) => {
			const { isNew } = await context.keyring.register(request.body);
			return reply.code(isNew ? 201 : 200).send({});
		},
	);

	api.put('/push-token', { schema: { body: pushTokenSchema } }, async (request, reply) => {
		await savePushToken(context, request.anonId, request.body);
		return reply.code(204).send();
	});

	api.get(
		'/me/prayers',
		{ schema: { response: { 200: ownPrayerListSchema } } },
		async (request) => ({
			prayers: await listOwnPrayers(context, request.anonId),
		}),
	);

	api.get(
		'/me/quiet-time',
		{ schema: { querystring: quietTimeQuery, response: { 200: prayerListSchema } } },
		async (request) => ({
			prayers: await readQuietTime(context, request.anonId, request.query.lang),
		}),
	);

	api.delete('/me', async (request, reply) => {
		await deleteEverything(context, request.anonId);
		return reply.code(204).send();
	});
}
