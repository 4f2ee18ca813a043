import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarePage } from '@/components/frame/bare-page';
import { FirstFrame } from '@/components/frame/first-frame';
import { Shell } from '@/components/layout/shell';
import { PillButton } from '@/components/ui/pill-button';
import { Placeholder } from '@/components/ui/placeholder';

/** Needs no store, since one of them may be what failed. */
export function CrashPage({ retry }: { readonly retry: () => Promise<void> }): ReactElement {
	const { t } = useTranslation();

	return (
		<Shell backdrop="aurora" isStill>
			<FirstFrame />
			<BarePage>
				<Placeholder
					icon="alert"
					title={t('trouble.crash')}
					description={t('trouble.crashDetail')}
				>
					<PillButton label={t('common.retry')} size="large" onPress={retry} />
				</Placeholder>
			</BarePage>
		</Shell>
	);
}
