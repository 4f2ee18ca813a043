import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTask } from '@/components/frame/use-task';
import { Prompt } from '@/components/ui/prompt';
import { useToaster } from '@/components/ui/toaster';
import type { Erasure } from '@/stores/journal';

interface DeletePrayerPromptProps {
	readonly isPublic: boolean;
	readonly onDelete: () => Promise<Erasure>;
	readonly onClosed: () => void;
}

export function DeletePrayerPrompt({
	isPublic,
	onDelete,
	onClosed,
}: DeletePrayerPromptProps): ReactElement {
	const { t } = useTranslation();
	const toast = useToaster();
	const { run, isPending } = useTask();

	async function handleConfirm(): Promise<void> {
		await run(
			async () => toast({ message: t(`prayer.${await onDelete()}`) }),
			t('prayer.notErased'),
		);
		onClosed();
	}

	return (
		<Prompt
			title={t('prayer.deleteTitle')}
			description={t(isPublic ? 'prayer.deletePublic' : 'prayer.deletePrivate')}
			confirmLabel={t('common.delete')}
			isDanger
			isPending={isPending}
			onConfirm={handleConfirm}
			onCancel={onClosed}
		/>
	);
}
