import type { Files } from '@/ports/files';

const downloadUrls: string[] = [];

function chooseFile(): Promise<File | null> {
	const input = document.createElement('input');
	input.type = 'file';
	input.hidden = true;
	// A detached input can be collected while its dialog is open.
	document.body.append(input);
	return new Promise<File | null>((resolve) => {
		input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
		input.addEventListener('cancel', () => resolve(null));
		input.click();
	}).finally(() => input.remove());
}

export const browserFiles: Files = {
	async share({ name, mimeType, contents }) {
		const part = typeof contents === 'string' ? contents : new Uint8Array(contents);
		const link = document.createElement('a');
		link.href = URL.createObjectURL(new Blob([part], { type: mimeType }));
		link.download = name;
		link.click();
		downloadUrls.push(link.href);
	},

	async pick() {
		const file = await chooseFile();
		if (file === null) return null;
		return { size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
	},

	async eraseCopies() {
		for (const url of downloadUrls.splice(0)) URL.revokeObjectURL(url);
	},
};
