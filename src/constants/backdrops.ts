export const BACKDROPS = ['aurora', 'ember', 'tide', 'rose', 'forest'] as const;

export type Backdrop = (typeof BACKDROPS)[number];
