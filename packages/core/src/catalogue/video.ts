import type { z } from 'zod';
import type { videoSchema } from './schemas';
import type { Script } from './script';

export type Video = z.infer<typeof videoSchema>;

/** A video that the coach performs from a script. Any other is filmed, and cannot be cut. */
export type Workout = Video & { script: Script };

export const isWorkout = (video: Video): video is Workout => video.script !== undefined;
