import type { ReactElement } from 'react';

import { BehindLock } from '@/components/journal/behind-lock';
import { RevisePage } from '@/components/journal/revise-page';

export default function AnswerRoute(): ReactElement {
	return (
		<BehindLock>
			<RevisePage part="answer" />
		</BehindLock>
	);
}
