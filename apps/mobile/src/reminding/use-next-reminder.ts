import { nearbyDate } from '@coach/core/calendar/nearby-date';
import { useToday } from '@/planning/use-today';
import { clockTime } from './clock-time';
import { useUpcomingReminders } from './use-upcoming-reminders';

/** "Today, 18:00", or null when she will get none. */
export function useNextReminder(): string | null {
  const today = useToday();
  const [next] = useUpcomingReminders(1);
  return next ? `${nearbyDate(next.date, today)}, ${clockTime(next.time)}` : null;
}
