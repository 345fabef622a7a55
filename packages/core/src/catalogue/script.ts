import { z } from 'zod';
import { partSchema } from './move';

const stepSchema = z.object({
  move: z.string(),
  /** Seconds of work, both sides included. */
  sec: z.int().positive(),
  /** The baseline of a counted move, for each side. */
  reps: z.int().positive().optional(),
  /** Seconds of rest after it. */
  rest: z.int().nonnegative().optional(),
  /** Dropped when rising targets would make the cut too long. */
  optional: z.boolean().optional(),
});
export type Step = z.infer<typeof stepSchema>;

const blockSchema = z.object({
  part: partSchema,
  style: z.enum(['flow', 'steady', 'intervals', 'sets']),
  rounds: z.int().positive(),
  steps: z.array(stepSchema).min(1),
});
export type Block = z.infer<typeof blockSchema>;

export const scriptSchema = z.array(blockSchema).min(1);
export type Script = z.infer<typeof scriptSchema>;
