import { shortWeekdayName, weekdayName } from '@coach/core/calendar/format';
import type { Reminder } from '@coach/core/records/reminder';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { clockTime } from '@/reminding/clock-time';
import { useReminderSettings } from '@/reminding/use-reminder-settings';
import { Button } from '@/ui/button';
import { useLayout } from '@/ui/layout';
import { MomentPicker } from '@/ui/moment-picker';
import { RowGroup } from '@/ui/row-group';
import { Inline } from '@/ui/stack';
import { SwitchRow } from '@/ui/switch-row';

/** The least window in which "Wednesday", its switch and its time share a line. */
const FULL_NAMES_WIDTH = 375;

export function ReminderTimes(): ReactNode {
  const { week, edit } = useReminderSettings();
  const [lastTime, setLastTime] = useState<string>();

  function editDay(weekday: number, changes: Partial<Reminder>): void {
    edit((reminder) => (reminder.weekday === weekday ? { ...reminder, ...changes } : reminder));
    if (changes.time) setLastTime(changes.time);
  }

  return (
    <>
      <RowGroup title="Days and times">
        {week.map((reminder) => (
          <DayRow
            key={reminder.weekday}
            reminder={reminder}
            onChange={(changes) => editDay(reminder.weekday, changes)}
          />
        ))}
      </RowGroup>
      {lastTime !== undefined && week.some(({ time }) => time !== lastTime) && (
        <Button
          variant="secondary"
          label={`Use ${clockTime(lastTime)} for all my days`}
          onPress={() => edit((reminder) => ({ ...reminder, time: lastTime }))}
        />
      )}
    </>
  );
}

interface DayProps {
  reminder: Reminder;
  onChange: (changes: Partial<Reminder>) => void;
}

function DayRow({ reminder, onChange }: DayProps): ReactNode {
  const { width, fontScale } = useLayout();
  const cramped = width / fontScale < FULL_NAMES_WIDTH;
  const day = weekdayName(reminder.weekday);
  return (
    <Inline wrap style={styles.day}>
      <SwitchRow
        title={cramped ? shortWeekdayName(reminder.weekday) : day}
        aria-label={day}
        on={reminder.enabled}
        onChange={(enabled) => onChange({ enabled })}
        style={[styles.toggle, { flexBasis: (cramped ? 96 : 150) * fontScale }]}
      />
      <MomentPicker
        label={`${day} time`}
        mode="time"
        value={reminder.time}
        onChange={(time) => onChange({ time, enabled: true })}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  day: { columnGap: 12, paddingVertical: 4 },
  toggle: { flexGrow: 1, flexShrink: 1 },
});
