import type { ReactElement } from 'react';

import { useCloseSheet } from '@/hooks/ui/use-close-sheet';

import { RowLayout, type RowWords } from './row-layout';
import { Touchable } from './touchable';

interface SheetActionProps extends RowWords {
	/** Called once the sheet has closed. */
	readonly onPress: () => void;
}

export function SheetAction({ onPress, ...words }: SheetActionProps): ReactElement {
	const close = useCloseSheet();

	return (
		<Touchable
			role="button"
			onPress={() => close(onPress)}
			className="focus-inside rounded-2xl"
		>
			<RowLayout {...words} />
		</Touchable>
	);
}
