import { z } from 'zod';
import { unitSchema } from './weight';

export const preferencesSchema = z.object({
  /** Until she chooses, her phone's region decides. */
  units: unitSchema.optional(),
  voiceMuted: z.boolean().default(false),
  remindersOn: z.boolean().default(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;
