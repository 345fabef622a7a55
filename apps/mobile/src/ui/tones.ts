import { CATEGORY_LOOK } from './category';

/** Pairs of a tint and the ink that reads on it. */
export const TONES = {
  ...CATEGORY_LOOK,
  brand: { tint: 'brandSoft', ink: 'brand' },
  accent: { tint: 'accent', ink: 'onAccent' },
  fill: { tint: 'fill', ink: 'muted' },
  line: { tint: 'card', ink: 'muted' },
} as const;
export type Tone = keyof typeof TONES;
