import assert from 'node:assert/strict';
import { AsyncLocalStorage } from 'node:async_hooks';
import { test } from 'node:test';

import { loseRequest, pass } from './support/network';
import { atEveryWrite, shareServer } from './support/phone';

const KEYCHAIN = /^vela\.identity$/;
const world = shareServer();
const credentialsOn = (phone) => JSON.parse(phone.disk.keychain.get('vela.identity'));

test('first open suggests the phone’s language, works offline and registers before the first write', async (t) => {
	const phone = await world.makePhone(t);
	phone.device.regional = { ...phone.device.regional, languageCodes: ['de', 'fr', 'en'] };
	phone.network.cut();
	await phone.launch();
	assert.deepEqual(phone.stores.identity.getState(), {
		language: 'fr',
		hasChosenLanguage: false,
		authorKey: null,
	});
	await phone.stores.identity.chooseLanguage('es');
	assert.equal(await phone.write('Solo para mí', false), 'journal');
	assert.match(credentialsOn(phone).secret, /^[0-9a-f]{64}$/);
	assert.equal(await world.knows(credentialsOn(phone).anonId), false);

	await phone.launch();
	await phone.reconnect();
	assert.equal(await phone.write('Por mi madre', true), 'wall');
	assert.equal((await world.wall())[0].lang, 'es');
});

test('the secret is sent once and kept only in the keychain, and no header describes the phone', async (t) => {
	const phone = await world.openPhone(t, { isLive: true });
	await phone.write('One', true);
	await phone.launch();
	await phone.write('Two', true);
	const { secret } = credentialsOn(phone);
	const { requests } = phone.network;
	const carriers = requests.filter((request) => JSON.stringify(request).includes(secret));
	assert.deepEqual(
		carriers.map(({ line }) => line),
		['POST /identity'],
	);
	assert.equal(JSON.stringify([...phone.disk.items]).includes(secret), false);
	const descriptions = requests.map(
		({ headers }) => `${headers['user-agent']} ${headers['accept-language']}`,
	);
	assert.deepEqual(new Set(descriptions), new Set(['Vela *']));
});

test('someone who only reads and journals signs nothing', async (t) => {
	const phone = await world.openPhone(t);
	await phone.write('Only for me', false);
	await phone.launch();
	await phone.online();
	await phone.stores.wall.refresh();
	assert.doesNotMatch(JSON.stringify(phone.network.requests), /x-anon-id|Only for me/);
});

for (const hours of [-30, 30]) {
	test(`a clock ${hours} hours off is corrected without using up the retry`, async (t) => {
		const [first, second] = await world.postMany(2);
		const phone = await world.openPhone(t);
		// The server runs in this process too, so only the phone's own calls get the wrong time.
		const [skew, realNow] = [new AsyncLocalStorage<number>(), Date.now];
		t.mock.method(Date, 'now', () => realNow() + (skew.getStore() ?? 0));
		const pray = (prayer) => skew.run(hours * 3_600_000, phone.stores.praying.pray, prayer);
		phone.network.spoil(/\/pray$/, pass, loseRequest);
		await pray(first);
		assert.equal(phone.network.sent(/\/pray$/).length, 3);
		await pray(second);
		assert.equal(phone.network.sent(/\/pray$/).length, 4);
	});
}

test('an absent keychain gives a new identity and keeps the journal', async (t) => {
	const phone = await world.openPhone(t);
	await phone.write('Before', true);
	const old = credentialsOn(phone);
	phone.disk.keychain.clear();
	await phone.launch();
	assert.equal(await phone.write('After', true), 'wall');
	assert.notEqual(credentialsOn(phone).anonId, old.anonId);
	assert.deepEqual(phone.journalTexts(), ['After', 'Before']);
	assert.equal(await phone.stores.journal.erase(phone.entry('Before')), 'leftOnWall');
});

test('a keychain that cannot be read is never replaced, and the journal still opens', async (t) => {
	const phone = await world.openPhone(t);
	await phone.write('Mine', false);
	const credentials = credentialsOn(phone);
	phone.disk.faults = { read: KEYCHAIN };
	await phone.launch();
	assert.deepEqual(phone.journalTexts(), ['Mine']);
	assert.equal(await phone.write('Shared', true), null);
	assert.equal(phone.stores.composer.getState().error.code, 'identity_unreadable');
	await assert.rejects(phone.app.deleteEverything(), { code: 'identity_unreadable' });

	phone.disk.faults = {};
	assert.equal(await phone.stores.composer.submit(), 'wall');
	assert.deepEqual(credentialsOn(phone), credentials);
});

test('garbled credentials are never replaced', async (t) => {
	const phone = await world.openPhone(t);
	phone.disk.keychain.set('vela.identity', '{"anonId":');
	await phone.launch();
	assert.equal(await phone.write('Shared', true), null);
	assert.equal(phone.disk.keychain.get('vela.identity'), '{"anonId":');
});

test('an identity that outlived a reinstall shows the picker and can delete its old prayers', async (t) => {
	const phone = await world.openPhone(t);
	await phone.write('From the last install', true);
	phone.app.stop();
	phone.disk.items.clear();
	await phone.launch();
	assert.equal(phone.stores.identity.getState().hasChosenLanguage, false);
	await phone.stores.identity.chooseLanguage('fr');
	await phone.online();
	assert.equal(phone.wall()[0].authorKey, phone.stores.identity.getState().authorKey);
	await phone.stores.journal.eraseShared(phone.wall()[0].id);
	assert.deepEqual(await world.wall(), []);
});

test('an identity that the server has forgotten is registered again', async (t) => {
	const phone = await world.openPhone(t);
	const { anonId } = credentialsOn(phone);
	await world.query('select erase_identity($1)', [anonId]);
	assert.equal(await phone.write('Still here', true), 'wall');
	assert.equal(await world.knows(anonId), true);
});

test('a kill at any write of the first open leaves one working identity', (t) =>
	atEveryWrite(async (changes) => {
		const prayer = await world.post();
		const phone = await world.makePhone(t);
		async function openAndPray() {
			await phone.launch();
			await phone.stores.identity.chooseLanguage('fr');
			await phone.stores.praying.pray(prayer);
		}
		const wasKilled = await phone.killAfter(changes, openAndPray);
		await openAndPray();
		assert.equal((await world.wall())[0].prayCount, 1);
		const registered = phone.network
			.sent(/identity/)
			.map(({ body }) => JSON.parse(body).anonId);
		assert.deepEqual(new Set(registered), new Set([credentialsOn(phone).anonId]));
		return wasKilled;
	}));
