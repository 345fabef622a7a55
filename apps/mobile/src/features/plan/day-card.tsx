import type { CalendarDate } from '@coach/core/calendar/date';
import { longDate } from '@coach/core/calendar/format';
import { editsFor } from '@coach/core/plan/edits';
import type { PlanDay, Schedule } from '@coach/core/plan/plan';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/ui/icon-button';
import { useLayout } from '@/ui/layout';
import { Stack } from '@/ui/stack';
import { Surface } from '@/ui/surface';
import { useColors } from '@/ui/theme';
import { DayDate } from './day-date';
import { DayOffRow } from './day-off-row';
import type { DayStep } from './day-sheet';
import { WorkoutDayRow } from './workout-day-row';

interface Props {
  schedule: Schedule;
  day: PlanDay;
  today: CalendarDate;
  isPreviewed: boolean;
  onPreview?: () => void;
  onOpen: (step: DayStep) => void;
}

export function DayCard({ schedule, day, today, isPreviewed, onPreview, onOpen }: Props): ReactNode {
  const { brand } = useColors();
  const { cramped } = useLayout();
  const edits = editsFor(schedule, day, today);
  const openMenu = edits.length > 0 ? () => onOpen('menu') : undefined;
  const workoutTone = day.date === today ? 'deep' : 'card';

  return (
    <Stack gap={cramped ? 4 : 8} style={!cramped && styles.dated}>
      <DayDate date={day.date} isToday={day.date === today} inFull={cramped} />
      <Surface
        tone={day.videoId ? workoutTone : 'fill'}
        padding={0}
        style={[styles.card, isPreviewed && [styles.previewed, { outlineColor: brand }]]}
      >
        {day.videoId ? (
          <WorkoutDayRow
            plan={schedule.plan}
            day={day}
            today={today}
            onPress={onPreview}
            onLongPress={openMenu}
          />
        ) : (
          <DayOffRow
            day={day}
            today={today}
            onAdd={edits.includes('swap') ? () => onOpen('swap') : undefined}
            onMenu={openMenu}
          />
        )}
        {openMenu && (
          <IconButton
            variant="bare"
            icon={EllipsisVertical}
            label={`Change ${longDate(day.date)}`}
            onPress={openMenu}
          />
        )}
      </Surface>
    </Stack>
  );
}

const styles = StyleSheet.create({
  dated: { flexDirection: 'row', alignItems: 'center' },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 8,
    paddingRight: 4,
  },
  previewed: { outlineWidth: 2, outlineStyle: 'solid' },
});
