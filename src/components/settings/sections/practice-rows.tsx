import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAttempt } from '@/components/frame/use-task';
import { ReminderControls } from '@/components/rhythm/reminder-controls';
import { LanguageSheet } from '@/components/settings/language-sheet';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { MAX_GOAL, MIN_GOAL } from '@/constants/limits';
import { useDates } from '@/hooks/use-dates';
import { useStores } from '@/hooks/use-stores';
import { LANGUAGE_NAMES } from '@/i18n';

function GoalStepper(): ReactElement {
	const { t } = useTranslation();
	const { settings } = useStores();
	const attempt = useAttempt();
	const goal = useStore(settings, (state) => state.goal);

	return (
		<Stepper
			label={t('settings.goal')}
			value={String(goal)}
			decreaseLabel={t('settings.lowerGoal')}
			increaseLabel={t('settings.raiseGoal')}
			canDecrease={goal > MIN_GOAL}
			canIncrease={goal < MAX_GOAL}
			onDecrease={() => attempt(() => settings.change({ goal: goal - 1 }))}
			onIncrease={() => attempt(() => settings.change({ goal: goal + 1 }))}
		/>
	);
}

/** Asks for the permission the first time. After that only the phone's settings can change it. */
function NoticesRow(): ReactElement {
	const { t } = useTranslation();
	const { notifying, ports, settings } = useStores();
	const attempt = useAttempt();
	const permission = useStore(notifying, (state) => state.permission);
	const isOn = useStore(settings, (state) => state.hasAskedToNotify) && permission === 'granted';
	const canAsk = !isOn && permission !== 'denied';

	return (
		<Row
			icon="pray"
			label={t('settings.notices')}
			detail={t('settings.noticesDetail')}
			value={t(isOn ? 'common.on' : 'common.off')}
			onPress={() =>
				attempt(() =>
					canAsk ? notifying.askPermission() : ports.notifications.openSystemSettings(),
				)
			}
		/>
	);
}

export function PracticeRows(): ReactElement {
	const { t } = useTranslation();
	const { identity, ports, settings } = useStores();
	const { formatTime } = useDates();
	const language = useStore(identity, (state) => state.language);
	const { reminderOn, reminderTime } = useStore(settings);
	const [sheet, setSheet] = useState<'language' | 'reminder' | null>(null);
	const handleClosed = (): void => setSheet(null);

	return (
		<RowGroup label={t('settings.practice')}>
			<Row
				icon="language"
				label={t('settings.language')}
				value={LANGUAGE_NAMES[language]}
				onPress={() => setSheet('language')}
			/>
			<Row icon="goal" label={t('settings.goal')} trailing={<GoalStepper />} />
			<Row
				icon="bell"
				label={t('reminder.title')}
				value={reminderOn ? formatTime(reminderTime) : t('common.off')}
				onPress={() => setSheet('reminder')}
			/>
			{ports.push && <NoticesRow />}
			{sheet === 'language' && <LanguageSheet onClosed={handleClosed} />}
			{sheet === 'reminder' && (
				<Sheet
					title={t('reminder.title')}
					description={t('reminder.detail')}
					onClosed={handleClosed}
				>
					<ReminderControls />
				</Sheet>
			)}
		</RowGroup>
	);
}
