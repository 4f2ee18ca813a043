import { existsSync } from 'node:fs';

import * as z from 'zod';

import { StartupFailure } from './startup-failure';

export type Environment = Readonly<Record<string, string>>;

export interface ServerConfig {
	readonly databaseUrl: string;
	readonly identityKey: Buffer;
	readonly host: string;
	readonly port: number;
	readonly trustedProxies: readonly string[];
	readonly rateLimitScale: number;
}

const proxySchema = z
	.union([
		z.ipv4(),
		z.ipv6(),
		z.cidrv4(),
		z.cidrv6(),
		z.enum(['loopback', 'linklocal', 'uniquelocal']),
	])
	.refine((proxy) => !proxy.endsWith('/0'));

const serverSettings = z.object({
	DATABASE_URL: z
		.url({ protocol: /^postgres(ql)?$/ })
		.describe("PostgreSQL's address, like postgres://user:password@localhost:5432/vela"),
	IDENTITY_KEY: z
		.hex()
		.length(64)
		.describe('64 hex digits, made once with `openssl rand -hex 32`'),
	HOST: z
		.union([z.ipv6(), z.hostname()])
		.default('127.0.0.1')
		.describe('an address to listen on, like 127.0.0.1 or 0.0.0.0'),
	PORT: z.coerce
		.number()
		.int()
		.min(0)
		.max(65_535)
		.default(4000)
		.describe('a port number up to 65535'),
	TRUST_PROXY: z
		.string()
		.transform((list) =>
			list
				.toLowerCase()
				.split(/[\s,]+/)
				.filter(Boolean),
		)
		.pipe(z.array(proxySchema))
		.default([])
		.describe("your proxies' addresses or ranges, like `loopback` or `10.0.0.0/8, 192.0.2.7`"),
	RATE_LIMIT_SCALE: z.coerce.number().positive().default(1).describe('a number above 0'),
});

/** The environment over `.env`, trimmed. A blank setting counts as unset. */
export function readEnvironment(): Environment {
	if (existsSync('.env')) process.loadEnvFile();
	const entries = Object.entries(process.env).map(([name, value = '']) => [name, value.trim()]);
	return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}

/** Names every setting that is wrong, with what its schema describes, and never its value. */
export function parseSettings<Shape extends Record<string, z.ZodType>>(
	schema: z.ZodObject<Shape>,
	environment: Environment,
): z.output<z.ZodObject<Shape>> {
	const result = schema.safeParse(environment);
	if (result.success) return result.data;
	const names = new Set(result.error.issues.map((issue) => String(issue.path[0])));
	const lines = [...names].map((name) => {
		const problem = name in environment ? 'is not valid' : 'is not set';
		return `${name} ${problem}. Set it to ${schema.shape[name]?.description}.`;
	});
	throw new StartupFailure(lines.join('\n'));
}

export function parseConfig(environment: Environment): ServerConfig {
	const settings = parseSettings(serverSettings, environment);
	return {
		databaseUrl: settings.DATABASE_URL,
		identityKey: Buffer.from(settings.IDENTITY_KEY, 'hex'),
		host: settings.HOST,
		port: settings.PORT,
		trustedProxies: settings.TRUST_PROXY,
		rateLimitScale: settings.RATE_LIMIT_SCALE,
	};
}
