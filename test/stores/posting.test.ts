import assert from 'node:assert/strict';
import { test } from 'node:test';

import { eventually } from '../support/client-events';

import { setClock } from './support/clock';
import { EVERY_KEY } from './support/memory-disk';
import { loseAnswer, loseRequest, refuse, repeat, signInPage } from './support/network';
import { atEveryWrite, settle, shareServer } from './support/phone';

const POST = /^POST \/prayers$/;
const TEXT = 'For my mother';
const world = shareServer();

async function assertPostedOnce(phone, text = TEXT) {
	await eventually(async () => {
		const wall = await world.wall();
		assert.deepEqual(
			wall.map((prayer) => prayer.text),
			[text],
		);
		assert.deepEqual([phone.journalTexts(), phone.draftTexts()], [[text], []]);
		assert.equal(phone.entry(text).sharedPrayerId, wall[0].id);
	});
	assert.equal(phone.stores.composer.getState().isSending, false);
}

async function postUnanswered(t, fault = loseAnswer) {
	const phone = await world.openPhone(t);
	phone.network.spoil(POST, fault, fault);
	assert.equal(await phone.write(TEXT, true), null);
	return phone;
}

const wallEmpties = () => eventually(async () => assert.deepEqual(await world.wall(), []));

test('a post is cleaned, shown at once, filed and credited to the day', async (t) => {
	const phone = await world.openPhone(t);
	assert.equal(await phone.write('  Sen\u0303or,\r\nayúdame \n', true), 'wall');
	assert.deepEqual(phone.wallTexts(), ['Señor,\nayúdame']);
	await assertPostedOnce(phone, 'Señor,\nayúdame');
	assert.equal(phone.stores.rhythm.all()[0].posted, true);
});

for (const [name, fault] of Object.entries({ loseRequest, loseAnswer, repeat, signInPage })) {
	test(`a post lands once through ${name}`, async (t) => {
		const phone = await world.openPhone(t);
		phone.network.spoil(POST, fault);
		assert.equal(await phone.write(TEXT, true), 'wall');
		await assertPostedOnce(phone);
	});
}

test('a slow post ignores a second tap and typing, and is filed though the writer has left', async (t) => {
	const phone = await world.openPhone(t);
	const { composer } = phone.stores;
	const answer = phone.network.delay(POST);
	const posting = phone.write(TEXT, true);
	await answer.answered;
	assert.equal(await composer.submit(), null);
	composer.change({ text: 'Too late' });
	composer.close();
	answer.release();
	assert.equal(await posting, 'wall');
	await assertPostedOnce(phone);
});

test('posting again after lost answers makes no twin', async (t) => {
	const phone = await postUnanswered(t);
	phone.stores.composer.change({ text: `${TEXT} ` });
	assert.equal(await phone.stores.composer.submit(), 'wall');
	await assertPostedOnce(phone);
	assert.deepEqual(phone.network.sent(/^DELETE/), []);
});

for (const [name, leave] of Object.entries({
	'closes the composer': (phone) => phone.stores.composer.close(),
	'restarts the app': (phone) => phone.launch(),
})) {
	test(`a post that landed unanswered reaches the journal when the writer ${name}`, async (t) => {
		const phone = await postUnanswered(t);
		await leave(phone);
		await assertPostedOnce(phone);
		assert.deepEqual(phone.stores.news.take(), ['postLanded']);
	});
}

test('a post that never landed stays a draft, and is not sent unasked', async (t) => {
	const phone = await postUnanswered(t, loseRequest);
	await phone.launch();
	await phone.online();
	await phone.stores.ownPrayers.sync();
	assert.deepEqual(
		[phone.draftTexts(), phone.journalTexts(), await world.wall()],
		[[TEXT], [], []],
	);
});

test('a draft edited after a lost answer replaces the first try', async (t) => {
	const phone = await postUnanswered(t);
	phone.stores.composer.change({ text: 'For my father' });
	assert.equal(await phone.stores.composer.submit(), 'wall');
	await assertPostedOnce(phone, 'For my father');
});

test('a draft whose first try was deleted from the wall can be posted anew', async (t) => {
	const phone = await postUnanswered(t);
	await phone.stores.journal.eraseShared((await world.wall())[0].id);
	assert.equal(await phone.stores.composer.submit(), 'wall');
	await assertPostedOnce(phone);
});

test('a draft made private offline leaves the wall after a restart, and no late repeat brings it back', async (t) => {
	const phone = await postUnanswered(t);
	phone.network.cut();
	phone.stores.composer.change({ isPublic: false });
	assert.equal(await phone.stores.composer.submit(), 'journal');
	await phone.launch();
	await phone.reconnect();
	await wallEmpties();
	assert.equal((await phone.network.sent(POST)[0].forward()).status, 409);
	assert.equal(phone.entry(TEXT).isPublic, false);
});

test('a withdrawal that the server turned away is sent again while the app stays open', async (t) => {
	const moveClock = setClock(t, '2027-11-06T12:00:59.950');
	const phone = await world.openPhone(t);
	phone.network.spoil(POST, (forward) => forward().then(() => refuse(500, 'internal')(forward)));
	phone.network.spoil(/^DELETE/, refuse(429, 'rate_limited'));
	await phone.write(TEXT, true);
	phone.stores.composer.change({ isPublic: false });
	await eventually(() => assert.equal(phone.network.sent(/^DELETE/).length, 1));
	moveClock('2027-11-06T12:01');
	await wallEmpties();
});

