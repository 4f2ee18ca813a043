export interface UnlockPrompt {
	readonly message: string;
	readonly cancelLabel: string;
}

export interface Lock {
	/** Whether the phone has a passcode, with or without a face or fingerprint. */
	hasPasscode(): Promise<boolean>;
	/** Asks for face, fingerprint or passcode. */
	confirmOwner(prompt: UnlockPrompt): Promise<boolean>;
	/** Keeps the app's content out of the app switcher. */
	setSwitcherCover(isOn: boolean): Promise<void>;
}
