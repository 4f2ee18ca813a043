import type { ReactElement } from 'react';

import { SafetyListPage } from '@/components/settings/safety-list-page';

export default function HiddenRoute(): ReactElement {
	return <SafetyListPage list="hides" />;
}
