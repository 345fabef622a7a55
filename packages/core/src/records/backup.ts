import { z } from 'zod';
import { RECORDS_VERSION, type Records } from './records';
import { SCHEMAS } from './schemas';

const FORMAT = 'coach-backup';
/** A workout every day for fifty years, with its plans, comes to about half of this. */
const MOST_MEGABYTES = 20;

const envelopeSchema = z.object({ format: z.literal(FORMAT), version: z.unknown().optional() });

const backupSchema = envelopeSchema.extend({
  version: z.literal(RECORDS_VERSION),
  createdAt: z.iso.datetime(),
  records: z.object({
    profile: SCHEMAS.profile,
    fit: SCHEMAS.fit,
    preferences: SCHEMAS.preferences,
    checkpoint: SCHEMAS.checkpoint.nullable(),
    plans: z.array(SCHEMAS.plans),
    logs: z.array(SCHEMAS.logs),
    favourites: z.array(SCHEMAS.favourites),
    reminders: z.array(SCHEMAS.reminders),
  }),
});
export type Backup = z.infer<typeof backupSchema>;

export type ReadBackup = { backup: Backup } | { problem: string };

export function writeBackup(records: Records, now: Date): string {
  // The format comes first, so that a file cut short can still be told from a stranger.
  const backup: Backup = { format: FORMAT, version: RECORDS_VERSION, createdAt: now.toISOString(), records };
  return JSON.stringify(backup);
}

const NOT_A_BACKUP =
  'That file isn’t a backup from this app. Look for one whose name starts with “coach-backup”.';

const BROKEN = 'That backup is incomplete or damaged. It may have been cut short, or changed by another app.';

function parseBackup(text: string): ReadBackup {
  if (text === '') return { problem: 'That file is empty. It may not have finished downloading.' };
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { problem: text.includes(`"${FORMAT}"`) ? BROKEN : NOT_A_BACKUP };
  }

  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) return { problem: NOT_A_BACKUP };
  if (Number(envelope.data.version) > RECORDS_VERSION) {
    return { problem: 'That backup is from a newer version of the app. Update the app, then restore it.' };
  }

  const backup = backupSchema.safeParse(json);
  if (backup.success) return { backup: backup.data };
  return {
    problem: `That backup is damaged at ${backup.error.issues[0]?.path.join('.')}. Try another copy.`,
  };
}

/** Looks at the size before the text, so that a film picked by mistake is never loaded. */
export async function readBackup(file: { bytes: number; text(): Promise<string> }): Promise<ReadBackup> {
  if (file.bytes > MOST_MEGABYTES * 1e6) {
    return { problem: `That file is too large to be a backup: the limit is ${MOST_MEGABYTES} MB.` };
  }
  return parseBackup((await file.text()).trim());
}

export const backupFileName = (date: string): string => `${FORMAT}-${date}.json`;
