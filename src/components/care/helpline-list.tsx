import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useOpenUrl } from '@/components/frame/use-open-url';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { HELPLINE_DIRECTORY, HELPLINES } from '@/constants/helplines';
import { useStores } from '@/hooks/use-stores';

interface ContactProps {
	readonly text: string;
	readonly detail: string;
	readonly action: string;
	readonly url: string;
}

function Contact({ text, detail, action, url }: ContactProps): ReactElement {
	const openUrl = useOpenUrl();

	return (
		<View className="flex-row items-center gap-3">
			<View className="flex-1">
				{/* Selectable, since a phone may refuse to dial a number such as *4141. */}
				<AppText variant="lead" isMedium selectable>
					{text}
				</AppText>
				<AppText variant="small" tone="muted">
					{detail}
				</AppText>
			</View>
			<IconButton
				icon={url.startsWith('tel:') ? 'call' : 'link'}
				variant="glass"
				label={action}
				onPress={() => openUrl(url)}
			/>
		</View>
	);
}

/** The lines for the phone's region with the worldwide directory, or those of every other region. */
export function HelplineList({
	isElsewhere = false,
}: {
	readonly isElsewhere?: boolean;
}): ReactElement {
	const { t } = useTranslation();
	const home = useStore(useStores().surroundings, ({ locale }) => locale.region);
	const lines = HELPLINES.filter(({ region }) => (region !== home) === isElsewhere);

	return (
		<View className="gap-3">
			{lines.map(({ region, place = region, number, remark }) => (
				<Contact
					key={region + number}
					text={number}
					detail={t(`places.${place}`) + (remark ? ` · ${t(`care.${remark}`)}` : '')}
					action={t('care.call', { number })}
					url={`tel:${number.replace(/[ -]/g, '')}`}
				/>
			))}
			{!isElsewhere && (
				<Contact
					text={HELPLINE_DIRECTORY}
					detail={t('care.anywhere')}
					action={t('care.directory')}
					url={`https://${HELPLINE_DIRECTORY}`}
				/>
			)}
		</View>
	);
}
