import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Note } from '@/components/ui/note';
import { PillButton } from '@/components/ui/pill-button';
import { TextField } from '@/components/ui/text-field';
import type { Restoring } from '@/hooks/use-restoring';
import { explainFailure } from '@/i18n/failures';

export function RestorePanel({
	restoring,
}: {
	readonly restoring: Restoring;
}): ReactElement | null {
	const { t } = useTranslation();
	const { file, code, progress, error, arrival } = restoring;
	const problem = error === null ? '' : explainFailure(t, error);

	if (arrival) {
		const caveat = arrival.verdict === 'adopted' ? '' : ` ${t(`move.${arrival.verdict}`)}`;
		const text = t('move.restored', { count: arrival.entryCount }) + caveat;
		return <Note icon="check" text={text} isAlert className="gap-3 px-4 pb-4" />;
	}
	if (!file) {
		return problem === '' ? null : (
			<Note icon="alert" tone="danger" text={problem} isAlert className="mx-4 mb-4" />
		);
	}

	return (
		<View className="gap-3 px-4 pb-4">
			<TextField
				label={t('move.codeField')}
				value={code}
				onChangeText={restoring.setCode}
				error={problem}
				autoCapitalize="characters"
				autoComplete="off"
				autoCorrect={false}
				autoFocus
				returnKeyType="go"
				onSubmitEditing={restoring.restore}
			/>
			<PillButton
				size="large"
				label={
					progress === null
						? t('move.restore')
						: t('move.restoring', { percent: Math.round(progress * 100) })
				}
				isPending={progress !== null}
				onPress={restoring.restore}
			/>
			<AppText variant="small" tone="muted">
				{t('move.restoreDetail')}
			</AppText>
		</View>
	);
}
