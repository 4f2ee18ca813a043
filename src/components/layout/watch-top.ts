import type { ScrollViewProps } from 'react-native';

const SLACK = 6;

/** Props that have a scrolling view say whether it is at its top. */
export function watchTop(
	listener: (isAtTop: boolean) => void,
): Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
	return {
		// Any slower, and Android may drop a fling's last event.
		scrollEventThrottle: 16,
		onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
			// In a browser, a screen that another has just covered measures zero.
			if (layoutMeasurement.height > 0) listener(contentOffset.y <= SLACK);
		},
	};
}
