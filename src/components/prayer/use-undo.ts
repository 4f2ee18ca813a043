import { useTranslation } from 'react-i18next';

import { useAttempt } from '@/components/frame/use-task';
import { useStores } from '@/hooks/use-stores';
import type { SafetyList } from '@/stores/safety';

/** Undoes a hide, block or report, and says so if it could not. */
export function useUndo(): (list: SafetyList, id: string) => Promise<void> {
	const { t } = useTranslation();
	const { safety } = useStores();
	const attempt = useAttempt();
	return (list, id) =>
		attempt(() => safety.undo(list, id), list === 'reports' ? t('reports.notUndone') : '');
}
