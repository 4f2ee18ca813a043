import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { useStores } from '@/hooks/use-stores';
import { formatAge } from '@/i18n/dates';

const MINUTE_MS = 60_000;

interface PrayerAgeProps {
	readonly createdAt: string;
	readonly className?: string;
}

export function PrayerAge({ createdAt, className }: PrayerAgeProps): ReactElement {
	const { t } = useTranslation();
	const { identity, surroundings } = useStores();
	const language = useStore(identity, (state) => state.language);
	const now = useStore(surroundings, (state) => state.now);
	// Also covers a phone whose clock runs behind the server's.
	const isNew = now - Date.parse(createdAt) < MINUTE_MS;

	return (
		<AppText variant="caption" tone="muted" className={className}>
			{isNew ? t('common.justNow') : formatAge(createdAt, now, language)}
		</AppText>
	);
}
