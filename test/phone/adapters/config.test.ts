import { expect, jest, test } from '@jest/globals';

function configWith({ url = '', email = '' }) {
	Object.assign(process.env, { EXPO_PUBLIC_API_URL: url, EXPO_PUBLIC_CONTACT_EMAIL: email });
	let config;
	jest.isolateModules(() => (config = require('@/config')));
	return config;
}

test.each([
	['https://vela.example.org', 'https://vela.example.org'],
	['  https://vela.example.org/ ', 'https://vela.example.org'],
	['HTTPS://Vela.example.org:8443//', 'https://vela.example.org:8443'],
])('the release address "%s" is read as %s', (url, expected) => {
	expect(configWith({ url }).readReleaseApiUrl()).toBe(expected);
});

test.each([
	'',
	'vela.example.org',
	'http://vela.example.org',
	'https://',
	'https://example.org/api',
])('the release address "%s" is refused by name, but not on import', (url) => {
	const config = configWith({ url });
	expect(config.readReleaseApiUrl).toThrow(/EXPO_PUBLIC_API_URL.*https/);
});

test('the contact address is trimmed, and null when blank', () => {
	expect(configWith({ email: ' care@example.org ' }).CONTACT_EMAIL).toBe('care@example.org');
	expect(configWith({ email: ' ' }).CONTACT_EMAIL).toBeNull();
});
