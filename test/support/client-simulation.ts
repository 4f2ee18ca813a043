import fc from 'fast-check';

import type { Prayer } from '@common/contract';

import { createUsers } from './client';

export const SIMULATED_PRAYERS = 300;

/**
 * On an empty wall, 100 people post 300 prayers and then, ten at a time, pray for the first three
 * that `path` offers them. Returns how many prayers got someone.
 */
export async function simulatePraying(url: string, path: string): Promise<number> {
	const people = await createUsers(url, 100);
	const authors = fc.sample(fc.noBias(fc.constantFrom(...people)), {
		seed: 1,
		numRuns: SIMULATED_PRAYERS,
	});
	const authorIds = new Map<string, string>();
	for (const author of authors)
		authorIds.set((await author.post('For a friend')).id, author.anonId);

	const reached = new Set<string>();
	while (people.length > 0) {
		const lists = await Promise.all(
			people
				.splice(0, 10)
				.map(async (person) => ({ person, answer: await person.call('GET', path) })),
		);
		await Promise.all(
			lists.map(async ({ person, answer }) => {
				const others = answer.body.prayers.filter(
					({ id }: Prayer) => authorIds.get(id) !== person.anonId,
				);
				for (const { id } of others.slice(0, 3)) {
					if ((await person.pray(id)).status === 200) reached.add(id);
				}
			}),
		);
	}
	return reached.size;
}
