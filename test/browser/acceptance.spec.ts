import { readFile } from 'node:fs/promises';

import { addDays, format } from 'date-fns';

import { toDateKey } from '@/utils/days';

import { makeEntry, storedEntries, storedSettings } from '../support/records';

import { expect, test } from './support/fixtures';

const SURGERY = 'My mother goes in for surgery tomorrow.';

test('a fresh install that chooses Español gets a Spanish wall and an anonymous ID', async ({
	openPhone,
	server,
}) => {
	const phone = await openPhone({ language: null });
	await phone.button('Español').click();

	await expect(phone.text('Aún no hay oraciones.')).toBeVisible();
	await expect(phone.button('Ajustes')).toBeVisible();
	const { anonId, secret } = JSON.parse((await phone.storage())['dev.secret.vela.identity']);
	expect(secret).toMatch(/^[0-9a-f]{64}$/);
	await expect
		.poll(() => server.query('select anon_id from identities'))
		.toEqual([{ anon_id: anonId }]);
});

test('a prayer posted on one phone appears on another within 3 seconds', async ({ openPhone }) => {
	const [author, reader] = [await openPhone(), await openPhone()];
	await expect(reader.text('No prayers yet. Be the first.')).toBeVisible();

	await author.write(SURGERY);

	await expect(reader.card(SURGERY)).toBeVisible({ timeout: 3000 });
	await expect(author.card(SURGERY)).toContainText('Yours');
});

test('tapping Pray twice counts once, and the button stays disabled after a restart', async ({
	openPhone,
	server,
	stranger,
}) => {
	await stranger.post(SURGERY);
	const phone = await openPhone();
	await expect(phone.card(SURGERY)).toContainText('0 praying');

	await phone.button('Pray').dblclick();

	await expect(phone.text('1/3 prayed today')).toBeVisible();
	await expect(phone.card(SURGERY)).toContainText('1 praying');
	await expect(phone.button('Prayed')).toBeDisabled();
	expect(await server.query('select pray_count from prayers')).toEqual([{ pray_count: 1 }]);
	await phone.page.reload();
	await expect(phone.button('Prayed')).toBeDisabled();
});

test('a profane word is highlighted and disables Post', async ({ openPhone }) => {
	const phone = await openPhone({ path: '/compose' });
	await phone.field().fill('It has been a long week');
	await expect(phone.button('Post')).toBeEnabled();

	await phone.field().fill('It has been a Shitty week');

	await expect(phone.page.getByTestId('blocked-word')).toHaveText('Shitty');
	await expect(phone.button('Post')).toBeDisabled();
	await expect(phone.page.getByRole('alert')).toHaveText(
		'Please rephrase “Shitty”, or keep this prayer private.',
	);
});

test('a private prayer is in the journal, and on no wall and in no request', async ({
	openPhone,
	server,
}) => {
	const phone = await openPhone({ path: null });
	const sent = [];
	phone.page.on('request', (request) =>
		sent.push(JSON.stringify([request.url(), request.headers(), request.postData()])),
	);
	phone.page.on('websocket', (socket) =>
		socket.on('framesent', ({ payload }) => sent.push(String(payload))),
	);
	await phone.page.goto('/');

	await phone.write('Something unspeakable', 'private');

	await expect(phone.page.getByRole('heading', { name: 'Journal' })).toBeVisible();
	await expect(phone.card('unspeakable')).toContainText('Private · Today');
	await expect((await openPhone()).text('No prayers yet. Be the first.')).toBeVisible();
	expect(sent.join()).toContain('/prayers');
	expect(sent.join()).not.toContain('unspeakable');
	expect(await server.query('select id from prayers')).toEqual([]);
});

test('an entry marked answered moves under Answered, with its note and date', async ({
	openPhone,
}) => {
	const phone = await openPhone({
		path: '/journal',
		stored: storedEntries([makeEntry(SURGERY), makeEntry('For rain')]),
	});

	await phone.choose(SURGERY, 'Mark answered');
	await phone.field().fill('She is home again.');
	await phone.button('Save').click();

	await phone.radio('Answered').click();
	await expect(phone.cards).toHaveCount(1);
	await expect(phone.card(SURGERY)).toContainText(
		`Answered ${format(new Date(), 'd MMMM')}She is home again.`,
	);
	await phone.radio('Open').click();
	await expect(phone.cards).toHaveText([/For rain/]);
});

test('meeting a goal of 2 shows 2/2 and a streak of 1, and cancels only today’s reminder', async ({
	openPhone,
	stranger,
}) => {
	await stranger.post(SURGERY);
	await stranger.post('For rain');
	const phone = await openPhone({
		path: null,
		stored: storedSettings({ reminderTime: '20:00' }),
	});
	const noon = new Date(2027, 4, 12, 12);
	await phone.page.clock.setSystemTime(noon);
	// The server refuses the first signature from this clock, and gives its own time.
	phone.expectProblem(/status of 401/);
	await phone.page.goto('/settings');
	const [today, tomorrow] = [0, 1].map((days) => `reminder-${toDateKey(addDays(noon, days))}`);
	const scheduled = async () =>
		JSON.parse((await phone.storage())['dev.notifications.scheduled'] ?? '[]').map(
			({ id }) => id,
		);
	await phone.button('Lower the goal').click();
	await phone.row('Reminder').click();
	await phone.page.getByRole('switch', { name: 'Daily reminder' }).click();
	await expect.poll(scheduled).toContain(today);
	await phone.button('Close').click();
	await phone.button('Back').click();

	await phone.button('Pray').first().click();
	await expect(phone.text('1/2 prayed today')).toBeVisible();
	expect(await scheduled()).toContain(today);
	await phone.button('Pray').click();

	await phone.button('Rhythm').click();
	await expect(phone.text(/^2\/2$/)).toBeVisible();
	await expect(phone.page.getByRole('group', { name: 'Current streak, 1 day' })).toBeVisible();
	await expect.poll(scheduled).not.toContain(today);
	expect(await scheduled()).toContain(tomorrow);
});

