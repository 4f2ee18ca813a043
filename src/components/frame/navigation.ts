import { router } from 'expo-router';

export function goToWall(): void {
	router.dismissTo('/');
}

/** After a deep link there may be nothing behind the screen. */
export function goBack(): void {
	if (router.canGoBack()) router.back();
	else router.replace('/');
}
