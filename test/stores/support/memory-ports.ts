import type { Ports } from '@/ports';
import type { Device, DeviceLocale, Presence } from '@/ports/device';
import type { Files, OutgoingFile, PickedFile } from '@/ports/files';
import type { Lock } from '@/ports/lock';
import type {
	DatedNotification,
	NotificationPermission,
	Notifications,
} from '@/ports/notifications';
import type { Push } from '@/ports/push';
import type { PrayedNotice } from '@common/notice';

import { createMemoryDisk, type MemoryDisk } from './memory-disk';
import { createMemoryWall, type MemoryWall } from './memory-wall';
import { nodeCryptography } from './node-cryptography';

export interface MemoryDevice extends Device {
	regional: DeviceLocale;
	pulses: number;
	setPresence(presence: Presence): void;
	setConnected(isConnected: boolean): void;
}

export interface MemoryNotifications extends Notifications {
	readonly pending: Map<string, DatedNotification>;
	status: NotificationPermission;
	/** What the user answers when prompted. */
	answer: NotificationPermission;
	prompts: number;
}

export interface MemoryFiles extends Files {
	readonly shared: OutgoingFile[];
	picked: PickedFile | null;
}

export interface MemoryLock extends Lock {
	isPasscodeSet: boolean;
	isOwner: boolean;
	isCovered: boolean;
	prompts: number;
}

export interface MemoryPush extends Push {
	readonly tray: PrayedNotice[];
	deliver(notice: PrayedNotice): void;
}

/** A phone's ports, each with the controls by which a test plays the user or the system. */
export interface MemoryPorts extends Ports {
	readonly disk: MemoryDisk;
	readonly liveWall: MemoryWall;
	readonly device: MemoryDevice;
	readonly notifications: MemoryNotifications;
	readonly files: MemoryFiles;
	readonly lock: MemoryLock;
}

function listen<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
	listeners.add(listener);
	return () => void listeners.delete(listener);
}

function createMemoryDevice(): MemoryDevice {
	const presenceListeners = new Set<(presence: Presence) => void>();
	const networkListeners = new Set<(isConnected: boolean) => void>();
	const device: MemoryDevice = {
		regional: { languageCodes: ['en'], region: 'US', uses24HourClock: false, weekStartsOn: 0 },
		pulses: 0,
		setPresence: (presence) => [...presenceListeners].forEach((tell) => tell(presence)),
		setConnected: (isConnected) => [...networkListeners].forEach((tell) => tell(isConnected)),
		locale: () => device.regional,
		onPresenceChange: (listener) => listen(presenceListeners, listener),
		onNetworkChange: (listener) => listen(networkListeners, listener),
		pulse: () => void device.pulses++,
		copyText: async () => undefined,
		openUrl: async () => undefined,
	};
	return device;
}

function createMemoryNotifications(): MemoryNotifications {
	const pending = new Map<string, DatedNotification>();
	const notifications: MemoryNotifications = {
		pending,
		status: 'askable',
		answer: 'granted',
		prompts: 0,
		permission: async () => notifications.status,
		async requestPermission() {
			notifications.prompts++;
			return (notifications.status = notifications.answer);
		},
		nameChannel: async () => undefined,
		openSystemSettings: async () => undefined,
		scheduled: async () => [...pending.values()],
		schedule: async (notification) => void pending.set(notification.id, notification),
		cancel: async (id) => void pending.delete(id),
		clear: async () => pending.clear(),
	};
	return notifications;
}

function createMemoryFiles(): MemoryFiles {
	const files: MemoryFiles = {
		shared: [],
		picked: null,
		share: async (file) => void files.shared.push(file),
		pick: async () => files.picked,
		eraseCopies: async () => void files.shared.splice(0),
	};
	return files;
}

function createMemoryLock(): MemoryLock {
	const lock: MemoryLock = {
		isPasscodeSet: true,
		isOwner: true,
		isCovered: false,
		prompts: 0,
		hasPasscode: async () => lock.isPasscodeSet,
		async confirmOwner() {
			lock.prompts++;
			return lock.isOwner;
		},
		setSwitcherCover: async (isOn) => void (lock.isCovered = isOn),
	};
	return lock;
}

export function createMemoryPush(token: string): MemoryPush {
	const judges = new Set<(notice: PrayedNotice) => boolean>();
	const tray: PrayedNotice[] = [];
	return {
		tray,
		deliver(notice) {
			if ([...judges].every((shouldShow) => shouldShow(notice))) tray.push(notice);
		},
		token: async () => token,
		shownNotices: async () => [...tray],
		onNotice: (shouldShow) => listen(judges, shouldShow),
	};
}

export function toPickedFile(bytes: Uint8Array): PickedFile {
	return { size: bytes.length, read: async () => bytes };
}

/** Like the production entry, it has no billing and no push. */
export function createMemoryPorts(apiUrl: string): MemoryPorts {
	const disk = createMemoryDisk();
	return {
		apiUrl,
		disk,
		storage: disk.storage,
		secrets: disk.secrets,
		cryptography: nodeCryptography,
		liveWall: createMemoryWall(),
		device: createMemoryDevice(),
		notifications: createMemoryNotifications(),
		files: createMemoryFiles(),
		lock: createMemoryLock(),
	};
}
