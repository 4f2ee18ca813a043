import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PrayButton } from '@/components/prayer/pray-button';
import { PrayerAge } from '@/components/prayer/prayer-age';
import { AppText } from '@/components/ui/app-text';
import { FadeIn } from '@/components/ui/fade-in';
import { PillButton } from '@/components/ui/pill-button';
import { OfflineBanner } from '@/components/wall/offline-banner';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { usePrayState } from '@/hooks/use-pray-state';
import { useStores } from '@/hooks/use-stores';
import { closeGaps } from '@/utils/fold-prayer';
import type { Prayer } from '@common/contract';

/** Long enough to see the glow. */
const LINGER_MS = 700;

export function QuietPrayer({ prayer }: { readonly prayer: Prayer }): ReactElement {
	const { t } = useTranslation();
	const { quietTime } = useStores();
	const { status, prayCount } = usePrayState(prayer);
	const ownShare = status === 'pending' || status === 'prayed' ? 1 : 0;
	useAnnouncement(prayer.text);

	useEffect(() => {
		if (status !== 'prayed') return;
		const timer = setTimeout(() => quietTime.advance(prayer.id), LINGER_MS);
		return () => clearTimeout(timer);
	}, [status, prayer.id, quietTime]);

	return (
		<>
			<OfflineBanner />
			<FadeIn key={prayer.id} isAnimated className="grow justify-center pb-10">
				<View role="article" className="gap-4 px-2 py-4">
					<AppText variant="label" className="text-center text-soft">
						{prayCount > ownShare
							? t('prayer.praying', { count: prayCount })
							: t('quietTime.first')}
					</AppText>
					<AppText variant="prayerLarge" className="overflow-hidden text-center">
						{closeGaps(prayer.text)}
					</AppText>
					<PrayerAge createdAt={prayer.createdAt} className="text-center text-soft" />
				</View>
			</FadeIn>
			<View className="gap-2 px-4">
				<PrayButton prayer={prayer} status={status} isLarge />
				<PillButton
					variant="ghost"
					label={t('quietTime.skip')}
					isDisabled={status === 'pending'}
					onPress={() => quietTime.advance(prayer.id)}
				/>
			</View>
		</>
	);
}
