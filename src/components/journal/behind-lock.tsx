import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { goBack } from '@/components/frame/navigation';
import { useAttempt } from '@/components/frame/use-task';
import { Page } from '@/components/layout/page';
import { PillButton } from '@/components/ui/pill-button';
import { Placeholder } from '@/components/ui/placeholder';
import { useStableCallback } from '@/hooks/ui/use-stable-callback';
import { useStores } from '@/hooks/use-stores';

/** Mounts its children only while the journal is open. It asks once, on arrival, and then on a tap. */
export function BehindLock({ children }: { readonly children: ReactNode }): ReactNode {
	const { t } = useTranslation();
	const { lock } = useStores();
	const attempt = useAttempt();
	const isLocked = useStore(lock, (state) => state.isLocked);
	const handleUnlock = useStableCallback(() => void attempt(lock.unlock));

	useEffect(() => handleUnlock(), [handleUnlock]);
	if (!isLocked) return children;

	return (
		<Page onBack={goBack}>
			<Placeholder icon="lock" title={t('lock.title')} description={t('lock.detail')}>
				<PillButton
					icon="unlock"
					size="large"
					label={t('lock.unlock')}
					onPress={handleUnlock}
				/>
			</Placeholder>
		</Page>
	);
}
