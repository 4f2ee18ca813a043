import 'react-native';

// react-native-web forwards these to the DOM; phones ignore them.
declare module 'react-native' {
	interface ViewProps {
		inert?: boolean;
		'aria-describedby'?: string;
		'aria-pressed'?: boolean;
	}

	interface TextProps {
		'aria-level'?: number;
	}

	interface TextInputProps {
		'aria-invalid'?: boolean;
	}
}
