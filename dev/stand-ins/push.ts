import { io, type Socket } from 'socket.io-client';

import type { Ports } from '@/ports';
import type { Push } from '@/ports/push';
import type { PrayedNotice } from '@common/notice';

import { PUSH_RELAY_NAMESPACE, type PushRelayEvents } from './push-relay';

const TOKEN = 'dev.push.token';

/** Where the system would put a push. */
export interface NoticeTray {
	show(notice: PrayedNotice, text: string): Promise<void>;
	shown(): Promise<readonly PrayedNotice[]>;
}

/** Takes notices from the dev server's relay, in place of Apple's and Google's push services. */
export function createRelayPush(
	{ apiUrl, storage, cryptography }: Pick<Ports, 'apiUrl' | 'storage' | 'cryptography'>,
	tray: NoticeTray,
): Push {
	const judges = new Set<(notice: PrayedNotice) => boolean>();
	let joined: Promise<string> | undefined;

	async function joinRelay(): Promise<string> {
		const token = (await storage.getItem(TOKEN)) ?? cryptography.randomUuid();
		await storage.setItem(TOKEN, token);
		const relay: Socket<PushRelayEvents> = io(apiUrl + PUSH_RELAY_NAMESPACE, {
			transports: ['websocket'],
			auth: { token },
			forceNew: true,
		});
		relay.on('notice', (notice, text) => {
			if (![...judges].every((shouldShow) => shouldShow(notice))) return;
			tray.show(notice, text).catch(console.error);
		});
		return token;
	}

	return {
		token: () => (joined ??= joinRelay()),
		shownNotices: () => tray.shown(),

		onNotice(shouldShow) {
			judges.add(shouldShow);
			return () => {
				judges.delete(shouldShow);
			};
		},
	};
}
