import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TextLink } from '@/components/ui/text-link';
import { closeGaps, foldPrayer } from '@/utils/fold-prayer';

export function PrayerWords({ text }: { readonly text: string }): ReactElement {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);
	const whole = closeGaps(text);
	const opening = foldPrayer(whole);

	return (
		<View>
			{/* Clipped, or a tower of accents would draw over other cards. */}
			<AppText variant="prayer" className="overflow-hidden">
				{isOpen ? whole : (opening ?? whole)}
			</AppText>
			{opening !== null && (
				<View className="items-start">
					<TextLink
						label={t(isOpen ? 'common.readLess' : 'common.readMore')}
						isUnderlined
						onPress={() => setIsOpen(!isOpen)}
					/>
				</View>
			)}
		</View>
	);
}
