import type { PrayedNotice } from '@common/notice';

/** Remote notices. Without this port the author is told inside the app. */
export interface Push {
	/** Called only once the user has allowed notifications. Having none is normal. */
	token(): Promise<string | null>;
	/** The notices that the system showed while the app was not listening. */
	shownNotices(): Promise<readonly PrayedNotice[]>;
	/** A notice that arrives while the app runs is shown only if `shouldShow` agrees. */
	onNotice(shouldShow: (notice: PrayedNotice) => boolean): () => void;
}
