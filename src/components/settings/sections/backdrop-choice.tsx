import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAttempt } from '@/components/frame/use-task';
import { PaywallSheet } from '@/components/plus/paywall-sheet';
import { BackdropSwatch } from '@/components/ui/backdrop-swatch';
import { GroupLabel } from '@/components/ui/group-label';
import { type Backdrop, BACKDROPS } from '@/constants/backdrops';
import { useStores } from '@/hooks/use-stores';

export function BackdropChoice(): ReactElement {
	const { t } = useTranslation();
	const { settings } = useStores();
	const attempt = useAttempt();
	const { theme, plusActive } = useStore(settings);
	const [wanted, setWanted] = useState<Backdrop | null>(null);
	const choose = (backdrop: Backdrop): Promise<void> =>
		attempt(() => settings.change({ theme: backdrop }));

	return (
		<View className="gap-2">
			<GroupLabel>{t('settings.backdrop')}</GroupLabel>
			<View
				role="radiogroup"
				aria-label={t('settings.backdrop')}
				className="flex-row flex-wrap gap-2"
			>
				{BACKDROPS.map((backdrop) => {
					const name = t(`backdrops.${backdrop}`);
					const isLocked = !plusActive && backdrop !== 'aurora';
					return (
						<BackdropSwatch
							key={backdrop}
							backdrop={backdrop}
							label={name}
							accessibleName={
								isLocked ? t('settings.lockedBackdrop', { name }) : name
							}
							isSelected={backdrop === theme}
							isLocked={isLocked}
							onPress={() => (isLocked ? setWanted(backdrop) : choose(backdrop))}
						/>
					);
				})}
			</View>
			{wanted && (
				<PaywallSheet onJoined={() => choose(wanted)} onClosed={() => setWanted(null)} />
			)}
		</View>
	);
}
