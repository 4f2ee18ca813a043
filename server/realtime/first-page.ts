import type { Counts, WallPage } from '@common/contract';
import { raiseCounts } from '@common/counts';

export interface FirstPage {
	/** The page as JSON, ready to send. */
	readonly read: () => Promise<Buffer>;
	readonly raise: (counts: Counts) => void;
	readonly drop: () => void;
}

type Snapshot = Omit<FirstPage, 'drop'>;

/** One reading of the page, shared by all who ask, with the counts heard since it began. */
function takeSnapshot(loading: Promise<WallPage>): Snapshot {
	const heardEarly: Counts[] = [];
	let page: WallPage | null = null;
	let json: Buffer | null = null;

	function raise(counts: Counts): void {
		if (!page) {
			heardEarly.push(counts);
			return;
		}
		const index = page.prayers.findIndex((prayer) => prayer.id === counts.id);
		const known = page.prayers[index];
		if (!known) return;
		page.prayers[index] = raiseCounts(known, counts);
		json = null;
	}

	async function read(): Promise<Buffer> {
		if (!page) {
			page = await loading;
			heardEarly.splice(0).forEach(raise);
		}
		return (json ??= Buffer.from(JSON.stringify(page)));
	}

	return { read, raise };
}

/** Counts are patched in place; only a new or removed prayer costs a query. */
export function createFirstPage(load: () => Promise<WallPage>): FirstPage {
	let snapshot: Snapshot | null = null;

	function drop(): void {
		snapshot = null;
	}

	function forgetFailure(error: unknown): never {
		drop();
		throw error;
	}

	return {
		read: () => (snapshot ??= takeSnapshot(load().catch(forgetFailure))).read(),
		raise: (counts) => snapshot?.raise(counts),
		drop,
	};
}
