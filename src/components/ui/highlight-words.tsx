import type { ReactNode } from 'react';
import { Text } from 'react-native';

export interface Highlight {
	readonly start: number;
	readonly end: number;
}

/** The text as children for a Text or TextInput. Ranges may overlap, or trail behind an edit. */
export function highlightWords(text: string, highlights: readonly Highlight[]): ReactNode[] {
	const parts: ReactNode[] = [];
	let reached = 0;

	for (const highlight of [...highlights].sort((a, b) => a.start - b.start)) {
		const start = Math.max(highlight.start, reached);
		const word = text.slice(start, highlight.end);
		if (word === '') continue;
		parts.push(
			text.slice(reached, start),
			<Text
				key={start}
				testID="blocked-word"
				className="rounded-sm bg-danger-wash text-danger underline"
			>
				{word}
			</Text>,
		);
		reached = highlight.end;
	}
	return [...parts, text.slice(reached)];
}
