import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { Region } from '@/services/data';

export function deviceRegion(): Region {
  const [{ measurementSystem, decimalSeparator }] = getLocales();
  return {
    units: measurementSystem === 'us' ? 'lb' : 'kg',
    usesDecimalComma: decimalSeparator === ',',
    firstWeekday: (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}
