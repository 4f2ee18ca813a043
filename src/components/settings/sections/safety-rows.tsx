import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useStores } from '@/hooks/use-stores';

export function SafetyRows(): ReactElement {
	const { t } = useTranslation();
	const { safety } = useStores();
	const rows = [
		{
			list: 'hides',
			icon: 'hide',
			path: '/settings/hidden',
			value: useStore(safety.hides).byId.size,
		},
		{
			list: 'blocks',
			icon: 'block',
			path: '/settings/blocked',
			value: useStore(safety.blocks).byId.size,
		},
		{
			list: 'reports',
			icon: 'report',
			path: '/settings/reports',
			value: useStore(safety.reports).byId.size,
		},
	] as const;

	return (
		<RowGroup label={t('settings.safety')}>
			{rows.map(({ list, icon, path, value }) => (
				<Row
					key={list}
					icon={icon}
					label={t(`${list}.title`)}
					value={t('common.number', { value })}
					onPress={() => router.navigate(path)}
				/>
			))}
			<Row
				icon="help"
				label={t('care.helplines')}
				onPress={() => router.navigate('/about/helplines')}
			/>
		</RowGroup>
	);
}
