import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useTask } from '@/components/frame/use-task';
import { Note } from '@/components/ui/note';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { useStores } from '@/hooks/use-stores';

export function JournalRows(): ReactElement {
	const { t } = useTranslation();
	const { lock, settings } = useStores();
	const { run } = useTask();
	const isLockOn = useStore(settings, (state) => state.lockOn);
	const [needsPasscode, setNeedsPasscode] = useState(false);
	const handleTurn = (isOn: boolean): Promise<void> =>
		run(async () => setNeedsPasscode((await lock.turn(isOn)) === 'noPasscode'));

	return (
		<RowGroup label={t('settings.yourJournal')}>
			<SwitchRow icon="lock" label={t('lock.switch')} isOn={isLockOn} onChange={handleTurn} />
			{needsPasscode && (
				<Note icon="info" text={t('lock.noPasscode')} isAlert className="gap-3 px-4 pb-4" />
			)}
			<Row
				icon="phone"
				label={t('move.title')}
				onPress={() => router.navigate('/settings/move')}
			/>
		</RowGroup>
	);
}
