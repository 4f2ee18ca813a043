import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAttempt, useTask } from '@/components/frame/use-task';
import { AppText } from '@/components/ui/app-text';
import { Note } from '@/components/ui/note';
import { PillButton } from '@/components/ui/pill-button';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Stepper } from '@/components/ui/stepper';
import { SwitchRow } from '@/components/ui/switch-row';
import { useDates } from '@/hooks/use-dates';
import { useStores } from '@/hooks/use-stores';
import { turnTime } from '@/utils/time-of-day';

const MINUTE_STEP = 5;

function TimeDials({ time }: { readonly time: string }): ReactElement {
	const { t } = useTranslation();
	const { settings } = useStores();
	const attempt = useAttempt();
	const [hour = '', minute = '', period] = useDates().formatTime(time).split(/[: ]/);
	const turn = (hours: number, minutes: number) => (): Promise<void> =>
		attempt(() => settings.change({ reminderTime: turnTime(time, hours, minutes) }));

	return (
		<View className="flex-row items-center justify-center gap-2 pb-4">
			<Stepper
				isLarge
				label={t('reminder.hour')}
				value={hour}
				decreaseLabel={t('reminder.hourEarlier')}
				increaseLabel={t('reminder.hourLater')}
				onDecrease={turn(-1, 0)}
				onIncrease={turn(1, 0)}
			/>
			<AppText aria-hidden variant="figure">
				:
			</AppText>
			<Stepper
				isLarge
				label={t('reminder.minute')}
				value={minute}
				decreaseLabel={t('reminder.minutesEarlier')}
				increaseLabel={t('reminder.minutesLater')}
				onDecrease={turn(0, -MINUTE_STEP)}
				onIncrease={turn(0, MINUTE_STEP)}
			/>
			{period !== undefined && <AppText variant="lead">{period}</AppText>}
		</View>
	);
}

/** The same on Rhythm and in Settings. */
export function ReminderControls(): ReactElement {
	const { t } = useTranslation();
	const { notifying, ports, settings } = useStores();
	const { run } = useTask();
	const { formatTime } = useDates();
	const { reminderOn, reminderTime } = useStore(settings);
	const isRefused = useStore(
		notifying,
		({ permission }) => permission !== null && permission !== 'granted',
	);
	const [isSettingTime, setIsSettingTime] = useState(false);

	return (
		<RowGroup>
			<SwitchRow
				icon="bell"
				label={t('reminder.daily')}
				isOn={reminderOn}
				onChange={(isOn) => run(() => notifying.turnReminder(isOn))}
			/>
			{reminderOn && isRefused && (
				<Note icon="info" text={t('reminder.denied')} isAlert className="gap-3 px-4 pb-4">
					<PillButton
						variant="glass"
						label={t('reminder.openSettings')}
						onPress={() => run(() => ports.notifications.openSystemSettings())}
					/>
				</Note>
			)}
			<Row
				icon="clock"
				label={t('reminder.time')}
				value={formatTime(reminderTime)}
				onPress={() => setIsSettingTime(!isSettingTime)}
			/>
			{isSettingTime && <TimeDials time={reminderTime} />}
		</RowGroup>
	);
}