test('blocking an author removes their cards, and Undo in Settings returns them', async ({
	openPhone,
	stranger,
}) => {
	await stranger.post(SURGERY);
	await stranger.post('For rain');
	const phone = await openPhone();
	await phone.write('My own prayer');

	await phone.choose(SURGERY, 'Block');
	await expect(phone.cards).toHaveText([/My own prayer/]);
	await phone.page.reload();
	await expect(phone.cards).toHaveText([/My own prayer/]);

	await phone.button('Settings').click();
	await phone.row('Blocked authors').click();
	await phone.card(SURGERY).getByRole('button', { name: 'Undo' }).click();
	await expect(phone.text('Nobody is blocked.')).toBeVisible();
	await phone.button('Back').click();
	await phone.button('Back').click();
	await expect(phone.cards).toHaveCount(3);
});

test('three reports from different phones take a prayer off the wall', async ({
	openPhone,
	stranger,
}) => {
	await stranger.post(SURGERY);
	const reader = await openPhone();

	for (const reason of ['Spam', 'Profanity', 'Harmful or hateful']) {
		await expect(reader.card(SURGERY)).toBeVisible();
		const reporter = await openPhone();
		await reporter.choose(SURGERY, 'Report', reason);
		await expect(reporter.text('Report sent.')).toBeVisible();
		await expect(reporter.cards).toHaveCount(0);
	}

	await expect(reader.text('No prayers yet. Be the first.')).toBeVisible();
});

test('Delete everything clears other phones’ walls and returns to the language picker', async ({
	openPhone,
	server,
}) => {
	const [author, reader] = [await openPhone(), await openPhone()];
	await author.write(SURGERY);
	await author.write('For rain');
	await expect(reader.cards).toHaveCount(2);
	const { anonId } = JSON.parse((await author.storage())['dev.secret.vela.identity']);

	await author.button('Settings').click();
	await author.button('Delete everything').click();
	const confirm = author.page
		.getByRole('alertdialog')
		.getByRole('button', { name: 'Delete everything' });
	await expect(confirm).toBeDisabled();
	await author.field().fill(' delete ');
	await confirm.click();

	await expect(author.button('Français')).toBeVisible();
	await expect(reader.cards).toHaveCount(0);
	expect(JSON.stringify(await author.storage())).not.toMatch(
		new RegExp(`${anonId}|surgery|rain`),
	);
	expect(await server.query('select 1 from identities where anon_id = $1', [anonId])).toEqual([]);
	await author.button('English').click();
	await expect(author.text('0/3 prayed today')).toBeVisible();
	expect(JSON.parse((await author.storage())['dev.secret.vela.identity']).anonId).not.toBe(
		anonId,
	);
});

test('Export opens the paywall, and after a purchase produces a file', async ({ openPhone }) => {
	const entry = makeEntry('Señor, cœur 🙏', { createdAt: '2026-03-14T12:00:00.000Z' });
	const phone = await openPhone({
		path: '/journal',
		timezoneId: 'UTC',
		stored: storedEntries([entry]),
	});

	await phone.button('Export').click();
	await expect(phone.page.getByRole('dialog', { name: 'Vela Plus' })).toBeVisible();
	await phone.button('Subscribe').click();
	const download = phone.page.waitForEvent('download');
	await phone.button('Export journal').click();

	expect((await download).suggestedFilename()).toMatch(/^vela-journal-[\d-]{10}\.txt$/);
	expect(await readFile(await (await download).path(), 'utf8')).toBe(
		'My Vela journal\n\n* * *\n\n14 March 2026 · Private\nSeñor, cœur 🙏\n',
	);
});

test('opened in airplane mode, the app shows the cached wall and a banner, with Pray disabled', async ({
	openPhone,
	server,
	stranger,
}) => {
	await stranger.post(SURGERY);
	const phone = await openPhone();
	await expect(phone.button('Pray')).toBeEnabled();

	// A phone has the app installed, so only the server is put out of reach.
	let isAirplaneMode = true;
	phone.expectFailedRequests();
	await phone.context.route(`${server.url}/**`, (route) =>
		isAirplaneMode ? route.abort('internetdisconnected') : route.continue(),
	);
	await phone.context.routeWebSocket(
		/socket\.io/,
		(socket) => void (isAirplaneMode ? socket.close() : socket.connectToServer()),
	);
	await phone.page.reload();

	await expect(phone.page.getByRole('alert')).toContainText('You’re offline.');
	await expect(phone.card(SURGERY)).toBeVisible();
	await expect(phone.button('Pray')).toBeDisabled();

	await stranger.post('For rain');
	isAirplaneMode = false;
	await expect(phone.card('For rain').getByRole('button', { name: 'Pray' })).toBeEnabled();
	await expect(phone.page.getByRole('alert')).toHaveCount(0);
});
