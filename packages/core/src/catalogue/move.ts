import { z } from 'zod';
import { EQUIPMENT, limitSchema } from '../profile/fit';
import { categorySchema, levelSchema } from './terms';

export const FPS = 30;

export const PARTS = ['warmup', 'main', 'cooldown'] as const;
export const partSchema = z.enum(PARTS);
export type Part = z.infer<typeof partSchema>;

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

const PATTERNS = [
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
export const moveFactsSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  category: categorySchema,
  level: levelSchema,
  position: z.enum(POSITIONS),
  impact: z.enum(['none', 'low', 'high']),
  equipment: z.array(z.enum([...EQUIPMENT, 'mat', 'wall'])),
  pattern: z.enum(PATTERNS),
  focus: z.enum(['full', 'upper', 'lower', 'core']),
  sides: z.enum(['both', 'alternating', 'each_side']),
  mode: z.enum(['reps', 'time', 'hold']),
  /** The tempo of a counted move. One rep of an alternating move takes in both sides. */
  repSec: z.int().positive().optional(),
  roles: z.array(partSchema),
  balance: z.boolean(),
  excludedBy: z.array(limitSchema),
  /** Only easier: it may need other equipment or be excluded by other limits. */
  easierId: z.string().optional(),
});
export type MoveFacts = z.infer<typeof moveFactsSchema>;

/** A file of the media store, named by its content. */
const assetSchema = z.object({ md5: z.string().regex(/^[0-9a-f]{32}$/), bytes: z.int().positive() });
export type Still = z.infer<typeof assetSchema>;

const clipSchema = assetSchema.extend({ frames: z.int().positive() });
export type Clip = z.infer<typeof clipSchema>;

export const clipPath = (clip: Clip): string => `clips/${clip.md5}.mp4`;
export const stillPath = (still: Still): string => `stills/${still.md5}.webp`;

/** One side of a move. A held pose has a way in, played once before its breathing loop. */
const takeSchema = z.object({ enter: clipSchema.optional(), loop: clipSchema });
export type Take = z.infer<typeof takeSchema>;

export const moveSchema = moveFactsSchema.extend({
  /** Form cues, each short enough for one line of the Player. */
  cues: z.array(z.string()).min(2).max(3),
  instructions: z.array(z.string()).min(2),
  still: assetSchema,
  take: takeSchema,
  /** The same frames flipped, for a move done on each side in turn. */
  otherSide: takeSchema.optional(),
});
export type Move = z.infer<typeof moveSchema>;

export function clipsOfMove({ take, otherSide }: Pick<Move, 'take' | 'otherSide'>): Clip[] {
  return [take.enter, take.loop, otherSide?.enter, otherSide?.loop].filter((clip) => clip !== undefined);
}

/** The contents of `media/moves.json`. */
export const movesFileSchema = z.object({
  moves: z.array(moveSchema),
  /** The coach rests where she is, so that nobody gets up between two floor moves. */
  rests: z.object({ standing: clipSchema, floor: clipSchema, chair: clipSchema }),
});
export type MovesFile = z.infer<typeof movesFileSchema>;
