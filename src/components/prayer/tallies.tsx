import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icons';
import type { Counts } from '@common/contract';

interface TallyProps {
	readonly icon: IconName;
	readonly name: string;
	readonly text?: string;
	readonly isLit?: boolean;
}

const Tally = memo(function Tally({ icon, name, text = name, isLit }: TallyProps): ReactElement {
	const tone = isLit ? 'candle' : 'muted';

	return (
		<View accessible role="img" aria-label={name} className="flex-row items-center gap-1.5">
			<Icon name={icon} size="inline" tone={tone} />
			<AppText variant="small" tone={tone}>
				{text}
			</AppText>
		</View>
	);
});

export function Tallies({ prayCount, candleCount, giftCount }: Omit<Counts, 'id'>): ReactElement {
	const { t } = useTranslation();

	return (
		<View className="shrink flex-row flex-wrap items-center gap-x-3 gap-y-1">
			<Tally icon="pray" name={t('prayer.praying', { count: prayCount })} />
			<Tally
				icon="candle"
				name={t('prayer.candles', { count: candleCount })}
				text={t('common.number', { value: candleCount })}
				isLit={candleCount > 0}
			/>
			{giftCount > 0 && (
				<Tally
					icon="gift"
					name={t('prayer.gifts', { count: giftCount })}
					text={t('common.number', { value: giftCount })}
				/>
			)}
		</View>
	);
}
