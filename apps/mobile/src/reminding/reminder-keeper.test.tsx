import type { Records } from '@coach/core/records/records';
import { aLog, aReminder } from '@coach/core/test/records';
import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, View } from 'react-native';
import { deviceNotifications } from '@/adapters/notifications';
import { ServicesContext, type Services } from '@/services/services';
import { openRecordStore } from '@/store/record-store';
import { RecordStoreContext } from '@/store/use-records';
import { memoryStorage } from '../../test/memory-storage';
import { phone, resetPhone } from '../../test/phone-notifications';
import { clearReminders } from './reconcile';
import { ReminderKeeper } from './reminder-keeper';
import { useReminderStatus } from './reminder-status';

const MONDAY = '2027-01-04';
const at = (date: string, time: string) => new Date(`${date}T${time}`).getTime();
const everyDay = (time: string) => [0, 1, 2, 3, 4, 5, 6].map((weekday) => aReminder(weekday, time));
const pendingTimes = () =>
  [...phone.pending.values()].map(({ trigger }) => trigger.date).sort((a, b) => a - b);

async function after(event: () => unknown) {
  act(() => void event());
  await act(() => jest.advanceTimersByTimeAsync(0));
}

function comeToFront() {
  for (const [, listener] of jest.mocked(AppState).addEventListener.mock.calls) listener('active');
}

async function launch(records: Partial<Records> = {}, initialUrl = '/') {
  const notifications = deviceNotifications();
  const services = { notifications } as Services;
  const store = openRecordStore(memoryStorage());
  store.change(({ preferences }) => ({
    preferences: { ...preferences, remindersOn: true },
    reminders: everyDay('18:00'),
    ...records,
  }));
  const Layout = () => (
    <ServicesContext value={services}>
      <RecordStoreContext value={store}>
        <Stack />
        <ReminderKeeper />
      </RecordStoreContext>
    </ServicesContext>
  );
  renderRouter({ _layout: Layout, index: () => <View />, settings: () => <View /> }, { initialUrl });
  await after(() => {});
  return { store, notifications };
}

beforeEach(() => {
  jest.useFakeTimers({ now: at(MONDAY, '09:00') });
  jest.clearAllMocks();
  useReminderStatus.setState(useReminderStatus.getInitialState(), true);
  resetPhone();
  phone.status = 'granted';
});

test('the soonest 60 are scheduled, and topped up when she comes back', async () => {
  await launch();
  expect(pendingTimes()).toHaveLength(60);
  expect(pendingTimes()[0]).toBe(at(MONDAY, '18:00'));

  jest.setSystemTime(at('2027-01-24', '19:00'));
  await after(comeToFront);
  expect(pendingTimes()).toHaveLength(60);
  expect(pendingTimes()[0]).toBe(at('2027-01-25', '18:00'));
});

test('a new time replaces all 60 without passing the limit of 64', async () => {
  const { store } = await launch();
  await after(() => store.change(() => ({ reminders: everyDay('07:30') })));
  expect(pendingTimes().map((time) => new Date(time).getHours())).toEqual(Array(60).fill(7));
});

test('a log cancels that day’s reminder, and deleting the log brings it back', async () => {
  const { store } = await launch();
  await after(() => store.change(() => ({ logs: [aLog({ date: MONDAY })] })));
  expect(pendingTimes()[0]).toBe(at('2027-01-05', '18:00'));
  await after(() => store.change(() => ({ logs: [] })));
  expect(pendingTimes()[0]).toBe(at(MONDAY, '18:00'));
});

test('nothing is scheduled until she allows notifications in the system’s settings', async () => {
  phone.status = 'denied';
  await launch();
  expect(pendingTimes()).toEqual([]);

  phone.status = 'granted';
  await after(comeToFront);
  expect(pendingTimes()).toHaveLength(60);
});

test('clearing wins over a pass that is still under way', async () => {
  const { store, notifications } = await launch();
  act(() => void store.change(() => ({ reminders: everyDay('07:30') })));
  await after(() => clearReminders(notifications));
  expect(pendingTimes()).toEqual([]);
});

test('a tap opens Today, whether it launched the app or not', async () => {
  phone.launchingTap = {};
  await launch({}, '/settings');
  expect(screen).toHavePathname('/');
  expect(phone.launchingTap).toBeNull();

  await after(() => router.push('/settings'));
  await after(() => phone.tapListeners.forEach((listener) => listener()));
  expect(screen).toHavePathname('/');
});

test.each(['granted', 'denied'] as const)('she is asked, and her answer stands: %s', async (answer) => {
  Object.assign(phone, { status: 'undetermined', answer });
  const notifications = deviceNotifications();
  expect(await notifications.permission()).toBe('undetermined');
  expect(await notifications.requestPermission()).toBe(answer);
  expect(await notifications.permission()).toBe(answer);
});

test('iOS’s provisional permission is enough, and a silenced Android channel is not', async () => {
  const isIos = process.env.EXPO_OS === 'ios';
  if (isIos) phone.status = 'provisional';
  else phone.channels.set('reminders', { importance: 2 });
  expect(await deviceNotifications().permission()).toBe(isIos ? 'granted' : 'denied');
});

test('a reminder that has passed while it waited its turn is dropped without an error', async () => {
  await deviceNotifications().schedule({ id: 'late', date: MONDAY, time: '09:00', at: Date.now() });
  expect(pendingTimes()).toEqual([]);
});
