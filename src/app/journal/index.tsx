import type { ReactElement } from 'react';

import { BehindLock } from '@/components/journal/behind-lock';
import { JournalPage } from '@/components/journal/journal-page';

export default function JournalRoute(): ReactElement {
	return (
		<BehindLock>
			<JournalPage />
		</BehindLock>
	);
}
