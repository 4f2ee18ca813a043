function newPhone() {
	return {
		isLocked: false,
		keychain: new Map<string, { value: string; accessibility?: number }>(),

		security: 'passcode' as 'none' | 'passcode' | 'biometric',
		isOwnerPresent: true,
		switcherBlur: 0,
		isCaptureForbidden: false,

		permission: 'unasked' as 'unasked' | 'granted' | 'refused',
		promptAnswer: 'granted' as 'granted' | 'refused',
		channels: new Map<string, { name: string }>(),
		scheduled: new Map<string, SystemNotification>(),
		presented: new Map<string, SystemNotification>(),

		shared: [] as { url: string; mimeType: string }[],
		/** What the user chooses in the file picker. Null cancels it. */
		fileToPick: null as Uint8Array | null,
		clipboard: '',
	};
}

export interface SystemNotification {
	content: { title?: string; body?: string; sound?: boolean; data?: object };
	trigger: { type: string; timestamp?: number; channelId?: string } | null;
	isAlarmLost?: boolean;
}

/** The state of the phone behind the native modules. A test sets and reads it; each starts afresh. */
export const system = newPhone();

export function resetSystem() {
	Object.assign(system, newPhone());
}
