import { doneDates, upcomingReminders, type DatedReminder } from '@coach/core/reminders/schedule';
import { localDate } from '@coach/core/calendar/date';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useRecords } from '@/store/use-records';
import { canRemind, useReminderStatus } from './reminder-status';

const MINUTE_MS = 60_000;

/** The time, read afresh each minute and whenever the app comes to the front. */
function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const read = (): void => setNow(new Date());
    const timer = setTimeout(read, MINUTE_MS - (now.getTime() % MINUTE_MS));
    const appState = AppState.addEventListener('change', read);
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, [now]);
  return now;
}

/** The reminders that she will really get, soonest first. */
export function useUpcomingReminders(count?: number): DatedReminder[] {
  const isAllowed = useReminderStatus(({ permission }) => canRemind(permission));
  const isOn = useRecords(({ preferences }) => preferences.remindersOn);
  const reminders = useRecords((records) => records.reminders);
  const logs = useRecords((records) => records.logs);
  const plans = useRecords((records) => records.plans);
  const dateUnderWay = useRecords(({ checkpoint }) => checkpoint?.date);
  const now = useNow();

  return useMemo(() => {
    if (!isOn || !isAllowed) return [];
    const skipped = doneDates({ logs, plans }, localDate(now)).concat(dateUnderWay ?? []);
    return upcomingReminders(reminders, skipped, now, count);
  }, [isOn, isAllowed, reminders, logs, plans, dateUnderWay, now, count]);
}
