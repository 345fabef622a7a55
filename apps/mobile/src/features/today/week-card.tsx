import type { CalendarDate } from '@coach/core/calendar/date';
import { tallyOf } from '@coach/core/plan/days';
import type { PlanDay } from '@coach/core/plan/plan';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNextReminder } from '@/reminding/use-next-reminder';
import { ProgressRing } from '@/ui/progress-ring';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { DayDot } from './day-dot';

export function WeekCard({ days, today }: { days: PlanDay[]; today: CalendarDate }): ReactNode {
  const { done, planned } = tallyOf(days);
  const nextReminder = useNextReminder();
  return (
    <RowGroup>
      <Inline wrap gap={12} justify="center" style={styles.week}>
        <ProgressRing label={`${done} of ${planned} workouts done this week`} value={done} segments={planned}>
          <Text variant="heading">{`${done}/${planned}`}</Text>
          <Text variant="caption" color="muted">
            done
          </Text>
        </ProgressRing>
        <Stack gap={4} style={styles.days}>
          <Text variant="strong" level={2}>
            This week
          </Text>
          <Inline justify="space-between">
            {days.map((day) => (
              <DayDot key={day.id} day={day} today={today} />
            ))}
          </Inline>
        </Stack>
      </Inline>
      <Row
        chevron
        icon={Bell}
        title="Next reminder"
        value={nextReminder ?? 'None set'}
        onPress={() => router.push('/reminders')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  week: { paddingVertical: 14 },
  days: { flexGrow: 1, flexBasis: 196 },
});
