import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useTask } from '@/components/frame/use-task';
import { ClosedShop } from '@/components/plus/closed-shop';
import type { IconName } from '@/components/ui/icons';
import { OptionList } from '@/components/ui/option-list';
import { PillButton } from '@/components/ui/pill-button';
import { Sheet } from '@/components/ui/sheet';
import { useToaster } from '@/components/ui/toaster';
import { useCloseSheet } from '@/hooks/ui/use-close-sheet';
import { usePrices } from '@/hooks/use-prices';
import { useStores } from '@/hooks/use-stores';
import { findUnspent } from '@/stores/offerings';
import { OFFERING_KINDS, type OfferingKind } from '@common/contract';

const ICONS: Readonly<Record<OfferingKind, IconName>> = {
	candle: 'candle',
	gift1: 'flower',
	gift2: 'dove',
	gift3: 'star',
};

interface OfferingFormProps {
	readonly prayerId: string;
	readonly firstChoice: OfferingKind;
}

function OfferingForm({ prayerId, firstChoice }: OfferingFormProps): ReactElement {
	const { t } = useTranslation();
	const { offerings } = useStores();
	const [close, toast, prices] = [useCloseSheet(), useToaster(), usePrices()];
	const { byId } = useStore(offerings);
	const { run, isPending } = useTask();
	const [choice, setChoice] = useState(firstChoice);
	const options = OFFERING_KINDS.map((value) => ({
		value,
		icon: ICONS[value],
		label: t(`offering.${value}`),
		detail: t(value === 'candle' ? 'offering.candleDetail' : 'prayer.gift'),
		trailingText: findUnspent(byId.values(), value) ? t('offering.paid') : prices.get(value),
	})).filter(({ trailingText }) => trailingText !== undefined);
	const chosen = options.find(({ value }) => value === choice) ?? options[0];
	if (!chosen) return <ClosedShop />;

	async function give(kind: OfferingKind): Promise<void> {
		const outcome = await offerings.give(prayerId, kind);
		const message = t(outcome === 'pending' ? 'plus.pending' : `offering.${outcome}`);
		close(() => toast({ message, icon: ICONS[kind] }));
	}

	return (
		<>
			<OptionList
				label={t('offering.title')}
				options={options}
				value={chosen.value}
				onChange={setChoice}
			/>
			<PillButton
				size="large"
				label={t(chosen.value === 'candle' ? 'offering.light' : 'offering.give', {
					price: chosen.trailingText,
				})}
				isPending={isPending}
				onPress={() => run(() => give(chosen.value))}
			/>
		</>
	);
}

export function OfferingSheet({
	onClosed,
	...form
}: OfferingFormProps & { readonly onClosed: () => void }): ReactElement {
	const { t } = useTranslation();

	return (
		<Sheet title={t('offering.title')} description={t('offering.detail')} onClosed={onClosed}>
			<OfferingForm {...form} />
		</Sheet>
	);
}
