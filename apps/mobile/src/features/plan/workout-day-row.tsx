import type { CalendarDate } from '@coach/core/calendar/date';
import { longDate } from '@coach/core/calendar/format';
import type { Plan, PlanDay } from '@coach/core/plan/plan';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { VideoThumbnail } from '@/media/video-thumbnail';
import { lookOf } from '@/planning/day-look';
import { openDay } from '@/planning/routes';
import { useDayWorkout } from '@/planning/use-day-workout';
import { Badge } from '@/ui/badge';
import { factsLine } from '@/ui/format';
import { Row } from '@/ui/row';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';

interface Props {
  plan: Plan;
  day: PlanDay;
  today: CalendarDate;
  /** In place of opening the day's page. */
  onPress?: () => void;
  onLongPress?: () => void;
}

export function WorkoutDayRow({ plan, day, today, onPress, onLongPress }: Props): ReactNode {
  const { title, video, length, swaps, log } = useDayWorkout(plan, day);
  const look = lookOf(day, today);
  return (
    <Row
      title={title}
      aria-label={factsLine([title, longDate(day.date), look.label, length])}
      leading={<VideoThumbnail video={video} swaps={swaps} size={64} />}
      detail={
        <Inline wrap style={styles.detail}>
          <Badge {...look} />
          <Text variant="small" color="muted">
            {length}
          </Text>
        </Inline>
      }
      onPress={onPress ?? (() => openDay(day, { log }))}
      onLongPress={onLongPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { flex: 1 }, detail: { columnGap: 8, marginTop: 2 } });
