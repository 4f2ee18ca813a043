import { Portal } from 'heroui-native/portal';
import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { Keyboard } from 'react-native';

import { useDismissKey } from '@/hooks/ui/use-dismiss-key';
import { useLayer } from '@/hooks/ui/use-layers';

import { Coverable } from './coverable';

interface ModalLayerProps {
	readonly onDismiss: () => void;
	readonly children: ReactNode;
}

/** Draws its children over the screen and any earlier layer. They see only contexts above Shell. */
export function ModalLayer({ onDismiss, children }: ModalLayerProps): ReactElement {
	const id = useId();
	const { isCovered } = useLayer(id);
	useDismissKey(onDismiss, !isCovered);

	// A keyboard left open by the screen beneath would hide the layer.
	useEffect(() => {
		Keyboard.dismiss();
	}, []);

	return (
		<Portal name={id}>
			<Coverable key={id} isCovered={isCovered}>
				{children}
			</Coverable>
		</Portal>
	);
}
