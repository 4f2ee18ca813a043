import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTask } from '@/components/frame/use-task';
import { ClosedShop } from '@/components/plus/closed-shop';
import { useRestore } from '@/components/plus/use-restore';
import { OptionList } from '@/components/ui/option-list';
import { PillButton } from '@/components/ui/pill-button';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { TextLink } from '@/components/ui/text-link';
import { useToaster } from '@/components/ui/toaster';
import { useCloseSheet } from '@/hooks/ui/use-close-sheet';
import { usePrices } from '@/hooks/use-prices';
import { useStores } from '@/hooks/use-stores';
import type { PlanId } from '@/ports/billing';

const PLANS: readonly PlanId[] = ['plus_yearly', 'plus_monthly'];

interface OfferProps {
	/** Goes ahead with what was asked for, once the sheet has closed. */
	readonly onJoined?: () => void;
}

function Offer({ onJoined }: OfferProps): ReactElement {
	const { t } = useTranslation();
	const { plus } = useStores();
	const [close, toast, prices] = [useCloseSheet(), useToaster(), usePrices()];
	const handleRestore = useRestore(() => close(onJoined));
	const { run, isPending } = useTask();
	const [chosen, setChosen] = useState<PlanId | null>(null);
	const options = PLANS.filter((id) => prices.has(id)).map((value) => ({
		value,
		label: t(`plus.${value}`),
		detail: t(`plus.${value}Detail`),
		trailingText: prices.get(value),
	}));
	const plan = chosen ?? options[0]?.value;

	async function join(id: PlanId): Promise<void> {
		if (await plus.join(id)) close(onJoined);
		else close(() => toast({ message: t('plus.pending'), icon: 'clock' }));
	}

	return (
		<>
			<View>
				<Row icon="palette" label={t('plus.backdrops')} />
				<Row icon="export" label={t('plus.export')} />
				<Row icon="chart" label={t('plus.insights')} />
			</View>
			{plan ? (
				<>
					<OptionList
						label={t('plus.plan')}
						options={options}
						value={plan}
						onChange={setChosen}
					/>
					<PillButton
						size="large"
						label={t('plus.subscribe')}
						isPending={isPending}
						onPress={() => run(() => join(plan))}
					/>
				</>
			) : (
				<ClosedShop />
			)}
			<View className="flex-row flex-wrap justify-center gap-x-5">
				<TextLink label={t('plus.restore')} onPress={handleRestore} />
				{(['terms', 'privacy'] as const).map((topic) => (
					<TextLink
						key={topic}
						label={t(`${topic}.title`)}
						onPress={() => close(() => router.navigate(`/about/${topic}`))}
					/>
				))}
			</View>
		</>
	);
}

export function PaywallSheet({
	onJoined,
	onClosed,
}: OfferProps & { readonly onClosed: () => void }): ReactElement {
	const { t } = useTranslation();

	return (
		<Sheet title={t('plus.title')} description={t('plus.detail')} onClosed={onClosed}>
			<Offer onJoined={onJoined} />
		</Sheet>
	);
}
