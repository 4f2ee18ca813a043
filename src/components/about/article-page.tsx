import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/frame/navigation';
import { Page } from '@/components/layout/page';
import { AppText } from '@/components/ui/app-text';
import { Glass } from '@/components/ui/glass';

export function ArticlePage({
	topic,
}: {
	readonly topic: 'rules' | 'terms' | 'privacy';
}): ReactElement {
	const { t } = useTranslation();

	return (
		<Page title={t(`${topic}.title`)} onBack={goBack}>
			{t(`${topic}.parts`, { returnObjects: true }).map(({ heading, body }) => (
				<Glass key={heading} className="gap-1 p-4">
					<AppText variant="lead" isMedium role="heading" aria-level={2}>
						{heading}
					</AppText>
					<AppText tone="muted">{body}</AppText>
				</Glass>
			))}
		</Page>
	);
}
