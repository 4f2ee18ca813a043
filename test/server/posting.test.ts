import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { deriveAuthorKey } from '@common/signing';

import { createUser, createUsers, readWall } from '../support/client';

import {
	assertRefused,
	atOnce,
	findOnWall,
	insertPrayers,
	ownServer,
	postAsStranger,
	readRow,
	shareServer,
	tally,
} from './helpers';

const draft = (text = 'For my brother') => ({ id: randomUUID(), text, lang: 'en' });

describe('posting and deleting', () => {
	const server = shareServer();

	it('puts a clean prayer at the top of the very next page, under an author key', async () => {
		await readWall(server.url);
		const { author, prayer } = await postAsStranger(
			server.url,
			"  Sen\u0303or,\r\n<b>'; -- 🙏 ",
		);
		assert.deepEqual(prayer, {
			id: prayer.id,
			text: "Señor,\n<b>'; -- 🙏",
			lang: 'en',
			createdAt: prayer.createdAt,
			authorKey: deriveAuthorKey(author.anonId),
			prayCount: 0,
			candleCount: 0,
			giftCount: 0,
		});
		assert.deepEqual((await readWall(server.url)).prayers[0], prayer);
	});

	it('takes 1,000 characters however they are encoded, and no unreadable text', async () => {
		const user = await createUser(server.url);
		assert.equal((await user.post('🙏'.repeat(1000))).text, '🙏'.repeat(1000));
		assert.equal((await user.post('e\u0301'.repeat(1000))).text, 'é'.repeat(1000));
		for (const text of ['', ' \n ', '\u200b', 'a'.repeat(1001), 'a\0b', 'a\ud800']) {
			assertRefused(await user.call('POST', '/prayers', draft(text)), 'invalid_text');
		}
	});

	it('asks to rephrase profanity, and then takes the same id', async () => {
		const user = await createUser(server.url);
		const rude = draft('Fuck this illness');
		assertRefused(await user.call('POST', '/prayers', rude), 'please_rephrase');
		assert.equal(
			(await user.call('POST', '/prayers', { ...rude, text: 'I hate this illness' })).status,
			201,
		);
	});

	it('makes no twin of a repeated post, and answers with the stored prayer', async () => {
		const [user, other] = await createUsers(server.url, 2);
		const first = draft();
		assert.deepEqual(tally(await atOnce(10, () => user.call('POST', '/prayers', first))), {
			200: 9,
			201: 1,
		});
		assert.equal(
			(await user.call('POST', '/prayers', { ...first, text: 'Edited' })).body.text,
			first.text,
		);
		assertRefused(await other.call('POST', '/prayers', first), 'id_taken');
	});

	it('lets only the author delete, as often as they like, and for good', async () => {
		const { author, id } = await postAsStranger(server.url);
		const other = await createUser(server.url);
		assertRefused(await other.call('DELETE', `/prayers/${id}`), 'not_yours');
		assert.ok(await findOnWall(server.url, id));
		assert.deepEqual(tally(await atOnce(3, () => author.call('DELETE', `/prayers/${id}`))), {
			204: 3,
		});
		assert.equal(await findOnWall(server.url, id), undefined);
		assertRefused(await author.call('POST', '/prayers', { ...draft(), id }), 'id_taken');
	});

	it('keeps a prayer deleted when the delete overtakes its post or races with it', async () => {
		const user = await createUser(server.url);
		const late = draft();
		await user.call('DELETE', `/prayers/${late.id}`);
		assertRefused(await user.call('POST', '/prayers', late), 'id_taken');
		await atOnce(30, async () => {
			const racing = draft();
			const [, deleted] = await Promise.all([
				user.call('POST', '/prayers', racing),
				user.call('DELETE', `/prayers/${racing.id}`),
			]);
			assert.equal(deleted.status, 204);
			assert.equal(await readRow(server, racing.id), undefined);
		});
	});
});

describe('paging', () => {
	it('ends with a null cursor, and neither skips nor repeats while others post and delete', async (t) => {
		const server = await ownServer(t);
		// Random times within a few milliseconds: ties, and digits that a JavaScript date lacks.
		const ids = await insertPrayers(server, {
			count: 210,
			age: "interval '1 hour' - random() * interval '40 ms'",
		});
		const pages: string[][] = [];
		for (let cursor: string | null = ''; cursor !== null;) {
			const page = await readWall(server.url, cursor);
			pages.push(page.prayers.map(({ id }) => id));
			cursor = page.nextCursor;
			await postAsStranger(server.url);
			await server.query('delete from prayers where id = $1', [page.prayers.at(-1)?.id]);
		}
		assert.deepEqual(
			pages.map((page) => page.length),
			Array(7).fill(30),
		);
		assert.deepEqual(pages.flat().sort(), ids.sort());
	});
});
