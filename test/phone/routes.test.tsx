import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { StoresProvider } from '@/providers/stores-provider';
import { createPhonePorts } from '@/services/phone';
import { deriveAuthorKey } from '@common/signing';

import { createMemoryWall } from '../stores/support/memory-wall';

import { system } from './setup/system';

const PATIENCE = { timeout: 30_000 };
const STRANGERS = {
	id: '0b0e7a52-3c0e-4a5b-9d57-7f4f5a3b2c11',
	text: 'For snow',
	lang: 'en',
	createdAt: '2027-01-01T12:00:00.000Z',
	authorKey: 'stranger',
	prayCount: 0,
	candleCount: 0,
	giftCount: 0,
};

let prayers;
let posts;

// The preset has no network. The browser and store tests run against the real server.
beforeEach(async () => {
	await AsyncStorage.clear();
	[prayers, posts] = [[], []];
	global.fetch = jest.fn(async (url, { method, headers, body }) => {
		let answer = { prayers, nextCursor: null };
		if (method === 'POST' && url.endsWith('/prayers')) {
			posts.push({ headers, ...JSON.parse(body) });
			answer = {
				...STRANGERS,
				...JSON.parse(body),
				authorKey: deriveAuthorKey(headers['x-anon-id']),
			};
		}
		return { ok: true, status: 200, text: async () => JSON.stringify(answer) };
	});
});
afterEach(() => jest.useRealTimers());

const find = (role, name) => screen.findByRole(role, { name }, PATIENCE);
const findText = (text) => screen.findByText(text, {}, PATIENCE);

async function press(name) {
	const button = await find('button', name);
	await act(async () => void fireEvent.press(button));
}

/** The real routes on the release's own ports, but for the live wall. */
async function openApp() {
	const liveWall = createMemoryWall();
	const ports = { ...createPhonePorts('https://vela.example.org'), liveWall };
	renderRouter('./src/app', {
		wrapper: ({ children }) => (
			<StoresProvider ports={ports} renderFailure={() => null}>
				{children}
			</StoresProvider>
		),
	});
	await press('English');
	await findText('No prayers yet. Be the first.');
	return liveWall;
}

test('a new user is stopped by the filter, rephrases and posts', async () => {
	await openApp();
	await press('New prayer');
	const field = await screen.findByLabelText('Your prayer', {}, PATIENCE);

	await act(async () => fireEvent.changeText(field, 'A shitty week'));
	expect(screen.getByTestId('blocked-word').props.children).toBe('shitty');
	await press('Post');
	expect(posts).toEqual([]);
	await act(async () => fireEvent.changeText(field, 'A hard week'));
	await press('Post');

	await findText('Yours');
	const { anonId } = JSON.parse(system.keychain.get('vela.identity').value);
	expect(posts).toMatchObject([
		{ text: 'A hard week', lang: 'en', headers: { 'x-anon-id': anonId, 'User-Agent': 'Vela' } },
	]);
	await press('Journal');
	await findText('Public · Today');
});

test('pulling the wall refreshes it, and live events reach its cards', async () => {
	const liveWall = await openApp();

	prayers = [STRANGERS];
	await act(() => screen.getByTestId('wall').props.refreshControl.props.onRefresh());
	await findText('For snow');
	act(() => liveWall.emit('prayer:count', { ...STRANGERS, prayCount: 7 }));
	await findText('7 praying');
	act(() => liveWall.emit('prayer:removed', STRANGERS));

	await waitFor(() => expect(screen.queryByText('For snow')).toBeNull());
});

test('a release says that purchases are unavailable', async () => {
	const liveWall = await openApp();
	act(() => liveWall.emit('prayer:new', STRANGERS));

	for (const path of [
		['More', 'Light candle'],
		['Rhythm', /Your last twelve weeks/],
		['Back', 'Settings', /You are on the free tier/],
	]) {
		for (const name of path) await press(name);
		await findText('Purchases are unavailable in this build.');
		expect(screen.queryByRole('radio')).toBeNull();
		await press('Close');
	}
});
