import { createTV } from 'tailwind-variants';

/**
 * Opts out of the merge settings that HeroUI makes global. With them, the class merger is rebuilt
 * whenever a new variant of ours follows one of HeroUI's, in the middle of a tap.
 */
export const tv = createTV({ twMergeConfig: {} });
