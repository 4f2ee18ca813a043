import { CONTACT_EMAIL } from '@/config';

const DEFAULT_PORT = '4000';

export const DEV_CONTACT_EMAIL = CONTACT_EMAIL ?? 'operator@example.org';

/** The dev API runs on the computer that served the app. A setting left empty counts as unset. */
export function devApiUrl(appHost: string): string {
	const port: string = process.env.EXPO_PUBLIC_API_PORT?.trim() || DEFAULT_PORT;
	const url: string = process.env.EXPO_PUBLIC_API_URL?.trim() || `http://${appHost}:${port}`;
	return new URL(url).origin;
}
