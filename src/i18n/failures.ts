import type { TFunction } from 'i18next';

import { Failure } from '@/utils/failure';

import { en, type Messages } from './en';

function hasWords(code: string): code is keyof Messages['errors'] {
	return code in en.errors;
}

/** The one place where an error becomes words. */
export function explainFailure(t: TFunction, error: unknown): string {
	const code: string = error instanceof Failure ? error.code : '';
	return t(`errors.${hasWords(code) ? code : 'unexpected'}`);
}
