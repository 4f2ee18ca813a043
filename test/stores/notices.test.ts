import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { eventually } from '../support/client-events';

import { createMemoryPush } from './support/memory-ports';
import { shareServer } from './support/phone';

const pushed = new Map();
const world = shareServer({
	ports: {
		pushGateway: {
			register: async () => undefined,
			notifyPrayed: async (prayerId, { notifiedAt }) =>
				void pushed.set(prayerId, { prayerId, notifiedAt }),
		},
	},
});

const prayFor = async (id: string) => (await world.stranger()).pray(id);
const newsOn = (phone) => phone.stores.ownPrayers.sync().then(phone.stores.news.take);

async function arrangePush(t) {
	const push = createMemoryPush(randomUUID());
	const phone = await world.openPhone(t, { push });
	await phone.stores.notifying.askPermission();
	await phone.stores.notifying.sendPushToken();
	await phone.write('Mine', true);
	const id = phone.entry('Mine').sharedPrayerId;
	await prayFor(id);
	await eventually(() => assert.equal(pushed.has(id), true));
	return { phone, push, notice: pushed.get(id) };
}

test('twenty people at once bring one notice, and another only after an hour', async (t) => {
	const phone = await world.openPhone(t, { isLive: true });
	await phone.write('Mine', true);
	const id = phone.entry('Mine').sharedPrayerId;
	await Promise.all(Array.from({ length: 20 }, () => prayFor(id)));
	await eventually(() => assert.deepEqual(phone.stores.news.take(), ['prayedForYou']));
	await prayFor(id);
	await eventually(() => assert.equal(phone.stores.ownPrayers.get(id).prayCount, 21));
	assert.deepEqual(await newsOn(phone), []);
	await phone.launch();
	assert.deepEqual(await newsOn(phone), []);

	phone.app.stop();
	await world.query("update prayers set notified_at = now() - interval '61 minutes'");
	await prayFor(id);
	await phone.launch();
	await eventually(() => assert.deepEqual(phone.stores.news.take(), ['prayedForYou']));
});

test('a notice pushed to the open app is not told again', async (t) => {
	const { phone, push, notice } = await arrangePush(t);
	push.deliver(notice);
	push.deliver(notice);
	assert.deepEqual([push.tray.splice(0), await newsOn(phone)], [[notice], []]);
});

test('a notice pushed while the app was closed is not told again', async (t) => {
	const { phone, push, notice } = await arrangePush(t);
	phone.app.stop();
	push.deliver(notice);
	await phone.launch();
	assert.deepEqual([push.tray, await newsOn(phone)], [[notice], []]);
});

test('a late push of a notice that the app has told is not shown', async (t) => {
	const { phone, push, notice } = await arrangePush(t);
	assert.deepEqual(await newsOn(phone), ['prayedForYou']);
	push.deliver(notice);
	assert.deepEqual(push.tray, []);
});

test('the push token waits for the user’s own say-so, and follows the language', async (t) => {
	const phone = await world.openPhone(t, { push: createMemoryPush('token') });
	const sent = () => phone.network.sent(/push-token/).map(({ body }) => JSON.parse(body).lang);
	phone.notifications.status = 'granted';
	await phone.leaveAndReturn();
	await phone.stores.notifying.sendPushToken();
	assert.deepEqual(sent(), []);
	await phone.stores.notifying.askPermission();
	await eventually(() => assert.deepEqual(sent(), ['en']));
	await phone.stores.identity.chooseLanguage('fr');
	await eventually(() => assert.deepEqual(sent(), ['en', 'fr']));
});
