import { shortWeekdayName, weekdayName, WEEKDAYS_FROM_MONDAY } from '@coach/core/calendar/format';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { Chip } from '@/ui/chip';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { Inline, Stack } from '@/ui/stack';
import { SwitchRow } from '@/ui/switch-row';
import { toggled } from './toggled';
import type { ProfileForm } from './use-profile-form';

const DAYS = [2, 3, 4, 5, 6];
/** The lengths that workouts come in. */
const MINUTES = [10, 15, 20, 25, 30, 40, 50, 60];

/** Room for the tick, so that choosing a day does not move the next from under her thumb. */
const WEEKDAY_WIDTH = 80;

interface NumberProps {
  label: string;
  among: number[];
  columns: number;
  value: number;
  onChange: (value: number) => void;
}

function NumberChoice({ among, ...choice }: NumberProps): ReactNode {
  const options = among.map((value) => ({ value, label: String(value) }));
  return (
    <Section title={choice.label}>
      <Segmented variant="heading" options={options} {...choice} />
    </Section>
  );
}

export function ScheduleFields({ form: { draft, change } }: { form: ProfileForm }): ReactNode {
  const { weekdays } = draft;
  return (
    <Stack gap={24}>
      <NumberChoice
        label="Days per week"
        among={DAYS}
        columns={5}
        value={draft.daysPerWeek}
        onChange={(daysPerWeek) => change({ daysPerWeek })}
      />
      <NumberChoice
        label="Minutes per session"
        among={MINUTES}
        columns={4}
        value={draft.minutesPerSession}
        onChange={(minutesPerSession) => change({ minutesPerSession })}
      />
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
                style={{ minWidth: WEEKDAY_WIDTH }}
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
