// Hermes has no Intl.PluralRules, and without it French zero would take the English plural.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@common/languages';

import { en, type Messages } from './en';
import { es } from './es';
import { fr } from './fr';

declare module 'i18next' {
	interface CustomTypeOptions {
		resources: { translation: Messages };
	}
}

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Readonly<Record<Language, string>> = {
	en: 'English',
	es: 'Español',
	fr: 'Français',
};

export const i18n = createInstance();

void i18n.init({
	lng: 'en',
	initAsync: false,
	resources: { en: { translation: en }, es: { translation: es }, fr: { translation: fr } },
	// Nothing is drawn as HTML.
	interpolation: { escapeValue: false },
});

/** For words that are not on a screen: notifications, files and system prompts. */
export function translator(language: Language): TFunction {
	return i18n.getFixedT(language);
}
