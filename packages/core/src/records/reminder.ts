import { z } from 'zod';

/** One reminder stands behind many dated notifications, whose ids follow from their dates. */
export const reminderSchema = z.object({
  id: z.string().min(1),
  /** A calendar weekday: 0 is Sunday. */
  weekday: z.int().min(0).max(6),
  /** HH:mm on her own clock, wherever she is. */
  time: z.iso.time({ precision: -1 }),
  enabled: z.boolean(),
});
export type Reminder = z.infer<typeof reminderSchema>;
