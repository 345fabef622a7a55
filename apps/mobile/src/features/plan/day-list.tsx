import type { CalendarDate } from '@coach/core/calendar/date';
import { daysOfWeek } from '@coach/core/plan/days';
import { faultsIn, type Edit } from '@coach/core/plan/edits';
import type { PlanDay, Schedule } from '@coach/core/plan/plan';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useEditDay } from '@/planning/use-edit-day';
import { useFitting } from '@/planning/use-fitting';
import { Note } from '@/ui/note';
import { Stack } from '@/ui/stack';
import { DayCard } from './day-card';
import { DaySheet, type DayStep } from './day-sheet';

interface Props {
  schedule: Schedule;
  week: number;
  today: CalendarDate;
  /** On wide windows a press shows the day beside the list. */
  preview?: { day: PlanDay; show: (day: PlanDay) => void };
}

/** A week's days, and her edits to them. */
export function DayList({ schedule, week, today, preview }: Props): ReactNode {
  const fitting = useFitting();
  const editDay = useEditDay();
  const [sheet, setSheet] = useState<{ dayId: string; step: DayStep }>();
  const [remark, setRemark] = useState<{ dayId: string; message: string }>();

  const days = daysOfWeek(schedule, week);
  const sheetDay = days.find(({ id }) => id === sheet?.dayId);
  const remarkHolds = remark && faultsIn(schedule, fitting).some(({ message }) => message === remark.message);

  function apply(day: PlanDay, edit: Edit): void {
    const fault = editDay(day, edit);
    setRemark(fault && { dayId: day.id, message: fault.message });
    setSheet(undefined);
  }

  return (
    <>
      <Stack role="list" aria-label={`Week ${week}`} gap={8}>
        {days.map((day) => (
          <Stack key={day.id} role="listitem" gap={8}>
            <DayCard
              schedule={schedule}
              day={day}
              today={today}
              isPreviewed={day === preview?.day}
              onPreview={preview && (() => preview.show(day))}
              onOpen={(step) => setSheet({ dayId: day.id, step })}
            />
            {remarkHolds && remark.dayId === day.id && (
              <View role="alert">
                <Note icon={Info} action={{ label: 'Got it', onPress: () => setRemark(undefined) }}>
                  {remark.message} It’s your plan, so your change stands.
                </Note>
              </View>
            )}
          </Stack>
        ))}
      </Stack>
      {sheet && sheetDay && (
        <DaySheet
          schedule={schedule}
          day={sheetDay}
          today={today}
          firstStep={sheet.step}
          onEdit={(edit) => apply(sheetDay, edit)}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}
