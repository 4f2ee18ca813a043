import type { Lock } from '@/ports/lock';

/** `none` for a phone with no passcode. */
const PASSCODE = 'dev.lock.passcode';
/** `pass` or `fail`. When unset, the browser asks. */
const ANSWER = 'dev.lock.answer';
/** `true` or `false`, as the app last set it. */
const COVER = 'dev.lock.cover';

export const browserLock: Lock = {
	hasPasscode: async () => localStorage.getItem(PASSCODE) !== 'none',

	async confirmOwner({ message }) {
		// With no passcode to ask for, a phone refuses.
		if (!(await browserLock.hasPasscode())) return false;
		const answer = localStorage.getItem(ANSWER);
		return answer === null ? window.confirm(message) : answer === 'pass';
	},

	setSwitcherCover: async (isOn) => localStorage.setItem(COVER, String(isOn)),
};
