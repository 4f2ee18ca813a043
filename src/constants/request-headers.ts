/** The system's own values would tell the server the phone's OS version and languages. */
export const ANONYMOUS_HEADERS = { 'User-Agent': 'Vela', 'Accept-Language': '*' } as const;
