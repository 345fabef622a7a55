import { weekdayOf, type CalendarDate } from '@coach/core/calendar/date';
import { weekdayName } from '@coach/core/calendar/format';
import type { PlanDay } from '@coach/core/plan/plan';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { lookOf } from '@/planning/day-look';
import { Icon } from '@/ui/icon';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { TONES } from '@/ui/tones';

const DONE = { tint: 'brand', ink: 'card' } as const;

export function DayDot({ day, today }: { day: PlanDay; today: CalendarDate }): ReactNode {
  const colors = useColors();
  const weekday = weekdayName(weekdayOf(day.date));
  const { label, icon, tone } = lookOf(day, today);
  const { tint, ink } = day.status === 'done' ? DONE : TONES[tone];
  const isToCome = day.videoId !== undefined && tone === 'line';

  return (
    <Stack accessible role="img" aria-label={`${weekday}: ${label}`} gap={2} align="center">
      <Text variant="caption" color={day.date === today ? 'ink' : 'muted'}>
        {weekday[0]}
      </Text>
      <View
        style={[
          styles.dot,
          { backgroundColor: colors[tint], borderColor: colors[isToCome ? 'outline' : tint] },
        ]}
      >
        {!isToCome && <Icon glyph={icon} size={14} color={ink} />}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
