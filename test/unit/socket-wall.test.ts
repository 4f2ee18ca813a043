import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';

import { Server } from 'socket.io';

import { createSocketWall } from '@/services/socket-wall';

const EVENTS = ['connect', 'disconnect', 'prayer:new', 'prayer:count', 'prayer:removed'];
const COUNTS = { id: randomUUID(), prayCount: 1, candleCount: 0, giftCount: 0 };
const PRAYER = {
	...COUNTS,
	text: 'For my mother',
	lang: 'en',
	createdAt: '2027-01-07T08:00:00.000Z',
	authorKey: 'a'.repeat(32),
};

async function joinWall(t, { refusals = 0 } = {}) {
	const http = createServer().listen(0, '127.0.0.1');
	await once(http, 'listening');
	const io = new Server(http, { allowRequest: (_, answer) => answer(null, refusals-- <= 0) });

	const heard = [];
	const events = new EventEmitter();
	const hear = (name, ...payloads) => {
		heard.push([name, ...payloads]);
		events.emit(name);
	};
	const leave = createSocketWall(`http://127.0.0.1:${http.address().port}`).join(
		Object.fromEntries(EVENTS.map((name) => [name, hear.bind(null, name)])),
	);
	t.after(() => {
		leave();
		return io.close();
	});
	await once(events, 'connect');
	const [socket] = io.sockets.sockets.values();
	return { socket, heard, events, leave };
}

test('the wall is joined over WebSocket, with headers that say nothing of the phone', async (t) => {
	const { query, headers } = (await joinWall(t)).socket.handshake;
	assert.equal(query.transport, 'websocket');
	assert.deepEqual([headers['user-agent'], headers['accept-language']], ['Vela', '*']);
});

test('events within the contract are passed on, and others dropped', async (t) => {
	const { socket, heard, events } = await joinWall(t);
	const other = { ...COUNTS, id: randomUUID() };
	socket.emit('prayer:new', { ...PRAYER, text: null });
	socket.emit('prayer:count', { ...COUNTS, prayCount: -1 });
	socket.emit('prayer:removed');
	socket.emit('prayer:new', PRAYER);
	socket.emit('prayer:count', COUNTS, other);
	socket.emit('prayer:removed', { id: PRAYER.id });
	await once(events, 'prayer:removed');
	assert.deepEqual(heard, [
		['connect'],
		['prayer:new', PRAYER],
		['prayer:count', COUNTS, other],
		['prayer:removed', { id: PRAYER.id }],
	]);
});

test('failed attempts are told once, and a dropped link comes back by itself', async (t) => {
	const { socket, heard, events } = await joinWall(t, { refusals: 2 });
	socket.conn.close();
	await once(events, 'connect');
	assert.deepEqual(heard.flat(), ['disconnect', 'connect', 'disconnect', 'connect']);
});

test('leaving closes the link without a word to the listener', async (t) => {
	const { socket, heard, leave } = await joinWall(t);
	leave();
	await once(socket, 'disconnect');
	assert.deepEqual(heard.flat(), ['connect']);
});
