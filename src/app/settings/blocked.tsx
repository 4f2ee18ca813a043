import type { ReactElement } from 'react';

import { SafetyListPage } from '@/components/settings/safety-list-page';

export default function BlockedRoute(): ReactElement {
	return <SafetyListPage list="blocks" />;
}
