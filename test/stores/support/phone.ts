import assert from 'node:assert/strict';
import { after, before, beforeEach, type TestContext } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import type { Ports } from '@/ports';
import { createSocketWall } from '@/services/socket-wall';
import { createAppStore } from '@/stores/app';
import type { Stores } from '@/stores/stores';
import type { JournalEntry } from '@/types/records';
import type { Credentials, Prayer } from '@common/contract';

import { createUser, readWall } from '../../support/client';
import { eventually } from '../../support/client-events';
import { type ServerOptions, startServer, type TestServer } from '../../support/server';

import { createMemoryPorts } from './memory-ports';
import { createGate, startNetwork } from './network';

export interface PhoneOptions extends Pick<Ports, 'billing' | 'push'> {
	/** The real socket, in place of the memory wall. */
	readonly isLive?: boolean;
}

export type Phone = Awaited<ReturnType<typeof makePhone>>;

/** The memory ports never wait, so one turn of the event loop ends all that needs no network. */
export const settle = (): Promise<void> => setImmediate();

/** A phone on which the app is installed and not yet opened. */
export async function makePhone(
	t: TestContext,
	serverUrl: string,
	{ isLive, ...extras }: PhoneOptions = {},
) {
	const network = await startNetwork(serverUrl);
	const memory = createMemoryPorts(network.url);
	const ports = {
		...memory,
		...extras,
		liveWall: isLive ? createSocketWall(network.url) : memory.liveWall,
	};

	const phone = {
		...memory,
		network,
		app: createAppStore(ports),
		get stores(): Stores {
			const { stores } = phone.app.getState();
			assert.ok(stores, 'The app has not started');
			return stores;
		},
		/** Ends the app, if it is running, and starts it on what the phone has kept. */
		async launch(): Promise<void> {
			phone.app.stop();
			phone.app = createAppStore(ports);
			await phone.app.start();
			await settle();
		},
		online: (): Promise<void> =>
			eventually(() => {
				const { isFresh, isOffline } = phone.stores.wall.getState();
				assert.ok(isFresh && !isOffline, 'The wall has not caught up');
			}),
		async reconnect(): Promise<void> {
			network.mend();
			memory.device.setConnected(true);
			await phone.online();
		},
		async leaveAndReturn(): Promise<void> {
			memory.device.setPresence('background');
			memory.device.setPresence('active');
			await settle();
		},
		async type(text: string, isPublic: boolean): Promise<void> {
			phone.stores.composer.open();
			phone.stores.composer.change({ text, isPublic });
			await settle();
		},
		async write(text: string, isPublic: boolean): Promise<'wall' | 'journal' | null> {
			await phone.type(text, isPublic);
			const destination = await phone.stores.composer.submit();
			if (destination) phone.stores.composer.close();
			return destination;
		},
		wall: (): readonly Prayer[] =>
			phone.stores.wall.getState().list.prayers.filter(phone.stores.safety.allows),
		wallTexts: (): string[] => phone.wall().map(({ text }) => text),
		journalTexts: (): string[] =>
			phone.stores.journal.entries
				.all()
				.map(({ text }) => text)
				.sort(),
		draftTexts: (): string[] => phone.stores.posting.drafts.all().map(({ text }) => text),
		entry(text: string): JournalEntry {
			const entry = phone.stores.journal.entries.all().find((other) => other.text === text);
			assert.ok(entry, `The journal does not hold "${text}"`);
			return entry;
		},
		/** Resolves to whether the app was killed before the work ended. */
		async killAfter(changes: number, work: () => Promise<unknown>): Promise<boolean> {
			const killed = createGate();
			memory.disk.killAfter(changes, () => {
				phone.app.stop();
				killed.open();
			});
			const wasKilled = await Promise.race([
				killed.opened.then(() => true),
				work().then(() => false),
			]);
			phone.app.stop();
			await settle();
			memory.disk.revive();
			return wasKilled;
		},
	};
	t.after(() => {
		phone.app.stop();
		network.stop();
	});
	return phone;
}

/** A phone that has chosen English and shows the wall. */
export async function openPhone(
	t: TestContext,
	serverUrl: string,
	options?: PhoneOptions,
): Promise<Phone> {
	const phone = await makePhone(t, serverUrl, options);
	await phone.launch();
	await phone.online();
	await phone.stores.identity.chooseLanguage('en');
	await eventually(() => {
		assert.match(phone.disk.items.get('vela.1.identity') ?? '', /"isRegistered":true/);
		// The second fetch shows that the socket has joined.
		if (options?.isLive)
			assert.ok(phone.network.sent(/^GET \/prayers$/).length > 1, 'Not live');
	});
	return phone;
}

/** Runs the trial with a kill after 0, 1, 2… changes, until one ends without being killed. */
export async function atEveryWrite(trial: (changes: number) => Promise<boolean>): Promise<void> {
	let changes = 0;
	while (await trial(changes)) changes++;
	assert.ok(changes > 0, 'The work wrote nothing');
}

/** One server for the file's tests, each of which starts with an empty wall. */
export function shareServer(options?: ServerOptions) {
	let server: TestServer;
	let starting: Promise<TestServer> | undefined;
	const start = async (): Promise<void> =>
		void (server = await (starting ??= startServer(options)));
	before(start);
	after(() => server.stop());
	beforeEach(async () => {
		await start();
		await server.query('delete from prayers');
		await eventually(async () => assert.deepEqual(await world.wallTexts(), []));
	});

	const world = {
		query: (sql: string, params?: unknown[]) => server.query(sql, params),
		makePhone: (t: TestContext, phone?: PhoneOptions) => makePhone(t, server.url, phone),
		openPhone: (t: TestContext, phone?: PhoneOptions) => openPhone(t, server.url, phone),
		stranger: (credentials?: Credentials) => createUser(server.url, credentials),
		wall: async () => (await readWall(server.url)).prayers,
		wallTexts: async (): Promise<string[]> => (await world.wall()).map(({ text }) => text),
		post: async (text = 'For a friend'): Promise<Prayer> =>
			(await createUser(server.url)).post(text),
		/** One stranger's prayers, newest first. */
		async postMany(count: number): Promise<Prayer[]> {
			const author = await createUser(server.url);
			const prayers = await Promise.all(
				Array.from({ length: count }, (_, index) => author.post(`Prayer ${index}`)),
			);
			return prayers.sort((a, b) => (a.createdAt + a.id > b.createdAt + b.id ? -1 : 1));
		},
		knows: async (anonId: string): Promise<boolean> =>
			(await server.query('select from identities where anon_id = $1', [anonId])).length > 0,
	};
	return world;
}
