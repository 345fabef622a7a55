import { shortWeekdayName, weekdayName, WEEKDAYS_FROM_MONDAY } from '@coach/core/calendar/format';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { Chip } from '@/ui/chip';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';
import { Segmented, type Segment } from '@/ui/segmented';
import { Inline, Stack } from '@/ui/stack';
import { SwitchRow } from '@/ui/switch-row';
import { toggled } from './toggled';
import type { ProfileForm } from './use-profile-form';

const numbered = (values: number[]): Segment<number>[] =>
  values.map((value) => ({ value, label: String(value) }));
const DAYS = numbered([2, 3, 4, 5, 6]);
/** The lengths that workouts come in: any answer between two of them would give the same plan as one. */
const MINUTES = numbered([10, 15, 20, 25, 30, 40, 50, 60]);

export function ScheduleFields({ form: { draft, change } }: { form: ProfileForm }): ReactNode {
  const { weekdays } = draft;
  return (
    <Stack gap={24}>
      <Section title="Days per week">
        <Segmented
          label="Days per week"
          variant="heading"
          columns={5}
          options={DAYS}
          value={draft.daysPerWeek}
          onChange={(daysPerWeek) => change({ daysPerWeek })}
        />
      </Section>
      <Section title="Minutes per session">
        <Segmented
          label="Minutes per session"
          variant="heading"
          columns={4}
          options={MINUTES}
          value={draft.minutesPerSession}
          onChange={(minutesPerSession) => change({ minutesPerSession })}
        />
      </Section>
      <Stack gap={12}>
        <RowGroup>
          <SwitchRow
            icon={CalendarDays}
            title="Choose my weekdays"
            detail={
              weekdays
                ? `${weekdays.length} of ${draft.daysPerWeek} chosen`
                : 'Or I’ll spread them out for you'
            }
            on={weekdays !== undefined}
            onChange={(on) => change({ weekdays: on ? [] : undefined })}
          />
        </RowGroup>
        {weekdays && (
          <Inline wrap gap={8} role="group" aria-label="Weekdays">
            {WEEKDAYS_FROM_MONDAY.map((weekday) => (
              <Chip
                key={weekday}
                label={shortWeekdayName(weekday)}
                aria-label={weekdayName(weekday)}
                selected={weekdays.includes(weekday)}
                onPress={() => change({ weekdays: toggled(weekdays, weekday).sort() })}
              />
            ))}
          </Inline>
        )}
      </Stack>
    </Stack>
  );
}
