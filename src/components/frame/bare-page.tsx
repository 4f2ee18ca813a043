import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Column } from '@/components/layout/column';

/** A centred page with nowhere to go back to. */
export function BarePage({ children }: { readonly children: ReactNode }): ReactElement {
	return (
		<ScrollView contentContainerClassName="grow">
			<Column className="grow justify-center px-4 pt-safe-offset-4 pb-safe-offset-6 xs:px-8">
				{children}
			</Column>
		</ScrollView>
	);
}
