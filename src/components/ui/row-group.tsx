import { ListGroup } from 'heroui-native/list-group';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useGlassClass } from './glass';
import { GroupLabel } from './group-label';

export const IsGroupedContext = createContext(false);

interface RowGroupProps {
	readonly label?: string;
	readonly children: ReactNode;
}

export function RowGroup({ label, children }: RowGroupProps): ReactElement {
	return (
		<View className="gap-2">
			{label !== undefined && <GroupLabel>{label}</GroupLabel>}
			<ListGroup variant="transparent" className={useGlassClass()}>
				{/* Each row draws a line above itself, wherever it is nested; the first is clipped. */}
				<View className="overflow-hidden">
					<View className="-mt-px">
						<IsGroupedContext value>{children}</IsGroupedContext>
					</View>
				</View>
			</ListGroup>
		</View>
	);
}
