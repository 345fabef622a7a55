import type { Mailer } from './accounts/mailer';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Config } from './settings';

/** All that the server takes from the world outside it. */
export interface Parts {
  db: Database;
  mailer: Mailer;
  clock: Clock;
  config: Config;
}

/** Enough to read and write rows that expire. */
export type Rows = Pick<Parts, 'db' | 'clock'>;
