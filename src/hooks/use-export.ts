import { type ExportFormat, exportJournal } from '@/services/journal-export';

import { useStores } from './use-stores';

/** Writes the whole journal to a file and opens the share sheet. */
export function useExport(): (format: ExportFormat) => Promise<void> {
	const { identity, journal, ports, surroundings } = useStores();

	return async (format) => {
		await journal.entries.load();
		const reader = {
			language: identity.getState().language,
			locale: surroundings.getState().locale,
		};
		await ports.files.share(exportJournal(journal.entries.all(), format, reader));
	};
}
