/** A reason not to start that the operator can mend. Its message says how. */
export class StartupFailure extends Error {}

export function exitWithFailure(error: unknown): never {
	console.error(error instanceof StartupFailure ? `Vela cannot start.\n${error.message}` : error);
	process.exit(1);
}

export function readErrorCode(error: unknown): string | undefined {
	return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}