test('a prayer is not saved as private until its withdrawal is stored', async (t) => {
	const phone = await postUnanswered(t);
	phone.network.cut();
	phone.disk.faults = { write: EVERY_KEY };
	phone.stores.composer.change({ isPublic: false });
	await settle();
	phone.disk.faults = {};
	assert.equal(await phone.stores.composer.submit(), 'journal');
	await phone.launch();
	await phone.reconnect();
	await wallEmpties();
});

test('a kill at any write of a withdrawal never files a prayer that is leaving the wall', (t) =>
	atEveryWrite(async (changes) => {
		const phone = await postUnanswered(t);
		phone.network.cut();
		const wasKilled = await phone.killAfter(changes + 1, () => {
			phone.stores.composer.change({ isPublic: false });
			return settle();
		});
		phone.network.mend();
		phone.network.spoil(/^DELETE/, refuse(500, 'internal'));
		await phone.launch();
		await phone.online();
		await phone.stores.ownPrayers.sync();
		await phone.stores.posting.sendWithdrawals();
		assert.deepEqual(
			[phone.draftTexts(), phone.journalTexts(), await world.wall()],
			[[TEXT], [], []],
		);
		return wasKilled;
	}));

const REFUSALS = {
	please_rephrase: () => 'This fucking illness',
	invalid_text: () => 'a'.repeat(1001),
	rate_limited(phone) {
		phone.network.spoil(POST, refuse(429, 'rate_limited'));
		return TEXT;
	},
	async banned(phone) {
		const { anonId } = await phone.stores.identity.credentials();
		await world.query('select moderation.ban($1)', [anonId]);
		return TEXT;
	},
};

for (const [code, arrange] of Object.entries(REFUSALS)) {
	test(`${code} keeps the draft, across a restart too`, async (t) => {
		const phone = await world.openPhone(t);
		const text = await arrange(phone);
		assert.equal(await phone.write(text, true), null);
		const { error, isSending } = phone.stores.composer.getState();
		assert.deepEqual([error.code, isSending], [code, false]);
		await phone.launch();
		phone.stores.composer.open();
		assert.equal(phone.stores.composer.getState().draft.text, text);
		assert.deepEqual([phone.journalTexts(), await world.wall()], [[], []]);
	});
}

test('the filter leaves a private prayer alone', async (t) => {
	const phone = await world.openPhone(t);
	assert.equal(await phone.write('This fucking illness', false), 'journal');
	assert.deepEqual(phone.network.sent(POST), []);
});

test('a private draft is back after a kill, still Private', async (t) => {
	const phone = await world.openPhone(t);
	await phone.type('Half a thou', false);
	await phone.launch();
	phone.stores.composer.open();
	const { text, isPublic } = phone.stores.composer.getState().draft;
	assert.deepEqual({ text, isPublic }, { text: 'Half a thou', isPublic: false });
});

for (const isPublic of [true, false]) {
	const act = isPublic ? 'post' : 'save';

	test(`a kill at any write of a ${act} loses nothing and makes no twin`, (t) =>
		atEveryWrite(async (changes) => {
			await world.query('delete from prayers');
			const phone = await world.openPhone(t);
			await phone.type(TEXT, isPublic);
			const wasKilled = await phone.killAfter(changes, phone.stores.composer.submit);
			await phone.killAfter(0, phone.launch);
			await phone.launch();
			assert.deepEqual([...phone.draftTexts(), ...phone.journalTexts()], [TEXT]);
			phone.stores.composer.open();
			await phone.stores.composer.submit();
			if (isPublic) await assertPostedOnce(phone);
			else assert.deepEqual([phone.journalTexts(), await world.wall()], [[TEXT], []]);
			return wasKilled;
		}));

	test(`a ${act} on a full disk says so, keeps the text and sends nothing`, async (t) => {
		const phone = await world.openPhone(t);
		phone.disk.faults = { write: EVERY_KEY };
		assert.equal(await phone.write(TEXT, isPublic), null);
		assert.equal(phone.stores.composer.getState().error.code, 'not_saved');
		assert.deepEqual([phone.journalTexts(), phone.network.sent(POST)], [[], []]);
		phone.stores.composer.close();
		phone.disk.faults = {};
		phone.stores.composer.open();
		await phone.stores.composer.submit();
		assert.equal(phone.entry(TEXT).isPublic, isPublic);
	});
}

test('a post whose entry could not be stored reaches the journal at the next launch', async (t) => {
	const phone = await world.openPhone(t);
	phone.disk.faults = { write: /\.entry\./ };
	assert.equal(await phone.write(TEXT, true), null);
	phone.disk.faults = {};
	await phone.launch();
	await assertPostedOnce(phone);
});

test('a draft that could not be cleared does not come back to overwrite its entry', async (t) => {
	const phone = await world.openPhone(t);
	phone.disk.faults = { remove: EVERY_KEY };
	await phone.write('First', false);
	await phone.write('Second', false);
	await phone.launch();
	await phone.write('Third', false);
	assert.deepEqual(phone.journalTexts(), ['First', 'Second', 'Third']);
});
