import { z } from 'zod';
import { unitSchema } from './weight';

export const preferencesSchema = z.object({
  /** Until she chooses, her phone's region decides. */
  units: unitSchema.optional(),
  voiceMuted: z.boolean().default(false),
  remindersOn: z.boolean().default(false),
  /** Whether they fall on her workout days, wherever those move, or on weekdays that she chose. */
  remindersFollowPlan: z.boolean().optional(),
});
export type Preferences = z.infer<typeof preferencesSchema>;
