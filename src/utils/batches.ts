const BATCH_SIZE = 500;

export type ProgressListener = (fraction: number) => void;

/** Works through a long list, letting the screen draw between batches. */
export async function inBatches<Item>(
	items: readonly Item[],
	work: (batch: readonly Item[]) => Promise<void> | void,
	onProgress?: ProgressListener,
): Promise<void> {
	for (let start = 0; start < items.length; start += BATCH_SIZE) {
		if (start > 0) await new Promise((resolve) => setTimeout(resolve));
		await work(items.slice(start, start + BATCH_SIZE));
		onProgress?.(Math.min(1, (start + BATCH_SIZE) / items.length));
	}
}
