import { set } from 'date-fns/set';

/** `time` is HH:mm. */
function splitTime(time: string): { readonly hours: number; readonly minutes: number } {
	return { hours: Number(time.slice(0, 2)), minutes: Number(time.slice(3)) };
}

/** Hours and minutes each wrap round by themselves, as on a dial. */
export function turnTime(time: string, byHours: number, byMinutes: number): string {
	const { hours, minutes } = splitTime(time);
	return [(hours + byHours + 24) % 24, (minutes + byMinutes + 60) % 60]
		.map((part) => String(part).padStart(2, '0'))
		.join(':');
}

export function atTime(day: Date, time: string): Date {
	return set(day, { ...splitTime(time), seconds: 0, milliseconds: 0 });
}
