import { fastifyCors } from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { type AppOptions, buildApp } from '../server/app';

import { receiptVerifier } from './stand-ins/purchase-verifier';
import { createRelayGateway } from './stand-ins/push-gateway';

/** The server with its stand-ins, open to the browser preview on another origin. */
export async function buildDevApp(options: AppOptions): Promise<FastifyInstance> {
	const app = await buildApp({
		...options,
		createPorts: (host) => ({
			purchaseVerifier: receiptVerifier,
			pushGateway: createRelayGateway(host.io, host.log),
			...options.createPorts?.(host),
		}),
	});
	// With no `allowedHeaders`, whichever headers the browser asks for are allowed.
	await app.register(fastifyCors, {
		methods: ['GET', 'POST', 'PUT', 'DELETE'],
		exposedHeaders: ['retry-after'],
		maxAge: 7200,
	});
	return app;
}
