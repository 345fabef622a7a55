import type { z } from 'zod';
import { scheduleSchema } from '../plan/schemas';
import { fitSchema, profileSchema } from '../profile/schemas';
import { checkpointSchema } from './checkpoint';
import { favouriteSchema } from './favourite';
import { nameAt } from './kinds';
import { workoutLogSchema } from './log';
import { preferencesSchema } from './preferences';
import type { Records } from './records';
import { reminderSchema } from './reminder';

type OneOf<Value> = Value extends (infer Item)[] ? Item : Value;

/** The schema of one record of each kind. */
export const SCHEMAS: { [Name in keyof Records]: z.ZodType<OneOf<Records[Name]>> } = {
  profile: profileSchema,
  fit: fitSchema,
  preferences: preferencesSchema,
  checkpoint: checkpointSchema,
  logs: workoutLogSchema,
  plans: scheduleSchema,
  favourites: favouriteSchema,
  reminders: reminderSchema,
};

/** The schema of the record at `key`, unless the key holds something else. */
export function schemaAt(key: string): z.ZodType | undefined {
  const name = nameAt(key);
  return name && SCHEMAS[name];
}
