import { longDate } from '@coach/core/calendar/format';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { targetsLabel } from '@/planning/day-look';
import { useRecords } from '@/store/use-records';
import { Note } from '@/ui/note';

/** The page lists what Start plays now, which need not be what a day still to come will ask of her. */
export function LaterDayNote({ dayId }: { dayId: string }): ReactNode {
  const day = useRecords(({ plans }) => plans.flatMap(({ days }) => days).find(({ id }) => id === dayId));
  if (day?.status !== 'pending') return null;
  const targets = targetsLabel(day);
  return (
    <Note icon={Calendar}>{`Planned for ${longDate(day.date)}${targets ? `, with ${targets}` : ''}.`}</Note>
  );
}
