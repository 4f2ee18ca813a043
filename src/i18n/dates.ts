import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';

import type { Language } from '@common/languages';

const LOCALES = { en: enUS, es, fr };

const PATTERNS = {
	full: 'd MMMM yyyy',
	day: 'd MMMM',
	shortDay: 'd MMM',
	month: 'LLLL yyyy',
	shortMonth: 'LLL yyyy',
	time24: 'HH:mm',
	time12: 'h:mm a',
};

export type DateStyle = keyof typeof PATTERNS;

const SPANISH_PATTERNS = {
	...PATTERNS,
	full: "d 'de' MMMM 'de' yyyy",
	day: "d 'de' MMMM",
	month: "LLLL 'de' yyyy",
};

export function formatDate(moment: Date | string, style: DateStyle, language: Language): string {
	const pattern = (language === 'es' ? SPANISH_PATTERNS : PATTERNS)[style];
	// French says "1er mai", but "2 mai".
	const isOrdinal = language === 'fr' && new Date(moment).getDate() === 1;
	return format(moment, isOrdinal ? pattern.replace(/^d /, 'do ') : pattern, {
		locale: LOCALES[language],
	});
}

export function formatAge(moment: string, now: number, language: Language): string {
	return formatDistanceStrict(moment, now, {
		addSuffix: true,
		roundingMethod: 'floor',
		locale: LOCALES[language],
	});
}
