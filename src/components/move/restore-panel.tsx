import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PillButton } from '@/components/ui/pill-button';
import { TextField } from '@/components/ui/text-field';
import { useStores } from '@/hooks/use-stores';
import { explainFailure } from '@/i18n/failures';
import type { Arrival } from '@/stores/moving';

interface RestorePanelProps {
	readonly file: Uint8Array;
	readonly code: string;
	readonly onChangeCode: (code: string) => void;
	readonly onRestored: (arrival: Arrival) => void;
}

export function RestorePanel({
	file,
	code,
	onChangeCode,
	onRestored,
}: RestorePanelProps): ReactElement {
	const { t } = useTranslation();
	const { moving } = useStores();
	const [progress, setProgress] = useState<number | null>(null);
	const [problem, setProblem] = useState('');

	async function handleRestore(): Promise<void> {
		if (progress !== null) return;
		setProgress(0);
		setProblem('');
		await moving
			.restore(file, code, setProgress)
			.then(onRestored, (error: unknown) => setProblem(explainFailure(t, error)));
		setProgress(null);
	}

	return (
		<View className="gap-3 px-4 pb-4">
			<TextField
				label={t('move.codeField')}
				value={code}
				onChangeText={onChangeCode}
				error={problem}
				autoCapitalize="characters"
				autoComplete="off"
				autoCorrect={false}
				autoFocus
				onSubmitEditing={handleRestore}
			/>
			<PillButton
				size="large"
				label={
					progress === null
						? t('move.restore')
						: t('move.restoring', { percent: Math.round(progress * 100) })
				}
				isPending={progress !== null}
				onPress={handleRestore}
			/>
			<AppText variant="small" tone="muted">
				{t('move.restoreDetail')}
			</AppText>
		</View>
	);
}
