import { localDate, type CalendarDate } from '@coach/core/calendar/date';
import { dayFor, withLogDeleted, withLogSaved, type DayMatch } from '@coach/core/plan/counting';
import type { WorkoutLog } from '@coach/core/records/log';
import { useRecordStore } from '@/store/use-records';

interface LogActions {
  /** `date` is the one on which the workout started. */
  dayFor: (videoId: string, date: CalendarDate, dayId?: string) => DayMatch | undefined;
  /** Adds or corrects a log. The workout's checkpoint goes in the same write, so it is never logged twice. */
  saveLog: (log: WorkoutLog) => boolean;
  deleteLog: (id: string) => boolean;
}

/** A log and the status of its day change together or not at all. Each action says whether it was saved. */
export function useLogActions(): LogActions {
  const { records, change } = useRecordStore();
  return {
    dayFor: (videoId, date, dayId) => dayFor(records().plans, videoId, date, dayId),
    saveLog: (log) =>
      change((current) => ({
        ...withLogSaved(current, log, localDate(new Date())),
        checkpoint: current.checkpoint?.id === log.id ? null : current.checkpoint,
      })),
    deleteLog: (id) => change((current) => withLogDeleted(current, id, localDate(new Date()))),
  };
}
