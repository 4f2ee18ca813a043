import * as z from 'zod';

import {
	countsSchema,
	idSchema,
	newPrayerSchema,
	prayerSchema,
	purchaseSchema,
	reportSchema,
	wallPageSchema,
} from '@common/contract';

import type { PrayerAction } from '../db/locks';
import type { ServiceContext } from '../services/context';
import { deletePrayer, postPrayer } from '../services/posting';
import { pray } from '../services/praying';
import { recordPurchase } from '../services/purchases';
import { readOlderPage } from '../services/reading';
import { reportPrayer, undoReport } from '../services/reporting';

import type { Api } from './api';

const params = z.object({ id: idSchema });
const pageQuery = z.object({ cursor: z.string().default('') });

function toAction(request: { anonId: string; params: { id: string } }): PrayerAction {
	return { anonId: request.anonId, prayerId: request.params.id };
}

export function addPrayerRoutes(api: Api, context: ServiceContext): void {
	api.get(
		'/prayers',
		{
			config: { isUnsigned: true },
			schema: { querystring: pageQuery, response: { 200: wallPageSchema } },
		},
		({ query: { cursor } }, reply) => {
			reply.type('application/json; charset=utf-8');
			return cursor === '' ? context.wall.readFirstPage() : readOlderPage(context, cursor);
		},
	);

	api.post(
		'/prayers',
		{
			config: { activity: 'post' },
			schema: { body: newPrayerSchema, response: { 200: prayerSchema, 201: prayerSchema } },
		},
		async (request, reply) => {
			const { prayer, isNew } = await postPrayer(context, request.anonId, request.body);
			return reply.code(isNew ? 201 : 200).send(prayer);
		},
	);

	api.delete('/prayers/:id', { schema: { params } }, async (request, reply) => {
		await deletePrayer(context, toAction(request));
		return reply.code(204).send();
	});

	api.post(
		'/prayers/:id/pray',
		{ schema: { params, response: { 200: countsSchema } } },
		(request) => pray(context, toAction(request)),
	);

	api.post(
		'/prayers/:id/report',
		{ config: { activity: 'report' }, schema: { params, body: reportSchema } },
		async (request, reply) => {
			await reportPrayer(context, toAction(request), request.body.reason);
			return reply.code(204).send();
		},
	);

	api.delete('/prayers/:id/report', { schema: { params } }, async (request, reply) => {
		await undoReport(context, toAction(request));
		return reply.code(204).send();
	});

	api.post(
		'/purchases',
		{ schema: { body: purchaseSchema, response: { 200: countsSchema } } },
		(request) => recordPurchase(context, request.anonId, request.body),
	);
}
