import { memo, type ReactElement, useDeferredValue, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { useDates } from '@/hooks/use-dates';

/** Keeps the month before the chosen one in sight. */
const LEAD_IN = 120;
/** Enough to fill the strip. Years of older months follow once the entries are drawn. */
const FIRST_DRAWN = 6;

interface MonthChipProps {
	readonly month: string;
	readonly isSelected: boolean;
	readonly onChoose: (month: string) => void;
}

const MonthChip = memo(function MonthChip({
	month,
	isSelected,
	onChoose,
}: MonthChipProps): ReactElement {
	const { format } = useDates();
	return (
		<Chip
			label={format(month, 'shortMonth')}
			isSelected={isSelected}
			onPress={() => onChoose(month)}
		/>
	);
});

interface MonthStripProps {
	readonly months: readonly string[];
	readonly current: string;
	readonly onChoose: (month: string) => void;
}

export function MonthStrip({ months, current, onChoose }: MonthStripProps): ReactElement {
	const strip = useRef<ScrollView>(null);
	const offsets = useRef(new Map<string, number>());
	const isWhole = useDeferredValue(true, false);

	useEffect(() => {
		strip.current?.scrollTo({
			x: Math.max(0, (offsets.current.get(current) ?? 0) - LEAD_IN),
			animated: false,
		});
	}, [current]);

	return (
		<View>
			<ScrollView
				ref={strip}
				horizontal
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
				contentContainerClassName="gap-2 px-4 py-2"
			>
				{(isWhole ? months : months.slice(0, FIRST_DRAWN)).map((month) => (
					<View
						key={month}
						onLayout={({ nativeEvent }) =>
							offsets.current.set(month, nativeEvent.layout.x)
						}
					>
						<MonthChip
							month={month}
							isSelected={month === current}
							onChoose={onChoose}
						/>
					</View>
				))}
			</ScrollView>
		</View>
	);
}
