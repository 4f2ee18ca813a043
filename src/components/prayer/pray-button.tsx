import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAttempt } from '@/components/frame/use-task';
import { Glow } from '@/components/ui/glow';
import { PillButton } from '@/components/ui/pill-button';
import { Tag } from '@/components/ui/tag';
import { useIsSlow } from '@/hooks/use-is-slow';
import type { PrayState } from '@/hooks/use-pray-state';
import { useStores } from '@/hooks/use-stores';
import type { Prayer } from '@common/contract';

interface PrayButtonProps {
	readonly prayer: Prayer;
	readonly status: PrayState['status'];
	readonly isLarge?: boolean;
}

export function PrayButton({ prayer, status, isLarge }: PrayButtonProps): ReactElement {
	const { t } = useTranslation();
	const { praying } = useStores();
	const attempt = useAttempt();
	const [taps, setTaps] = useState(0);
	// The glow starts clear, so the answer to the tap need not wait for it.
	const glows = useDeferredValue(taps);
	const isSlow = useIsSlow(status === 'pending');
	if (status === 'own') return <Tag label={t('prayer.yours')} />;

	const isDone = status === 'prayed' || status === 'pending';
	const restingVariant = isLarge ? 'primary' : 'glass';

	function handlePress(): void {
		setTaps(taps + 1);
		void attempt(() => praying.pray(prayer));
	}

	return (
		<View>
			{glows > 0 && <Glow key={glows} />}
			<PillButton
				label={t(isDone ? 'prayer.prayed' : 'prayer.pray')}
				icon={isDone ? 'check' : 'pray'}
				variant={isDone ? 'candle' : restingVariant}
				size={isLarge ? 'large' : 'regular'}
				isDisabled={status !== 'open'}
				isPending={isSlow}
				onPress={handlePress}
			/>
		</View>
	);
}
