import type { PrayedNotice } from '@common/notice';

/** The Socket.IO namespace that carries dev notices. A phone joins with `auth: { token }`. */
export const PUSH_RELAY_NAMESPACE = '/push-relay';

export interface PushRelayEvents {
	readonly notice: (notice: PrayedNotice, text: string) => void;
}
