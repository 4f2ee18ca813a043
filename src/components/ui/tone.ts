export type Tone = 'default' | 'muted' | 'candle' | 'danger' | 'inverse';

export const TONE_TOKENS: Readonly<Record<Tone, string>> = {
	default: 'foreground',
	muted: 'muted',
	candle: 'candle',
	danger: 'danger',
	inverse: 'night-end',
};

/** An icon steps back beside a plain label, and shares the colour of any other. */
export function iconToneBeside(tone: Tone = 'default'): Tone {
	return tone === 'default' ? 'muted' : tone;
}
