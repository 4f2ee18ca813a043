import { BlurTargetView } from 'expo-blur';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { PortalHost } from 'heroui-native/portal';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, type View } from 'react-native';

import { Coverable } from '@/components/ui/coverable';
import { Toaster } from '@/components/ui/toaster';
import type { Backdrop } from '@/constants/backdrops';
import { useColor } from '@/hooks/ui/use-color';
import { useHasLayers } from '@/hooks/ui/use-layers';
import { MaterialContext } from '@/hooks/ui/use-material';
import { useReducedTransparency } from '@/hooks/ui/use-reduced-transparency';

import { Aurora } from './aurora';

export interface StageProps {
	readonly backdrop: Backdrop;
	readonly isStill: boolean;
	/** Drawn last, over sheets and toasts too. It places itself. */
	readonly cover?: ReactNode;
	readonly children: ReactNode;
}

/** From back to front: the aurora, the screen, sheets and prompts, toasts, the cover. */
export function Stage({ backdrop, isStill, cover, children }: StageProps): ReactElement {
	const blurTarget = useRef<View>(null);
	const isSolid = useReducedTransparency();
	const material = useMemo(() => ({ isSolid, blurTarget }), [isSolid]);
	const hasLayers = useHasLayers();
	const night = useColor('night');

	useEffect(() => {
		void setBackgroundColorAsync(night);
	}, [night]);

	return (
		<MaterialContext value={material}>
			<BlurTargetView ref={blurTarget} style={StyleSheet.absoluteFill}>
				{/* Each move would have a sheet's blur drawn again. */}
				<Aurora backdrop={backdrop} isStill={isStill || hasLayers} />
			</BlurTargetView>
			<Toaster>
				<Coverable isCovered={hasLayers}>{children}</Coverable>
				<PortalHost />
			</Toaster>
			{cover}
		</MaterialContext>
	);
}
