import type { CalendarDate } from '@coach/core/calendar/date';
import type { PlanDay } from '@coach/core/plan/plan';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { lookOf } from '@/planning/day-look';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

interface Props {
  day: PlanDay;
  today: CalendarDate;
  onAdd?: () => void;
  onMenu?: () => void;
}

/** A rest day, or one that she emptied and can fill again. */
export function DayOffRow({ day, today, onAdd, onMenu }: Props): ReactNode {
  const invites = !day.isRest && onAdd !== undefined;
  const { icon, label } = invites ? { icon: Plus, label: 'Add a workout' } : lookOf(day, today);
  const color = invites ? 'brand' : 'muted';
  const content = (
    <>
      <Icon glyph={icon} size={18} color={color} />
      <Text variant="label" color={color} grow>
        {label}
      </Text>
    </>
  );

  if (!onMenu) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={invites ? onAdd : onMenu} onLongPress={onMenu} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 48, paddingLeft: 8 },
});
