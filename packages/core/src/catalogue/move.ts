import type { z } from 'zod';
import type {
  assetSchema,
  clipSchema,
  moveFactsSchema,
  moveSchema,
  movesFileSchema,
  takeSchema,
} from './schemas';

export const FPS = 30;

export const PARTS = ['warmup', 'main', 'cooldown'] as const;
export type Part = (typeof PARTS)[number];

/** From standing down to lying. */
export const POSITIONS = [
  'standing',
  'chair',
  'mixed',
  'plank',
  'quadruped',
  'kneeling',
  'prone',
  'seated',
  'side_lying',
  'supine',
] as const;

export const PATTERNS = [
  'step',
  'lateral',
  'punch',
  'kick',
  'rotation',
  'plank',
  'run',
  'jump',
  'knee',
  'hinge',
  'push',
  'pull',
  'accessory',
  'pelvic_floor',
  'core',
  'balance',
  'centre',
  'flow',
  'neutral',
  'standing_pose',
  'hip_opener',
  'backbend',
  'twist',
  'rest',
  'inversion',
  'forward_fold',
  'mobility',
  'static',
] as const;
export type Pattern = (typeof PATTERNS)[number];

/** What the rules know about a move. */
export type MoveFacts = z.infer<typeof moveFactsSchema>;

/** A file of the media store, named by its content. */
export type Still = z.infer<typeof assetSchema>;

export type Clip = z.infer<typeof clipSchema>;

export const clipPath = (clip: Clip): string => `clips/${clip.md5}.mp4`;
export const stillPath = (still: Still): string => `stills/${still.md5}.webp`;

/** One side of a move. A held pose has a way in, played once before its breathing loop. */
export type Take = z.infer<typeof takeSchema>;

export type Move = z.infer<typeof moveSchema>;

export function clipsOfMove({ take, otherSide }: Pick<Move, 'take' | 'otherSide'>): Clip[] {
  return [take.enter, take.loop, otherSide?.enter, otherSide?.loop].filter((clip) => clip !== undefined);
}

/** The contents of `media/moves.json`. */
export type MovesFile = z.infer<typeof movesFileSchema>;
