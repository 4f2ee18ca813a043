import type { ErrorCode } from '@common/contract';

export type FailureCode =
	| ErrorCode
	| 'unreachable'
	| 'abandoned'
	| 'not_saved'
	| 'identity_unreadable'
	| 'cannot_open'
	| 'store_unavailable'
	| 'purchase_cancelled'
	| 'purchase_failed'
	| 'code_incomplete'
	| 'code_wrong'
	| 'file_foreign'
	| 'file_damaged'
	| 'file_newer'
	| 'file_too_large';

/** Something that went wrong in a way that the app has words for. */
export class Failure extends Error {
	readonly code: FailureCode;

	constructor(code: FailureCode, options?: ErrorOptions) {
		super(code, options);
		this.code = code;
	}
}

export function isFailure(error: unknown, ...codes: readonly FailureCode[]): boolean {
	return error instanceof Failure && codes.includes(error.code);
}

/** For `catch`: gives a port's own error a code. */
export function failAs(code: FailureCode): (cause: unknown) => never {
	return (cause) => {
		throw new Failure(code, { cause });
	};
}

/** For `catch`, on background work that runs again at the next launch, foreground or reconnect. */
export function leaveForNextTime(): void {}
