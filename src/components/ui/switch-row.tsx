import { Switch } from 'heroui-native/switch';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowLayout, type RowWords } from './row-layout';
import { Touchable } from './touchable';

interface SwitchRowProps extends RowWords {
	readonly isOn: boolean;
	readonly onChange: (isOn: boolean) => void;
}

/** The whole row is the switch; the one drawn at its end only shows the state. */
export function SwitchRow({ isOn, onChange, ...words }: SwitchRowProps): ReactElement {
	return (
		<Touchable
			role="switch"
			aria-label={words.label}
			accessibilityHint={words.detail}
			aria-checked={isOn}
			onPress={() => onChange(!isOn)}
			className="focus-inside rounded-3xl"
		>
			<RowLayout
				{...words}
				end={
					<View aria-hidden inert className="pointer-events-none">
						<Switch isSelected={isOn} focusable={false} />
					</View>
				}
			/>
		</Touchable>
	);
}
