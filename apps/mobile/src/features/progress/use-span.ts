import type { CalendarDate } from '@coach/core/calendar/date';
import { recentWeeks, weeksOfHistory, startOfWeek, type Week } from '@coach/core/progress/weeks';
import type { WorkoutLog } from '@coach/core/records/log';
import { useMemo, useState } from 'react';
import { useServices } from '@/services/services';
import type { Segment } from '@/ui/segmented';

const SPANS = [
  { value: 6, label: '6 weeks', title: 'Last six weeks', afterWeeks: 0 },
  { value: 26, label: '6 months', title: 'Last six months', afterWeeks: 6 },
  { value: 52, label: 'Year', title: 'Last twelve months', afterWeeks: 26 },
] as const;

/** The stretch of her history that the charts show. */
export interface Span {
  title: string;
  weeks: Week[];
  /** The lengths, in weeks, for which she has enough history. */
  options: Segment<number>[];
  length: number;
  choose: (length: number) => void;
}

export function useSpan(logs: readonly WorkoutLog[], today: CalendarDate): Span {
  const thisWeek = startOfWeek(today, useServices().region.firstWeekday);
  const [chosen, choose] = useState<number>();
  const options = SPANS.filter(({ afterWeeks }) => weeksOfHistory(logs, thisWeek) > afterWeeks);
  const { value: length, title } = options.find(({ value }) => value === chosen) ?? SPANS[0];
  const weeks = useMemo(() => recentWeeks(logs, thisWeek, length), [logs, thisWeek, length]);
  return { title, weeks, options, length, choose };
}
