import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToaster } from '@/components/ui/toaster';
import { explainFailure } from '@/i18n/failures';
import { isFailure } from '@/utils/failure';

/** `lead` says what did not happen, ahead of why. */
type Attempt = (work: () => Promise<unknown>, lead?: string) => Promise<void>;

/** Runs what the user asked for, and shows a toast if it fails. */
export function useAttempt(): Attempt {
	const { t } = useTranslation();
	const toast = useToaster();

	return async (work, lead = '') => {
		try {
			await work();
		} catch (error) {
			if (isFailure(error, 'abandoned')) return;
			toast({ message: `${lead} ${explainFailure(t, error)}`.trim(), isError: true });
		}
	};
}

/** An attempt that shows as pending, and ignores a second tap meanwhile. */
export function useTask(): { readonly run: Attempt; readonly isPending: boolean } {
	const attempt = useAttempt();
	const isRunning = useRef(false);
	const [isPending, setIsPending] = useState(false);

	return {
		isPending,
		async run(work, lead) {
			if (isRunning.current) return;
			isRunning.current = true;
			setIsPending(true);
			await attempt(work, lead);
			isRunning.current = false;
			setIsPending(false);
		},
	};
}
