import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { followTimeZone } from './time-zone';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const moveTo = (timeZone: string) => (getCalendars as jest.Mock).mockReturnValue([{ timeZone }]);

test('the app starts afresh when she comes back to it in another time zone, and only then', () => {
  const reload = jest.spyOn(globalThis.expo, 'reloadAppAsync').mockResolvedValue();
  moveTo('America/Los_Angeles');
  followTimeZone();
  const [[, changeTo]] = jest.mocked(AppState).addEventListener.mock.calls;

  changeTo('active');
  moveTo('Europe/London');
  changeTo('background');
  expect(reload).not.toHaveBeenCalled();
  changeTo('active');
  expect(reload).toHaveBeenCalledTimes(1);
});
