// Expo writes these values into the bundle, and only where `process.env.NAME` is spelled out.
const apiUrl: string = process.env.EXPO_PUBLIC_API_URL?.trim() ?? '';
const contactEmail: string = process.env.EXPO_PUBLIC_CONTACT_EMAIL?.trim() ?? '';

/** No path: requests are signed with theirs, and Socket.IO would read one as a namespace. */
const HTTPS_ORIGIN = /^https:\/\/[^\s/?#@]+$/i;

export const CONTACT_EMAIL: string | null = contactEmail === '' ? null : contactEmail;

export function readReleaseApiUrl(): string {
	const origin = apiUrl.replace(/\/+$/, '');
	if (HTTPS_ORIGIN.test(origin)) return origin.toLowerCase();
	throw new Error(
		`EXPO_PUBLIC_API_URL is ${apiUrl === '' ? 'not set' : `"${apiUrl}"`}. Set it to the server's ` +
			'https address with no path, such as https://vela.example.org, and build the app again.',
	);
}
