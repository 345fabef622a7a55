import { weekdayOf, type CalendarDate } from '@coach/core/calendar/date';
import { dayOfMonth, longDate, shortWeekdayName } from '@coach/core/calendar/format';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

interface Props {
  date: CalendarDate;
  isToday: boolean;
  /** One line over the card, where there is no room beside it. */
  inFull: boolean;
}

export function DayDate({ date, isToday, inFull }: Props): ReactNode {
  const quiet = isToday ? 'brand' : 'muted';
  if (inFull) {
    return (
      <Text variant="caption" color={quiet}>
        {longDate(date)}
      </Text>
    );
  }
  return (
    <Stack accessible align="center" style={styles.date}>
      <Text variant="caption" color={quiet}>
        {shortWeekdayName(weekdayOf(date))}
      </Text>
      <Text variant="heading" color={isToday ? 'brand' : 'ink'}>
        {dayOfMonth(date)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ date: { minWidth: 36 } });
