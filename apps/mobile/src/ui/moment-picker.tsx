import { localDate } from '@coach/core/calendar/date';
import { shortDate } from '@coach/core/calendar/format';
import { yearOf } from '@coach/core/calendar/nearby-date';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Chip } from './chip';
import type { MomentPickerProps } from './moment-picker-props';
import { useColors } from './theme';

const hoursAndMinutes = (moment: Date): string => moment.toTimeString().slice(0, 5);
/** A time needs some date to stand on, and no clock changes on this one. */
const ANY_DAY = '2027-01-15';

/** The platform's own picker of a date or a time. */
export function MomentPicker({ label, mode, value, latest, onChange }: MomentPickerProps): ReactNode {
  const { brand } = useColors();
  const isDate = mode === 'date';
  const picker = {
    mode,
    value: new Date(isDate ? `${value}T12:00:00` : `${ANY_DAY}T${value}:00`),
    maximumDate: latest === undefined ? undefined : new Date(`${latest}T23:59:59`),
    onValueChange: (_: unknown, moment: Date) =>
      onChange(isDate ? localDate(moment) : hoursAndMinutes(moment)),
  };

  if (Platform.OS === 'ios') {
    return <DateTimePicker {...picker} display="compact" accentColor={brand} accessibilityLabel={label} />;
  }
  const shown = isDate ? `${shortDate(value)} ${yearOf(value)}` : value;
  return (
    <Chip
      opensSheet
      label={shown}
      aria-label={`${label}: ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
