import type { IncomingMessage, Server, ServerResponse } from 'node:http';

import type { FastifyBaseLogger, FastifyInstance, FastifyTypeProvider } from 'fastify';
import type * as z from 'zod';

import { Refusal } from '../refusal';

interface ZodTypes extends FastifyTypeProvider {
	readonly validator: this['schema'] extends z.ZodType ? z.output<this['schema']> : unknown;
	/** A Buffer is JSON that is already serialized. */
	readonly serializer: this['schema'] extends z.ZodType
		? z.input<this['schema']> | Buffer
		: unknown;
}

export type Api = FastifyInstance<
	Server,
	IncomingMessage,
	ServerResponse,
	FastifyBaseLogger,
	ZodTypes
>;

function refuseInput({ issues }: z.ZodError, part: string | undefined): Refusal {
	const problems = issues.map(
		({ path, message }) => `${path.length > 0 ? path.join('.') : part}: ${message}`,
	);
	return new Refusal('invalid_request', { message: problems.join('; ') });
}

/** Checks requests and replies against the contract. A field that a reply's schema lacks is never sent. */
export function applyContract(app: FastifyInstance): Api {
	app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
		const result = schema.safeParse(input);
		return result.success
			? { value: result.data }
			: { error: refuseInput(result.error, httpPart) };
	});
	app.setSerializerCompiler<z.ZodType>(
		({ schema }) =>
			(reply) =>
				JSON.stringify(schema.parse(reply)),
	);
	return app.withTypeProvider<ZodTypes>();
}
