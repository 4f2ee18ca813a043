import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTask } from '@/components/frame/use-task';
import { Note } from '@/components/ui/note';
import { Prompt } from '@/components/ui/prompt';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { TextField } from '@/components/ui/text-field';
import { useApp, useStores } from '@/hooks/use-stores';
import { foldText } from '@/utils/fold-text';

function ErasePrompt({ onCancel }: { readonly onCancel: () => void }): ReactElement {
	const { t } = useTranslation();
	const app = useApp();
	const { lock } = useStores();
	const { run, isPending } = useTask();
	const [typed, setTyped] = useState('');

	return (
		<Prompt
			title={t('erase.title')}
			description={t('erase.detail')}
			confirmLabel={t('erase.title')}
			isDanger
			isConfirmDisabled={foldText(typed) !== 'delete'}
			isPending={isPending}
			onConfirm={() => run(async () => (await lock.unlock()) && app.deleteEverything())}
			onCancel={onCancel}
		>
			<Note icon="info" tone="muted" text={t('erase.subscription')} />
			<TextField
				label={t('erase.field')}
				value={typed}
				onChangeText={setTyped}
				autoCapitalize="characters"
				autoComplete="off"
				autoCorrect={false}
			/>
		</Prompt>
	);
}

export function DeleteEverything(): ReactElement {
	const { t } = useTranslation();
	const [isAsking, setIsAsking] = useState(false);

	return (
		<RowGroup>
			<Row
				icon="delete"
				tone="danger"
				label={t('erase.title')}
				onPress={() => setIsAsking(true)}
			/>
			{isAsking && <ErasePrompt onCancel={() => setIsAsking(false)} />}
		</RowGroup>
	);
}
