export function groupBy<Item>(
	items: Iterable<Item>,
	getKeys: (item: Item) => Iterable<string>,
): ReadonlyMap<string, readonly Item[]> {
	const groups = new Map<string, Item[]>();
	for (const item of items) {
		for (const key of getKeys(item)) {
			const group = groups.get(key);
			if (group) group.push(item);
			else groups.set(key, [item]);
		}
	}
	return groups;
}
