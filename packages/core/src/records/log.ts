import { z } from 'zod';
import { weightSchema, type Weight } from './weight';

export const EFFORT = { min: 1, max: 10 } as const;

export const workoutLogSchema = z.object({
  id: z.string().min(1),
  videoId: z.string().min(1),
  /** The video's title at the time, which outlives the video. */
  title: z.string(),
  planDayId: z.string().optional(),
  liveSessionId: z.string().optional(),
  startedAt: z.iso.datetime(),
  /** The date where she was when she started. It does not follow her across time zones. */
  date: z.iso.date(),
  durationSec: z.int().nonnegative(),
  completed: z.boolean(),
  effort: z.int().min(EFFORT.min).max(EFFORT.max),
  reps: z.int().nonnegative().optional(),
  weight: weightSchema.optional(),
  weightKg: z.number().nonnegative().optional(),
  notes: z.string().optional(),
  /** When she last corrected it. A restore keeps the later of two copies. */
  editedAt: z.iso.datetime().optional(),
});
export type WorkoutLog = z.infer<typeof workoutLogSchema>;

/** What she tells us after a workout. */
export type LogAnswer = Pick<WorkoutLog, 'completed' | 'effort' | 'reps' | 'weight' | 'weightKg' | 'notes'>;

/** Adds the log, in place of any with its id. */
export function withLog(logs: readonly WorkoutLog[], log: WorkoutLog): WorkoutLog[] {
  return [log, ...logs.filter(({ id }) => id !== log.id)];
}

/** The load she last lifted, from logs that run newest first. */
export function lastWeight(logs: readonly WorkoutLog[]): Weight | undefined {
  return logs.find((log) => log.weight)?.weight;
}
