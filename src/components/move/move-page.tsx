import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/frame/navigation';
import { useAttempt } from '@/components/frame/use-task';
import { BehindLock } from '@/components/journal/behind-lock';
import { Page } from '@/components/layout/page';
import { RestorePanel } from '@/components/move/restore-panel';
import { SavePanel } from '@/components/move/save-panel';
import { AppText } from '@/components/ui/app-text';
import { Note } from '@/components/ui/note';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useRestoring } from '@/hooks/use-restoring';
import { useStores } from '@/hooks/use-stores';

export function MovePage(): ReactElement {
	const { t } = useTranslation();
	const { moving } = useStores();
	const attempt = useAttempt();
	// Held outside the lock, which closes whenever the user steps out to note the code or find the file.
	const [madeCode, setMadeCode] = useState<string | null>(null);
	const restoring = useRestoring();

	return (
		<BehindLock>
			<Page title={t('move.title')} onBack={goBack}>
				<AppText className="px-1">{t('move.about')}</AppText>
				<RowGroup label={t('move.oldPhone')}>
					{madeCode === null ? (
						<Row
							icon="export"
							label={t('move.start')}
							onPress={() => attempt(() => moving.makeCode().then(setMadeCode))}
						/>
					) : (
						<SavePanel code={madeCode} />
					)}
				</RowGroup>
				<RowGroup label={t('move.newPhone')}>
					<Row icon="import" label={t('move.pick')} onPress={restoring.pick} />
					<RestorePanel restoring={restoring} />
				</RowGroup>
				<Note icon="info" text={t('move.afterwards')} className="pt-2" />
			</Page>
		</BehindLock>
	);
}
