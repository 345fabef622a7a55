import { z } from 'zod';
import { EQUIPMENT, LIMITS } from '../profile/fit';
import { PARTS, PATTERNS, POSITIONS } from './move';
import { YOGA_PHASES } from './script';
import { CATEGORIES, LEVELS } from './terms';

export const moveFactsSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  category: z.enum(CATEGORIES),
  level: z.enum(LEVELS),
  position: z.enum(POSITIONS),
  impact: z.enum(['none', 'low', 'high']),
  equipment: z.array(z.enum([...EQUIPMENT, 'mat', 'wall'])),
  pattern: z.enum(PATTERNS),
  focus: z.enum(['full', 'upper', 'lower', 'core']),
  sides: z.enum(['both', 'alternating', 'each_side']),
  mode: z.enum(['reps', 'time', 'hold']),
  /** The tempo of a counted move. One rep of an alternating move takes in both sides. */
  repSec: z.int().positive().optional(),
  roles: z.array(z.enum(PARTS)),
  balance: z.boolean(),
  excludedBy: z.array(z.enum(LIMITS)),
  /** Only easier: it may need other equipment or be excluded by other limits. */
  easierId: z.string().optional(),
});

export const assetSchema = z.object({ md5: z.string().regex(/^[0-9a-f]{32}$/), bytes: z.int().positive() });

export const clipSchema = assetSchema.extend({ frames: z.int().positive() });

export const takeSchema = z.object({ enter: clipSchema.optional(), loop: clipSchema });

export const moveSchema = moveFactsSchema.extend({
  /** Form cues, each short enough for one line of the Player. */
  cues: z.array(z.string()).min(2).max(3),
  instructions: z.array(z.string()).min(2),
  still: assetSchema,
  take: takeSchema,
  /** The same frames flipped, for a move done on each side in turn. */
  otherSide: takeSchema.optional(),
});

export const movesFileSchema = z.object({
  moves: z.array(moveSchema),
  /** The coach rests where she is, so that nobody gets up between two floor moves. */
  rests: z.object({ standing: clipSchema, floor: clipSchema, chair: clipSchema }),
});

const blockSchema = z.object({
  part: z.enum(PARTS),
  style: z.enum(['flow', 'steady', 'intervals', 'sets']),
  phase: z.enum(YOGA_PHASES).optional(),
  /** Once, unless given. */
  rounds: z.int().positive().optional(),
  /** The baseline of the counted moves in a block of sets, for each side. */
  reps: z.int().positive().optional(),
  /** Seconds of rest before the block's first move. */
  lead: z.int().positive().optional(),
  /** Seconds of rest before each of its other moves. */
  rest: z.int().positive().optional(),
  /** Each is a move's id and its seconds of work, both sides included. */
  steps: z.array(z.tuple([z.string(), z.int().positive()])).min(1),
  /** The moves that go when rising targets would make the cut too long. */
  optional: z.array(z.string()).optional(),
});

export const scriptSchema = z.array(blockSchema).min(1);

export const videoSchema = z.object({
  id: z.string().min(1),
  title: z.string().min(1),
  description: z.string().default(''),
  category: z.enum(CATEGORIES),
  level: z.enum(LEVELS),
  durationSec: z.int().positive(),
  equipment: z.array(z.string()),
  thumbUrl: z.string().min(1),
  streamUrl: z.string().min(1),
  tags: z.array(z.string()),
  script: scriptSchema.optional(),
  /** The move whose still stands for an animated workout. */
  coverMoveId: z.string().optional(),
  /** The limits that a filmed video suits, in its editor's judgement. */
  suits: z.array(z.enum(LIMITS)).optional(),
});

export const catalogueDataSchema = movesFileSchema.extend({ videos: z.array(videoSchema).min(1) });
