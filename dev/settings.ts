import { type Environment, readEnvironment } from '../server/config';

/** Logins for development and tests. The production server has no default for a secret. */
export const DEV_DEFAULTS = {
	DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/vela',
	IDENTITY_KEY: '0123456789abcdef'.repeat(4),
	// A phone on the same network has to reach it.
	HOST: '0.0.0.0',
} as const;

export function readDevEnvironment(): Environment {
	return { ...DEV_DEFAULTS, ...readEnvironment() };
}
