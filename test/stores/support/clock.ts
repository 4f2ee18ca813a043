import type { TestContext } from 'node:test';

const HOME_ZONE = process.env.TZ;

export function visitZone(t: TestContext, zone: string): void {
	process.env.TZ = zone;
	t.after(() => {
		if (HOME_ZONE === undefined) delete process.env.TZ;
		else process.env.TZ = HOME_ZONE;
	});
}

/** Stops the date at a local time, and returns the function that moves it. Timers stay real. */
export function setClock(t: TestContext, startsAt: string, startsIn = 'America/New_York') {
	visitZone(t, startsIn);
	t.mock.timers.enable({ apis: ['Date'], now: new Date(startsAt) });
	return (localTime: string, zone = process.env.TZ): void => {
		process.env.TZ = zone;
		t.mock.timers.setTime(new Date(localTime).getTime());
	};
}
