import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { Region } from '@/services/data';

/** Each part is read when a screen asks for it, since loading locale data would hold up a launch. */
export function deviceRegion(): Region {
  return {
    get units() {
      return getLocales()[0].measurementSystem === 'us' ? 'lb' : 'kg';
    },
    get usesDecimalComma() {
      return getLocales()[0].decimalSeparator === ',';
    },
    get firstWeekday() {
      return (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
    },
  };
}
