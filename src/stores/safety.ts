import type { Api } from '@/services/api';
import type { Archive } from '@/services/archive';
import {
	type Block,
	blockSchema,
	type FiledReport,
	filedReportSchema,
	type Hide,
	hideSchema,
	type Mark,
} from '@/types/records';
import { isFailure } from '@/utils/failure';
import type { WallChange } from '@/utils/wall-list';
import type { Prayer, ReportReason } from '@common/contract';

import { type Collection, createCollection } from './collection';

const EXCERPT_LENGTH = 120;

export type SafetyList = 'hides' | 'blocks' | 'reports';

export interface SafetyStore {
	readonly hides: Collection<Hide>;
	readonly blocks: Collection<Block>;
	readonly reports: Collection<FiledReport>;
	load(): Promise<unknown>;
	allows(prayer: Prayer): boolean;
	hide(prayer: Prayer): Promise<void>;
	block(prayer: Prayer): Promise<void>;
	report(prayer: Prayer, reason: ReportReason): Promise<void>;
	/** `id` is a prayer's id, or for a block the author's key. */
	undo(list: SafetyList, id: string): Promise<void>;
}

function toMark({ text }: Prayer): Mark {
	const characters = Array.from(text.replace(/\s+/g, ' '));
	const ending = characters.length > EXCERPT_LENGTH ? '…' : '';
	return {
		excerpt: characters.slice(0, EXCERPT_LENGTH).join('') + ending,
		createdAt: new Date().toISOString(),
	};
}

export function createSafetyStore(
	api: Api,
	archive: Archive,
	publish: (change: WallChange) => void,
): SafetyStore {
	const idOf = ({ prayerId }: Hide): string => prayerId;
	const lists = {
		hides: createCollection(archive, { name: 'hide', schema: hideSchema, idOf }),
		blocks: createCollection(archive, {
			name: 'block',
			schema: blockSchema,
			idOf: ({ authorKey }) => authorKey,
		}),
		reports: createCollection<FiledReport>(archive, {
			name: 'report',
			schema: filedReportSchema,
			idOf,
		}),
	};
	const { hides, blocks, reports } = lists;

	return {
		...lists,
		load: () => Promise.all([hides.load(), blocks.load(), reports.load()]),
		allows: ({ id, authorKey }) => !hides.get(id) && !reports.get(id) && !blocks.get(authorKey),
		hide: (prayer) => hides.hold({ ...toMark(prayer), prayerId: prayer.id }),
		block: (prayer) => blocks.hold({ ...toMark(prayer), authorKey: prayer.authorKey }),
		async report(prayer, reason) {
			try {
				await api.report(prayer.id, reason);
			} catch (error) {
				if (isFailure(error, 'not_found')) publish({ type: 'removed', id: prayer.id });
				throw error;
			}
			await reports.hold({ ...toMark(prayer), prayerId: prayer.id, reason });
		},
		async undo(list, id) {
			if (list === 'reports') await api.undoReport(id);
			await lists[list].remove(id);
		},
	};
}
