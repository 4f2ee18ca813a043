import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '@/ports/files';

const SHARED_FOLDER = 'shared';
/** Where expo-document-picker puts its copies, on both platforms. */
const PICKED_FOLDER = 'DocumentPicker';

export const phoneFiles: Files = {
	// The file stays afterwards: on Android the receiving app may still be reading it.
	async share({ name, mimeType, contents }) {
		const file = new File(Paths.cache, SHARED_FOLDER, name);
		file.create({ intermediates: true, overwrite: true });
		file.write(contents);
		await shareAsync(file.uri, { mimeType });
	},

	async pick() {
		const picked = (await getDocumentAsync()).assets?.[0];
		if (picked === undefined) return null;
		// Android's providers may leave the size out, so measure the copy.
		const file = new File(picked.uri);
		return { size: file.size, read: () => file.bytes() };
	},

	async eraseCopies() {
		for (const name of [SHARED_FOLDER, PICKED_FOLDER]) {
			const folder = new Directory(Paths.cache, name);
			if (folder.exists) folder.delete();
		}
	},
};
