import type { ReactElement } from 'react';

import { AppText } from './app-text';

export function GroupLabel({ children }: { readonly children: string }): ReactElement {
	return (
		<AppText variant="label" role="heading" aria-level={2} className="px-1 pt-2 text-soft">
			{children}
		</AppText>
	);
}
