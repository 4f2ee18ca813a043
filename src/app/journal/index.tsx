import { type ReactElement, useState } from 'react';

import { BehindLock } from '@/components/journal/behind-lock';
import { JournalPage } from '@/components/journal/journal-page';

export default function JournalRoute(): ReactElement {
	// Held outside the lock, which closes on Android while the store's sheet is up.
	const [isExporting, setIsExporting] = useState(false);

	return (
		<BehindLock>
			<JournalPage isExporting={isExporting} onExportingChange={setIsExporting} />
		</BehindLock>
	);
}
