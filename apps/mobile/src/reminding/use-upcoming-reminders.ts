import { upcomingReminders, type DatedReminder } from '@coach/core/reminders/schedule';
import { useMemo } from 'react';
import { useClock } from '@/planning/use-clock';
import { useRecords } from '@/store/use-records';
import { canRemind, useReminderStatus } from './reminder-status';
import { useReminderRecords } from './use-reminder-records';

/** It names the time zone too, so it also changes when she lands somewhere else. */
const thisMinute = (now: Date): string => new Date(now.getTime() - (now.getTime() % 60_000)).toString();

/** The reminders that she will really get, soonest first. */
export function useUpcomingReminders(count?: number): DatedReminder[] {
  const isAllowed = useReminderStatus(({ permission }) => canRemind(permission));
  const records = useReminderRecords();
  const logs = useRecords((all) => all.logs);
  const startedAt = useRecords(({ checkpoint }) => checkpoint?.startedAt);
  const minute = useClock(thisMinute);

  return useMemo(
    () => (isAllowed ? upcomingReminders({ ...records, logs, startedAt }, new Date(minute), count) : []),
    [isAllowed, records, logs, startedAt, minute, count],
  );
}
