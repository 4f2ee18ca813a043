import { useTranslation } from 'react-i18next';

import { countCharacters, findTextProblem } from '@common/text';

interface TextCheck {
	readonly counter: string;
	readonly isEmpty: boolean;
	/** Why the text cannot be saved. Being empty draws no remark. */
	readonly complaint: string | null;
}

export function useTextCheck(text: string, limit: number): TextCheck {
	const { t } = useTranslation();
	const length = countCharacters(text);
	const problem = findTextProblem(text, limit);
	const isEmpty = problem === 'empty';
	return {
		isEmpty,
		counter: t('common.counter', { length, limit }),
		complaint:
			problem === null || isEmpty ? null : t(`compose.${problem}`, { count: length - limit }),
	};
}
