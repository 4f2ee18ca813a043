import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAttempt, useTask } from '@/components/frame/use-task';
import { AppText } from '@/components/ui/app-text';
import { PillButton } from '@/components/ui/pill-button';
import { useToaster } from '@/components/ui/toaster';
import { useStores } from '@/hooks/use-stores';

/** The code comes first, so that no file exists whose code was never seen. */
export function SavePanel({ code }: { readonly code: string }): ReactElement {
	const { t } = useTranslation();
	const { moving, ports } = useStores();
	const [attempt, toast] = [useAttempt(), useToaster()];
	const { run, isPending } = useTask();
	const groups = code.split('-');
	const spelled = groups.map((group) => [...group].join(' ')).join(', ');
	const handleCopy = (): Promise<void> =>
		attempt(() => ports.device.copyText(code).then(() => toast({ message: t('move.copied') })));

	return (
		<View className="gap-3 p-4">
			<AppText variant="lead" isMedium>
				{t('move.code')}
			</AppText>
			<View
				accessible
				role="img"
				aria-label={spelled}
				testID="move-code"
				className="flex-row flex-wrap justify-center gap-y-2 rounded-xl bg-inset px-1 py-3"
			>
				{groups.map((group, index) => (
					<AppText
						key={index}
						variant="lead"
						tone="candle"
						isMedium
						className="min-w-1/4 px-1 text-center"
					>
						{group}
					</AppText>
				))}
			</View>
			<AppText variant="small" tone="muted">
				{t('move.codeDetail')}
			</AppText>
			<PillButton variant="glass" icon="copy" label={t('move.copy')} onPress={handleCopy} />
			<PillButton
				size="large"
				icon="export"
				label={t('move.share')}
				isPending={isPending}
				onPress={() => run(() => moving.shareFile(code))}
			/>
		</View>
	);
}
