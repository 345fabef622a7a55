import { longDate } from '@coach/core/calendar/format';
import { moveTargets } from '@coach/core/plan/edits';
import type { PlanDay } from '@coach/core/plan/plan';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { Note } from '@/ui/note';
import { targetsLabel } from './day-look';
import { useEditDay } from './use-edit-day';
import { useSchedule } from './use-schedule';
import { useToday } from './use-today';

/** Says that a workout is still to come, with the way to do it now and have it count. */
export function LaterDayNote({ day }: { day: PlanDay }): ReactNode {
  const schedule = useSchedule();
  const today = useToday();
  const editDay = useEditDay();
  if (!schedule || day.status !== 'pending' || day.date <= today) return null;

  const targets = targetsLabel(day);
  const to = moveTargets(schedule, day, today).find(({ date }) => date === today);

  function moveTo({ id }: PlanDay): void {
    editDay(day, { type: 'move', toDayId: id });
    router.dismissTo('/');
  }

  return (
    <Note icon={Calendar} action={to && { label: 'Move to today', onPress: () => moveTo(to) }}>
      {`Planned for ${longDate(day.date)}${targets ? `, with ${targets}` : ''}.`}
    </Note>
  );
}
