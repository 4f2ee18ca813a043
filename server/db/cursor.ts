import { idSchema, type Prayer } from '@common/contract';

export type WallPosition = Pick<Prayer, 'createdAt' | 'id'>;

export function encodeCursor({ createdAt, id }: WallPosition): string {
	return `${Date.parse(createdAt)}_${id}`;
}

export function decodeCursor(cursor: string): WallPosition | null {
	const [, milliseconds, rest] = /^(\d{1,13})_(.+)$/.exec(cursor) ?? [];
	const id = idSchema.safeParse(rest);
	if (!id.success) return null;
	return { createdAt: new Date(Number(milliseconds)).toISOString(), id: id.data };
}
