import { IncomingMessage, type OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { Socket } from 'node:net';

import helmet from 'helmet';

function collectHeaders(): OutgoingHttpHeaders {
	const request = new IncomingMessage(new Socket());
	const response = new ServerResponse(request);
	const directives = { defaultSrc: ["'none'"], frameAncestors: ["'none'"] };
	helmet({ contentSecurityPolicy: { useDefaults: false, directives } })(
		request,
		response,
		() => undefined,
	);
	// Android would otherwise keep answers, prayers among them, in its disk cache.
	return { ...response.getHeaders(), 'cache-control': 'no-store' };
}

/** The same for every answer, so helmet runs once rather than for each request. */
export const STANDARD_HEADERS = collectHeaders();
