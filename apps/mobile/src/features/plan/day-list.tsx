import type { CalendarDate } from '@coach/core/calendar/date';
import { daysOfWeek } from '@coach/core/plan/days';
import type { Edit } from '@coach/core/plan/edits';
import type { PlanDay, Schedule } from '@coach/core/plan/plan';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useEditDay, type Remark } from '@/planning/use-edit-day';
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
  const editDay = useEditDay();
  const [sheet, setSheet] = useState<{ dayId: string; step: DayStep }>();
  const [remark, setRemark] = useState<Remark & { dayId: string }>();

  const days = daysOfWeek(schedule, week);
  const sheetDay = days.find(({ id }) => id === sheet?.dayId);

  function apply(day: PlanDay, edit: Edit): void {
    editDay(day, edit, (made) => setRemark({ ...made, dayId: day.id }));
    setSheet(undefined);
  }

  return (
    <>
      <Stack role="list" aria-label={`Week ${week}`} gap={8}>
        {days.map((day) => (
          <Stack key={day.id} role="listitem" gap={8}>
            {remark?.schedule === schedule && remark.dayId === day.id && (
              <View role="alert">
                <Note icon={Info} action={remark.undo}>
                  {remark.message}
                </Note>
              </View>
            )}
            <DayCard
              schedule={schedule}
              day={day}
              today={today}
              isPreviewed={day === preview?.day}
              onPreview={preview && (() => preview.show(day))}
              onOpen={(step) => setSheet({ dayId: day.id, step })}
            />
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
