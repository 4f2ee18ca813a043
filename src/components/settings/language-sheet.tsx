import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAttempt } from '@/components/frame/use-task';
import { OptionList } from '@/components/ui/option-list';
import { Sheet } from '@/components/ui/sheet';
import { useCloseSheet } from '@/hooks/ui/use-close-sheet';
import { useStores } from '@/hooks/use-stores';
import { LANGUAGE_NAMES } from '@/i18n';
import { LANGUAGES } from '@common/languages';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

function LanguageOptions(): ReactElement {
	const { t } = useTranslation();
	const { identity } = useStores();
	const [attempt, close] = [useAttempt(), useCloseSheet()];
	const language = useStore(identity, (state) => state.language);

	return (
		<OptionList
			label={t('settings.language')}
			options={OPTIONS}
			value={language}
			onChange={(chosen) =>
				attempt(() => identity.chooseLanguage(chosen).then(() => close()))
			}
		/>
	);
}

export function LanguageSheet({ onClosed }: { readonly onClosed: () => void }): ReactElement {
	const { t } = useTranslation();

	return (
		<Sheet title={t('settings.language')} onClosed={onClosed}>
			<LanguageOptions />
		</Sheet>
	);
}
