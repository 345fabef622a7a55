import type { WorkoutLog } from './log';
import { mergedPlans } from './merged-plans';
import type { Records } from './records';

interface Restored {
  records: Records;
  /** Whether her profile, plan and settings come from the backup, or stay as they are here. */
  backupLeads: boolean;
  addedLogs: number;
  /** Logs of which the backup holds a later correction. */
  correctedLogs: number;
}

const lastWorkout = (logs: readonly WorkoutLog[]): string =>
  logs.reduce((latest, { startedAt }) => (startedAt > latest ? startedAt : latest), '');

/** The side on which she trained last knows her best. A profile made just now, only to get in, knows nothing. */
function isBackupAhead(here: Records, backup: Records): boolean {
  if (here.logs.length === 0 && here.profile?.id !== backup.profile?.id) return true;
  const known = new Set(here.logs.map((log) => log.id));
  return lastWorkout(backup.logs.filter((log) => !known.has(log.id))) > lastWorkout(here.logs);
}

/** Every record of both lists, once. Where both have one, `preferred` gives its copy. */
function union<T>(preferred: readonly T[], other: readonly T[], idOf: (record: T) => string): T[] {
  const ids = new Set(preferred.map(idOf));
  return [...preferred, ...other.filter((record) => !ids.has(idOf(record)))];
}

function mergedLogs(here: readonly WorkoutLog[], backup: readonly WorkoutLog[]): WorkoutLog[] {
  const backedUp = new Map(backup.map((log) => [log.id, log]));
  const latestCopies = here.map((log) => {
    const copy = backedUp.get(log.id);
    return copy && (copy.editedAt ?? '') > (log.editedAt ?? '') ? copy : log;
  });
  return union(latestCopies, backup, (log) => log.id);
}

/** Merges a backup into the records that are here. No log is lost, and a second time changes nothing. */
export function restore(here: Records, backup: Records): Restored {
  const backupLeads = isBackupAhead(here, backup);
  const [leader, follower] = backupLeads ? [backup, here] : [here, backup];
  const logs = mergedLogs(here.logs, backup.logs);
  const checkpoint = here.checkpoint ?? leader.checkpoint;
  return {
    backupLeads,
    addedLogs: logs.length - here.logs.length,
    correctedLogs: here.logs.filter((log, index) => log !== logs[index]).length,
    records: {
      ...leader,
      profile: leader.profile ?? follower.profile,
      // A backup from before her pregnancy must not switch off what she has told us since.
      fit: { ...leader.fit, limits: [...new Set([...leader.fit.limits, ...here.fit.limits])] },
      checkpoint: logs.some(({ id }) => id === checkpoint?.id) ? null : checkpoint,
      logs,
      plans: mergedPlans(leader.plans, follower.plans, logs),
      favourites: union(here.favourites, backup.favourites, (favourite) => favourite.videoId),
    },
  };
}
