import type { ZodType } from 'zod';

/** Null unless the text is JSON of the schema's shape. */
export function parseJson<Value>(schema: ZodType<Value>, text: string | null): Value | null {
	if (text === null) return null;
	try {
		return schema.safeParse(JSON.parse(text)).data ?? null;
	} catch {
		return null;
	}
}
