import type { Namespace, Server } from 'socket.io';

import { NOTICE_TEXT } from '@common/notice';

import type { Log } from '../../server/log';
import type { PushGateway } from '../../server/ports/push-gateway';

import { PUSH_RELAY_NAMESPACE, type PushRelayEvents } from './push-relay';

/** Logs each notice and relays it to the dev app that holds the token. */
export function createRelayGateway(io: Server, log: Log): PushGateway {
	const relay: Namespace<Record<string, never>, PushRelayEvents> = io.of(PUSH_RELAY_NAMESPACE);
	relay.on('connection', (socket) => {
		const token: unknown = socket.handshake.auth.token;
		if (typeof token === 'string') void socket.join(token);
	});

	return {
		async register(_anonId, _token, lang) {
			log.info({ lang }, 'Registered a push token');
		},
		async notifyPrayed(prayerId, { token, lang, notifiedAt }) {
			log.info({ prayerId, lang }, 'Pushed a notice');
			relay.to(token).emit('notice', { prayerId, notifiedAt }, NOTICE_TEXT[lang]);
		},
	};
}
