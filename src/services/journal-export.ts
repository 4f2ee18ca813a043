import { lightFormat } from 'date-fns/lightFormat';
import { unparse } from 'papaparse';

import { translator } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import type { DeviceLocale } from '@/ports/device';
import type { OutgoingFile } from '@/ports/files';
import type { JournalEntry } from '@/types/records';
import { toDateKey } from '@/utils/days';
import { newestFirst } from '@/utils/newest-first';
import type { Language } from '@common/languages';

export type ExportFormat = 'txt' | 'csv';

interface Reader {
	readonly language: Language;
	readonly locale: DeviceLocale;
}

/** Without it Excel reads UTF-8 as a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** The library's own pattern misses a formula that holds a line break. */
const FORMULA = /^[=+\-@\t\r＝＋－＠]/;

function toText(entries: readonly JournalEntry[], { language }: Reader): string {
	const t = translator(language);
	const [shared, kept, answered] = [
		t('common.public'),
		t('common.private'),
		t('export.answeredOn'),
	];
	const blocks = entries.map((entry) => {
		const lines = [
			`${formatDate(entry.createdAt, 'full', language)} · ${entry.isPublic ? shared : kept}`,
			entry.text,
		];
		if (entry.answeredAt !== null)
			lines.push('', `${answered} ${formatDate(entry.answeredAt, 'full', language)}`);
		if (entry.answerNote !== null) lines.push(`— ${entry.answerNote}`);
		return lines.join('\n');
	});
	return `${[t('export.heading'), ...blocks].join('\n\n* * *\n\n')}\n`;
}

function toCsv(entries: readonly JournalEntry[], { language, locale }: Reader): string {
	const t = translator(language);
	const [shared, kept] = [t('common.public'), t('common.private')];
	const [answered, open] = [t('export.answered'), t('export.open')];
	const stamp = (instant: string | null): string =>
		instant === null ? '' : lightFormat(instant, 'yyyy-MM-dd HH:mm');
	const fields = (['date', 'visibility', 'prayer', 'status', 'answeredOn', 'note'] as const).map(
		(key) => t(`export.${key}`),
	);
	const data = entries.map((entry) => [
		stamp(entry.createdAt),
		entry.isPublic ? shared : kept,
		entry.text,
		entry.answered ? answered : open,
		stamp(entry.answeredAt),
		entry.answerNote ?? '',
	]);
	// Where the comma is the decimal mark, spreadsheets split at semicolons.
	const tag = [locale.languageCodes[0] ?? language, locale.region ?? []].flat().join('-');
	const delimiter = new Intl.NumberFormat(tag).format(0.5).includes(',') ? ';' : ',';
	return (
		BYTE_ORDER_MARK +
		unparse({ fields, data }, { delimiter, quotes: true, escapeFormulae: FORMULA })
	);
}

export function exportJournal(
	entries: readonly JournalEntry[],
	format: ExportFormat,
	reader: Reader,
): OutgoingFile {
	// A reopened entry keeps its note out of sight, so its writer would not expect it in the file.
	const sorted = entries
		.map((entry) => (entry.answered ? entry : { ...entry, answerNote: null }))
		.sort(newestFirst);
	const name = `${translator(reader.language)('export.fileName')}-${toDateKey(new Date())}.${format}`;
	return format === 'csv'
		? { name, mimeType: 'text/csv', contents: toCsv(sorted, reader) }
		: { name, mimeType: 'text/plain', contents: toText(sorted, reader) };
}
