import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useMaterial } from '@/hooks/ui/use-material';

const FIRST_ANDROID_WITH_BLUR = 31;

interface FrostProps {
	/** The shape and edge. */
	readonly className: string;
	/** A bar lets more of the aurora through than a panel does. */
	readonly isBar?: boolean;
}

/** Glass with real blur, filling its parent. Too costly for list rows. */
export function Frost({ className, isBar = false }: FrostProps): ReactElement {
	const { isSolid, blurTarget } = useMaterial();
	const frame = cn(
		'pointer-events-none absolute inset-0 overflow-hidden border-hairline',
		className,
	);
	const canBlur = Platform.OS !== 'android' || Platform.Version >= FIRST_ANDROID_WITH_BLUR;
	if (isSolid || !canBlur) return <View className={cn(frame, 'bg-solid')} />;

	return (
		<View className={frame}>
			<BlurView
				tint="systemChromeMaterialDark"
				intensity={isBar ? 55 : 85}
				blurMethod="dimezisBlurViewSdk31Plus"
				blurTarget={blurTarget}
				style={StyleSheet.absoluteFill}
			/>
			<View className={cn('flex-1', isBar ? 'bg-shade' : 'bg-frost')} />
		</View>
	);
}
