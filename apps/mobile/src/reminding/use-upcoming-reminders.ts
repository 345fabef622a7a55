import { localDate } from '@coach/core/calendar/date';
import { doneDates, upcomingReminders, type DatedReminder } from '@coach/core/reminders/schedule';
import { useMemo } from 'react';
import { useClock } from '@/planning/use-clock';
import { useRecords } from '@/store/use-records';
import { canRemind, useReminderStatus } from './reminder-status';

/** It names the time zone too, so it also changes when she lands somewhere else. */
const thisMinute = (now: Date): string => new Date(now.getTime() - (now.getTime() % 60_000)).toString();

/** The reminders that she will really get, soonest first. */
export function useUpcomingReminders(count?: number): DatedReminder[] {
  const isAllowed = useReminderStatus(({ permission }) => canRemind(permission));
  const isOn = useRecords(({ preferences }) => preferences.remindersOn);
  const reminders = useRecords((records) => records.reminders);
  const logs = useRecords((records) => records.logs);
  const plans = useRecords((records) => records.plans);
  const dateUnderWay = useRecords(({ checkpoint }) => checkpoint?.date);
  const minute = useClock(thisMinute);

  return useMemo(() => {
    if (!isOn || !isAllowed) return [];
    const now = new Date(minute);
    const skipped = doneDates({ logs, plans }, localDate(now)).concat(dateUnderWay ?? []);
    return upcomingReminders(reminders, skipped, now, count);
  }, [isOn, isAllowed, reminders, logs, plans, dateUnderWay, minute, count]);
}
