import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { Region } from '@/services/data';

export function deviceRegion(): Region {
  return {
    units: getLocales()[0].measurementSystem === 'us' ? 'lb' : 'kg',
    firstWeekday: (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}
