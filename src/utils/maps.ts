export function without<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key): Map<Key, Value> {
	const copy = new Map(map);
	copy.delete(key);
	return copy;
}
