import type { Schedule } from '../plan/plan';
import type { Fit } from '../profile/fit';
import type { Profile } from '../profile/profile';
import type { Checkpoint } from './checkpoint';
import type { Favourite } from './favourite';
import type { WorkoutLog } from './log';
import type { Preferences } from './preferences';
import type { Reminder } from './reminder';

/** The version of the store and of a backup. Raise it when an older app would misread a record. */
export const RECORDS_VERSION = 1;

/** Everything that the app knows about her. It lives on her phone and nowhere else. */
export interface Records {
  profile: Profile | null;
  fit: Fit;
  preferences: Preferences;
  checkpoint: Checkpoint | null;
  /** Oldest first. */
  plans: Schedule[];
  /** Newest first. */
  logs: WorkoutLog[];
  /** Newest first. */
  favourites: Favourite[];
  /** From Sunday. */
  reminders: Reminder[];
}

export const NO_RECORDS: Records = {
  profile: null,
  fit: { equipment: [], limits: [] },
  preferences: { voiceMuted: false, remindersOn: false },
  checkpoint: null,
  plans: [],
  logs: [],
  favourites: [],
  reminders: [],
};
