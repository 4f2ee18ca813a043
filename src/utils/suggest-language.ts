import type { DeviceLocale } from '@/ports/device';
import { languageSchema } from '@common/contract';
import type { Language } from '@common/languages';

/** The first of the phone's languages that the app speaks. */
export function suggestLanguage({ languageCodes }: DeviceLocale): Language {
	return languageCodes.flatMap((code) => languageSchema.safeParse(code).data ?? [])[0] ?? 'en';
}
