import { useTranslation } from 'react-i18next';

import { useTask } from '@/components/frame/use-task';
import { useToaster } from '@/components/ui/toaster';
import { useStores } from '@/hooks/use-stores';

/** Restores purchases and says what came of it. */
export function useRestore(onRestored?: () => void): () => Promise<void> {
	const { t } = useTranslation();
	const { plus } = useStores();
	const toast = useToaster();
	const { run } = useTask();

	return () =>
		run(async () => {
			if (plus.getState().shop === 'absent')
				return toast({ message: t('plus.absent'), icon: 'info' });
			if (!(await plus.restore()))
				return toast({ message: t('plus.nothingToRestore'), icon: 'info' });
			toast({ message: t('plus.welcome') });
			onRestored?.();
		});
}
