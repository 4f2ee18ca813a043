import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type IncomingMessage, request } from 'node:http';
import { type AddressInfo, connect, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';

interface Answer {
	readonly status: number;
	readonly body: string;
}

interface SentRequest {
	/** Such as `POST /prayers`. */
	readonly line: string;
	readonly headers: IncomingHttpHeaders;
	readonly body: string;
	/** Sends it to the server, as often as it is called. */
	forward(): Promise<Answer>;
}

/** Decides what the phone hears. Null ends the connection without an answer. */
export type Fault = (forward: () => Promise<Answer>) => Promise<Answer | null>;

export type Network = Awaited<ReturnType<typeof startNetwork>>;

export const pass: Fault = (forward) => forward();
export const loseRequest: Fault = async () => null;
export const loseAnswer: Fault = (forward) => forward().then(() => null);
export const repeat: Fault = (forward) => forward().then(forward);
export const signInPage: Fault = async () => ({
	status: 200,
	body: '<html>Sign in to Wi-Fi</html>',
});

export function refuse(status: number, error: string): Fault {
	return async () => ({ status, body: JSON.stringify({ error, message: error }) });
}

export function createGate(): { readonly opened: Promise<void>; readonly open: () => void } {
	let open = (): void => undefined;
	const opened = new Promise<void>((resolve) => (open = resolve));
	return { opened, open };
}

/** One phone's way to the server, for HTTP and the socket alike, which the test can spoil. */
export async function startNetwork(serverUrl: string) {
	const { hostname, port } = new URL(serverUrl);
	const requests: SentRequest[] = [];
	const sockets = new Set<Socket>();
	let plans: { readonly pattern: RegExp; readonly faults: Fault[] }[] = [];
	let isCut = false;

	function record({ method, url, headers }: IncomingMessage, body: string): SentRequest {
		async function forward(): Promise<Answer> {
			const outgoing = request(serverUrl + url, { method, headers, agent: false }).end(body);
			const [answer] = await once(outgoing, 'response');
			return { status: answer.statusCode, body: await text(answer) };
		}
		const sent = { line: `${method} ${url}`, headers, body, forward };
		requests.push(sent);
		return sent;
	}

	async function carry(incoming: IncomingMessage): Promise<Answer | null> {
		const { line, forward } = record(incoming, await text(incoming));
		const plan = plans.find(({ pattern, faults }) => faults.length > 0 && pattern.test(line));
		return (plan?.faults.shift() ?? pass)(forward);
	}

	const proxy = createServer(async (incoming, response) => {
		const answer = isCut ? null : await carry(incoming).catch(() => null);
		if (answer === null) return void response.destroy();
		// A kept connection that has since been cut would use up the phone's retry.
		response.writeHead(answer.status, { connection: 'close' }).end(answer.body);
	});
	proxy.on('connection', (socket) =>
		sockets.add(socket.on('close', () => sockets.delete(socket))),
	);
	proxy.on('upgrade', (incoming, near) => {
		if (isCut) return void near.destroy();
		const { line, headers } = record(incoming, '');
		const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
		const far = connect(Number(port), hostname);
		far.write(`${line} HTTP/1.1\r\n${head.join('')}\r\n`);
		pipeline(near, far, near, () => far.destroy());
	});
	await once(proxy.listen(0, '127.0.0.1'), 'listening');

	/** The next requests that match meet these faults, one each. */
	function spoil(pattern: RegExp, ...faults: Fault[]): void {
		plans.push({ pattern, faults });
	}

	function cut(): void {
		isCut = true;
		sockets.forEach((socket) => socket.destroy());
	}

	return {
		url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
		requests,
		spoil,
		cut,
		sent: (pattern: RegExp) => requests.filter(({ line }) => pattern.test(line)),
		/** Lets the server answer the next match, and keeps that answer until `release`. */
		delay(pattern: RegExp) {
			const [answered, released] = [createGate(), createGate()];
			spoil(pattern, async (forward) => {
				const answer = await forward();
				answered.open();
				await released.opened;
				return answer;
			});
			return { answered: answered.opened, release: released.open };
		},
		mend() {
			[isCut, plans] = [false, []];
		},
		stop() {
			cut();
			proxy.close();
		},
	};
}
