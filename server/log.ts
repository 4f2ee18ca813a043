import type { FastifyBaseLogger, FastifyLoggerOptions } from 'fastify';

import { readErrorCode } from './startup-failure';

export type Log = Pick<FastifyBaseLogger, 'info' | 'warn' | 'error'>;

export interface LogStream {
	readonly write: (line: string) => void;
}

type ErrorOutline = { type: string; message: string; stack: string; cause?: ErrorOutline };

/** An error's message can quote a prayer, an anonId or an address, so its code stands in for it. */
function outlineError(error: unknown, depth: number = 0): ErrorOutline {
	if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
	const frames = (error.stack ?? '').split('\n').slice(error.message.split('\n').length);
	return {
		type: error.constructor.name,
		message: readErrorCode(error) ?? '',
		stack: frames.filter((line) => line.startsWith('    at ')).join('\n'),
		cause:
			error.cause !== undefined && depth < 3
				? outlineError(error.cause, depth + 1)
				: undefined,
	};
}

export function buildLogOptions(stream: LogStream | undefined): FastifyLoggerOptions {
	return {
		stream,
		serializers: {
			err: (error) => outlineError(error),
			req: (request) => ({ method: request.method }),
		},
	};
}
