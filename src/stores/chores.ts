import { leaveForNextTime } from '@/utils/failure';

import { keepWallLive } from './live-link';
import type { Stores } from './stores';

/** Asks how the user's prayers stand, and files any post that landed without an answer. */
async function checkOwnPrayers({
	composer,
	journal,
	news,
	ownPrayers,
	posting,
}: Stores): Promise<void> {
	await Promise.all([journal.entries.load(), ownPrayers.load()]);
	const hasPosted =
		posting.drafts.all().some(({ attempt }) => attempt) ||
		journal.entries.all().some(({ isPublic }) => isPublic);
	// Someone who only reads makes no signed call, so the server never learns when they do.
	if (!hasPosted) return;
	await ownPrayers.sync();
	for (const draft of posting.drafts.all()) {
		const { draft: shown, isSending } = composer.getState();
		if (
			!draft.attempt ||
			!ownPrayers.get(draft.attempt.prayerId) ||
			isSending ||
			draft.id === shown?.id
		)
			continue;
		await posting.file(draft);
		news.tell('postLanded');
	}
}

function inBackground(...chores: readonly Promise<unknown>[]): void {
	for (const chore of chores) chore.catch(leaveForNextTime);
}

/** Starts all that the app does unasked: at launch, on coming to the front and on reconnecting. */
export function startChores(stores: Stores, signal: AbortSignal): void {
	const { composer, deletions, identity, notifying, offerings, plus, ports, posting } = stores;
	const reconcile = (): void => inBackground(notifying.reconcile());
	const handleForeground = (): void =>
		inBackground(notifying.reconcile(), plus.checkEntitlement());

	function handleCaughtUp(): void {
		inBackground(deletions.flush());
		if (!identity.getState().hasChosenLanguage) return;
		inBackground(
			checkOwnPrayers(stores),
			posting.sendWithdrawals(),
			offerings.resume(),
			notifying.sendPushToken(),
		);
	}

	/** A call can be turned away while the wall stays up, and then no reconnect repeats it. */
	function sendWhatIsOwed(): void {
		if (stores.wall.getState().isOffline) return;
		inBackground(posting.sendWithdrawals());
		if (deletions.getState().isPending) inBackground(deletions.flush());
		if (offerings.all().some(({ payment, prayerId }) => payment && prayerId))
			inBackground(offerings.resume());
	}

	for (const store of [stores.settings, stores.rhythm, identity]) store.subscribe(reconcile);
	identity.subscribe(({ hasChosenLanguage }, before) => {
		// The store may hold a purchase from before a reinstall or Delete everything.
		if (hasChosenLanguage && !before.hasChosenLanguage) inBackground(offerings.resume());
	});
	stores.surroundings.subscribe(({ now, presence, today }, before) => {
		if (presence !== 'active') return;
		if (before.presence !== presence || before.today !== today) handleForeground();
		else if (before.now !== now) sendWhatIsOwed();
	});
	composer.subscribe(({ draft }, before) => {
		const left =
			draft === null && before.draft !== null ? posting.drafts.get(before.draft.id) : null;
		if (left?.attempt) inBackground(checkOwnPrayers(stores));
	});
	const stopListening = ports.billing?.onTransaction(() => inBackground(offerings.resume()));
	signal.addEventListener('abort', () => stopListening?.());

	keepWallLive({ ...stores, signal, onCaughtUp: handleCaughtUp });
	handleForeground();
	inBackground(stores.journal.entries.load(), stores.ownPrayers.load(), offerings.load());
	// Not straight after sharing, when the receiving app may still be reading the file.
	inBackground(ports.files.eraseCopies());
}
