import type { WallEvents } from '@common/contract';

export interface LiveWallListener extends WallEvents {
	/** Each time the link comes up. Events from before it are never replayed. */
	readonly connect: () => void;
	/** When a link that was up drops, or the first attempt fails; not for every later attempt. */
	readonly disconnect: () => void;
}

export interface LiveWall {
	/** Joins the wall and reconnects with backoff. The returned function leaves it, silently. */
	join(listener: LiveWallListener): () => void;
}
