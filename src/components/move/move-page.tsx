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
import { useStores } from '@/hooks/use-stores';
import { explainFailure } from '@/i18n/failures';
import type { Arrival } from '@/stores/moving';

interface Outcome {
	readonly text: string;
	readonly isError?: boolean;
}

export function MovePage(): ReactElement {
	const { t } = useTranslation();
	const { moving } = useStores();
	const attempt = useAttempt();
	// Held outside the lock, which closes whenever the user steps out to note the code or find the file.
	const [madeCode, setMadeCode] = useState<string | null>(null);
	const [file, setFile] = useState<Uint8Array | null>(null);
	const [typedCode, setTypedCode] = useState('');
	const [outcome, setOutcome] = useState<Outcome | null>(null);

	function conclude(next: Outcome): void {
		setFile(null);
		setOutcome(next);
	}

	async function handlePick(): Promise<void> {
		try {
			const picked = await moving.pickFile();
			if (picked) setFile(picked);
			setOutcome(null);
		} catch (error) {
			conclude({ text: explainFailure(t, error), isError: true });
		}
	}

	function handleRestored({ entryCount: count, verdict }: Arrival): void {
		setTypedCode('');
		conclude({
			text:
				t('move.restored', { count }) +
				(verdict === 'adopted' ? '' : ` ${t(`move.${verdict}`)}`),
		});
	}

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
					<Row icon="import" label={t('move.pick')} onPress={handlePick} />
					{file && (
						<RestorePanel
							file={file}
							code={typedCode}
							onChangeCode={setTypedCode}
							onRestored={handleRestored}
						/>
					)}
					{outcome && (
						<Note
							icon={outcome.isError ? 'alert' : 'check'}
							tone={outcome.isError ? 'danger' : 'default'}
							text={outcome.text}
							isAlert
							className="gap-3 px-4 pb-4"
						/>
					)}
				</RowGroup>
			</Page>
		</BehindLock>
	);
}
