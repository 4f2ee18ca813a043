import { foldText } from './fold-text';

const CRISIS =
	/\b(suicid|kill myself|end my life|want to die|self.?harm|quiero morir|quitarme la vida|me tuer|veux mourir|envie d'en finir)/;

export function speaksOfSelfHarm(text: string): boolean {
	return CRISIS.test(foldText(text));
}
