import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

const phoneZone = (): string | null => getCalendars()[0].timeZone;

/** Hermes keeps the zone that it started in. After a flight, her days and reminders would run on home time. */
export function followTimeZone(): void {
  const startedIn = phoneZone();
  AppState.addEventListener('change', (state) => {
    if (state === 'active' && phoneZone() !== startedIn) void reloadAppAsync('The time zone changed');
  });
}
