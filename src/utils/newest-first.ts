interface Dated {
	/** ISO 8601 in UTC, which sorts as text. */
	readonly createdAt: string;
}

export function newestFirst(a: Dated, b: Dated): number {
	if (a.createdAt === b.createdAt) return 0;
	return a.createdAt > b.createdAt ? -1 : 1;
}
