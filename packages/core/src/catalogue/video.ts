import { z } from 'zod';
import { limitSchema } from '../profile/fit';
import { scriptSchema, type Script } from './script';
import { categorySchema, levelSchema } from './terms';

export const videoSchema = z.object({
  id: z.string().min(1),
  title: z.string().min(1),
  description: z.string().default(''),
  category: categorySchema,
  level: levelSchema,
  durationSec: z.int().positive(),
  equipment: z.array(z.string()),
  thumbUrl: z.string().min(1),
  streamUrl: z.string().min(1),
  tags: z.array(z.string()),
  script: scriptSchema.optional(),
  /** The move whose still stands for an animated workout. */
  coverMoveId: z.string().optional(),
  /** The limits that a filmed video suits, in its editor's judgement. */
  suits: z.array(limitSchema).optional(),
});
export type Video = z.infer<typeof videoSchema>;

/** A video that the coach performs from a script. Any other is filmed, and cannot be cut. */
export type Workout = Video & { script: Script };

export const isWorkout = (video: Video): video is Workout => video.script !== undefined;
