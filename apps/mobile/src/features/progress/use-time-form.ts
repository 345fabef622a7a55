import type { CalendarDate } from '@coach/core/calendar/date';
import type { WorkoutLog } from '@coach/core/records/log';
import { readTime, type ReadTime, type TimeDraft } from '@coach/core/records/log-time';
import { useDraft, type Draft } from '@/logging/use-draft';
import { useToday } from '@/planning/use-today';

export interface TimeForm extends Draft<TimeDraft>, ReadTime {
  today: CalendarDate;
  /** Why it cannot be saved yet. */
  waitingFor: string | undefined;
}

export function useTimeForm(start: TimeDraft, saved?: WorkoutLog): TimeForm {
  const today = useToday();
  const form = useDraft(start);
  const read = readTime(form.draft, today, saved);
  return { ...form, ...read, today, waitingFor: read.time ? undefined : 'Check the date and length.' };
}
