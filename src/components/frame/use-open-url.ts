import { useAttempt } from '@/components/frame/use-task';
import { useStores } from '@/hooks/use-stores';
import { failAs } from '@/utils/failure';

export function useOpenUrl(): (url: string) => Promise<void> {
	const { device } = useStores().ports;
	const attempt = useAttempt();
	return (url) => attempt(() => device.openUrl(url).catch(failAs('cannot_open')));
}
