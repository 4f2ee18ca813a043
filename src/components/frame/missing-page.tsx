import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, goToWall } from '@/components/frame/navigation';
import { Page } from '@/components/layout/page';
import { PillButton } from '@/components/ui/pill-button';
import { Placeholder } from '@/components/ui/placeholder';

export function MissingPage(): ReactElement {
	const { t } = useTranslation();

	return (
		<Page onBack={goBack}>
			<Placeholder
				icon="moon"
				title={t('trouble.notFound')}
				description={t('trouble.notFoundDetail')}
			>
				<PillButton label={t('common.toWall')} size="large" onPress={goToWall} />
			</Placeholder>
		</Page>
	);
}
