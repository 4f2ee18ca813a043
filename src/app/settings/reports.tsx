import type { ReactElement } from 'react';

import { SafetyListPage } from '@/components/settings/safety-list-page';

export default function ReportsRoute(): ReactElement {
	return <SafetyListPage list="reports" />;
}
