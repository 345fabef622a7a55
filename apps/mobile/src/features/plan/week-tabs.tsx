import { shortDate } from '@coach/core/calendar/format';
import { daysOfWeek, tallyOf, weekStart } from '@coach/core/plan/days';
import { openWeek } from '@coach/core/plan/pace';
import { WEEKS, type Schedule } from '@coach/core/plan/plan';
import type { ReactNode } from 'react';
import { Segmented } from '@/ui/segmented';

interface Props {
  schedule: Schedule;
  week: number;
  onChange: (week: number) => void;
}

function detailOf(schedule: Schedule, week: number): string {
  if (week > openWeek(schedule.plan)) return shortDate(weekStart(schedule.plan, week));
  const { done, planned } = tallyOf(daysOfWeek(schedule, week));
  return `${done} of ${planned}`;
}

export function WeekTabs({ schedule, week, onChange }: Props): ReactNode {
  const options = WEEKS.map((value) => ({
    value,
    label: `Week ${value}`,
    detail: detailOf(schedule, value),
  }));
  return (
    <Segmented kind="tab" variant="label" label="Weeks" options={options} value={week} onChange={onChange} />
  );
}
