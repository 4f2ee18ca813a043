export interface OutgoingFile {
	readonly name: string;
	readonly mimeType: string;
	/** A string is written as UTF-8. */
	readonly contents: string | Uint8Array;
}

export interface PickedFile {
	/** In bytes, known without reading the file. */
	readonly size: number;
	read(): Promise<Uint8Array>;
}

export interface Files {
	/** Opens the share sheet. It also resolves when the user cancels. */
	share(file: OutgoingFile): Promise<void>;
	/** Null if the user cancels. */
	pick(): Promise<PickedFile | null>;
	/** Erases the app's own copies of what was shared or picked. */
	eraseCopies(): Promise<void>;
}
