import type { z } from 'zod';
import type { scriptSchema } from './schemas';

export const YOGA_PHASES = ['centre', 'warm', 'standing', 'peak', 'floor', 'rest'] as const;
export type YogaPhase = (typeof YOGA_PHASES)[number];

export type Script = z.infer<typeof scriptSchema>;
