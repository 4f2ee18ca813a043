import { sql } from 'drizzle-orm';

import { refuseAsUnavailable } from '../refusal';

import type { ServiceContext } from './context';

export async function checkHealth({ database }: ServiceContext): Promise<void> {
	await database.execute(sql`select 1`).catch(refuseAsUnavailable);
}
