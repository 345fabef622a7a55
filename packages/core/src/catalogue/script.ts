import { z } from 'zod';
import { partSchema } from './move';

export const YOGA_PHASES = ['centre', 'warm', 'standing', 'peak', 'floor', 'rest'] as const;
export type YogaPhase = (typeof YOGA_PHASES)[number];

const blockSchema = z.object({
  part: partSchema,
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
export type Script = z.infer<typeof scriptSchema>;
