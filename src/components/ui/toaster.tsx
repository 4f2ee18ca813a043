import { ToastProvider, useToast } from 'heroui-native/toast';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { useStableCallback } from '@/hooks/ui/use-stable-callback';

import { ToastCard, type ToastOptions } from './toast-card';

const BRIEF_MS = 4500;
const WITH_ACTION_MS = 10_000;

type ShowToast = (options: ToastOptions) => void;

const ShowToastContext = createContext<ShowToast | null>(null);

interface ToasterProps {
	readonly children: ReactNode;
}

/** HeroUI's `show` changes with every toast, which would render each of its users again. */
function StableToasts({ children }: ToasterProps): ReactElement {
	const { toast } = useToast();
	const show = useStableCallback((options: ToastOptions) => {
		toast.hide('all');
		toast.show({
			duration: options.action ? WITH_ACTION_MS : BRIEF_MS,
			component: ({ hide }) => <ToastCard {...options} onHide={() => hide('all')} />,
		});
	});

	return <ShowToastContext value={show}>{children}</ShowToastContext>;
}

function liftOverKeyboard(toasts: ReactNode): ReactElement {
	return (
		<KeyboardAvoidingView
			behavior="padding"
			keyboardVerticalOffset={12}
			className="pointer-events-box-none flex-1"
		>
			{toasts}
		</KeyboardAvoidingView>
	);
}

/** Shows one toast at a time over its children. */
export function Toaster({ children }: ToasterProps): ReactElement {
	return (
		// A window of their own would put toasts above the Shell's cover on iOS.
		<ToastProvider disableFullWindowOverlay contentWrapper={liftOverKeyboard}>
			<StableToasts>{children}</StableToasts>
		</ToastProvider>
	);
}

export function useToaster(): ShowToast {
	const show = useContext(ShowToastContext);
	if (!show) throw new Error('useToaster must be called inside the Shell.');
	return show;
}
