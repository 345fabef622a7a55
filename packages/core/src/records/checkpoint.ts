import { z } from 'zod';

/** Her fit is left out: it is read afresh on resuming, so that a new limit holds at once. */
const cutChoicesSchema = z.object({
  targets: z
    .object({
      tenths: z.int().min(7).max(13),
      sets: z.int().min(1).max(20).optional(),
      reps: z.int().min(1).max(100).optional(),
    })
    .optional(),
  easier: z.boolean().optional(),
  shorter: z.boolean().optional(),
  easedMoves: z.array(z.string()).optional(),
});

/** A workout under way: all that it takes to make the same cut again and carry on. */
export const checkpointSchema = z.object({
  /** Becomes the id of her log, so that one workout is never logged twice. */
  id: z.string().min(1),
  videoId: z.string().min(1),
  startedAt: z.iso.datetime(),
  /** The local date on which she started. */
  date: z.iso.date(),
  positionSec: z.number().nonnegative(),
  playedSec: z.number().nonnegative(),
  cut: cutChoicesSchema,
  planDayId: z.string().optional(),
  liveSessionId: z.string().optional(),
  /** She is still in that live session, and has not carried on solo. */
  together: z.boolean().optional(),
  /** The workout is over, and only her log is missing. */
  stopped: z.boolean().optional(),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;
