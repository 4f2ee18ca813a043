import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import type { Prayer } from '@common/contract';

import { createUser, createUsers, type TestUser } from '../support/client';
import { SIMULATED_PRAYERS, simulatePraying } from '../support/client-simulation';

import { insertPrayers, ownServer, shareServer } from './helpers';

async function readOffers(user: TestUser, lang = 'en'): Promise<string[]> {
	const { body } = await user.call('GET', `/me/quiet-time?lang=${lang}`);
	return body.prayers.map(({ id }: Prayer) => id);
}

describe('Quiet time', () => {
	const server = shareServer();
	beforeEach(() => server.query('delete from prayers'));

	it('offers the reader’s language first, and the least prayed-for first', async () => {
		const expected: string[] = [];
		for (const [lang, prayCount] of [
			['es', 0],
			['es', 4],
			['es', 7],
			['es', 900],
			['fr', 0],
			['en', 1],
			['fr', 2],
		] as const) {
			expected.push(...(await insertPrayers(server, { lang, prayCount })));
		}
		assert.deepEqual(await readOffers(await createUser(server.url), 'es'), expected);
	});

	it('finds the few unreached prayers among many, also in another language', async () => {
		await insertPrayers(server, { count: 700, prayCount: 1 });
		const english = await insertPrayers(server, { count: 2 });
		const french = await insertPrayers(server, { count: 2, lang: 'fr' });
		const user = await createUser(server.url);
		const offers = await readOffers(user);
		assert.equal(offers.length, 30);
		assert.deepEqual(offers.slice(0, 2).sort(), english.sort());
		assert.deepEqual(
			(await readOffers(user, 'es')).slice(0, 4).sort(),
			[...english, ...french].sort(),
		);
	});

	it('leaves out what is own, prayed for, reported, off the wall or over 30 days old', async () => {
		const user = await createUser(server.url);
		await user.post('My own');
		const [prayed, reported, removed] = await insertPrayers(server, { count: 3 });
		await Promise.all([
			user.pray(prayed),
			user.report(reported),
			server.query('select moderation.remove($1)', [removed]),
		]);
		await insertPrayers(server, { age: "interval '31 days'" });
		assert.deepEqual(await readOffers(user), []);
		const recent = await insertPrayers(server, { age: "interval '29 days'" });
		assert.deepEqual(await readOffers(user), recent);
	});

	it('starts people who come at the same moment on different prayers', async () => {
		await insertPrayers(server, { count: 12 });
		const people = await createUsers(server.url, 10);
		const lists = await Promise.all(people.map((user) => readOffers(user)));
		assert.equal(new Set(lists.map(([first]) => first)).size, 10);
	});

	it('reaches 95% of 300 prayers with 100 people praying three each', async (t) => {
		const quiet = await simulatePraying(server.url, '/me/quiet-time?lang=en');
		const newest = await simulatePraying((await ownServer(t)).url, '/prayers');
		t.diagnostic(
			`Quiet time reached ${quiet} of ${SIMULATED_PRAYERS}; newest first reached ${newest}`,
		);
		assert.ok(quiet >= 0.95 * SIMULATED_PRAYERS, `Reached ${quiet}`);
		assert.ok(newest <= 30);
	});
});
