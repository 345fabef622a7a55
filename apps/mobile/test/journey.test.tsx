import { aLog, aProfile } from '@coach/core/test/records';
import { File } from 'expo-file-system';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import type { Services } from '@/services/services';
import { openRecordStore } from '@/store/record-store';
import { installApp, launch, layOut, pass, press } from './phone-app';
import { connectToServer } from './phone-network';
import { spoken } from './phone-speech';
import { players } from './phone-video';

const heading = (name: string | RegExp) => screen.getByRole('heading', { name });
const recordsIn = ({ storage }: Services) => openRecordStore(storage).records();

/** By Android's own button, or on iOS by the one on screen. */
async function goBack(button: string) {
  if (Platform.OS === 'ios') return press(button);
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await pass(0);
}

beforeAll(connectToServer);

test('she gets a plan, does today’s workout, logs it and finds it in Progress', async () => {
  const services = installApp();
  await launch(services);

  fireEvent.changeText(screen.getByLabelText('Age'), '30');
  await press(/Intermediate/, 'radio');
  await press('Continue');
  await goBack('Back');
  expect(screen.getByLabelText('Age')).toHaveDisplayValue('30');
  await press('Continue');
  await press(/Toning/, 'radio');
  await press('Continue');
  await press('4', 'radio');
  await press('10', 'radio');
  await press('Continue');
  await press('Generate my plan');

  expect(heading('Plan')).toBeOnTheScreen();
  const [{ plan, days }] = recordsIn(services).plans;
  expect(plan.source).toBe('ai');
  expect(days.filter(({ videoId }) => videoId)).toHaveLength(16);

  await press('Today', 'tab');
  await press('Start');
  await pass(4000);
  const [player] = players;
  const cut = new File(player.source.uri);
  expect(Buffer.from(cut.bytesSync().subarray(4, 8)).toString()).toBe('ftyp');
  expect(cut.size).toBeGreaterThan(1_000_000);
  expect(player).toMatchObject({ playing: true, audioMixingMode: 'mixWithOthers' });
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 3 });
  expect(spoken).not.toEqual([]);

  await goBack('End workout');
  await press('Yes, completed', 'radio');
  await press(/^7/, 'radio');
  await press('Save workout');
  expect(screen).toHavePathname('/');
  expect(player.isReleased).toBe(true);
  expect(cut.exists).toBe(false);
  const { logs, plans } = recordsIn(services);
  expect(logs).toMatchObject([{ completed: true, effort: 7, planDayId: days[0].id }]);
  expect(plans[0].days[0].status).toBe('done');

  await press('Progress', 'tab');
  await layOut();
  expect(screen.getByLabelText('Workout: 1')).toBeOnTheScreen();
  expect(screen.getByText('7 of 10')).toBeOnTheScreen();
  expect(screen.getByText(logs[0].title)).toBeOnTheScreen();
});

test('an invite link that launches a new install waits through onboarding', async () => {
  await launch(installApp(), 'https://coach.test/join/K7M25V');
  expect(screen.getByText(/Your invite is waiting/)).toBeOnTheScreen();
});

describe('after an error', () => {
  const fault = new Error('A fault');
  const fail = () => {
    throw fault;
  };
  const hers = { profile: aProfile(), logs: [aLog()] };
  let services: Services;

  beforeEach(() => {
    services = { ...installApp(), crashReporter: { report: jest.fn() } };
    openRecordStore(services.storage).change(() => hers);
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  afterEach(() => {
    expect(services.crashReporter.report).toHaveBeenCalledWith(fault);
    expect(recordsIn(services)).toMatchObject(hers);
  });

  test('in a screen that fails every time, she can leave for Today', async () => {
    Object.defineProperty(services, 'region', { get: fail });
    await launch(services, '/log/new');
    await press('Try again');
    expect(heading('Something went wrong')).toBeOnTheScreen();
    await press('Go to Today');
    expect(screen).toHavePathname('/');

    await press('Settings', 'tab');
    await press('Go to Today');
    expect(screen).toHavePathname('/');
    expect(screen.queryByText('Something went wrong')).toBeNull();
  });

  test('behind the screens, she is told and the app goes on', async () => {
    services.notifications.onOpened = fail;
    await launch(services);
    expect(screen.getByText(/couldn’t bring your reminders up to date/)).toBeOnTheScreen();
    await press('Dismiss');
    await press('Settings', 'tab');
    expect(screen.getByRole('button', { name: /Back up/ })).toBeOnTheScreen();
  });

  test('at launch, trying again opens the app', async () => {
    const keys = jest.spyOn(services.storage, 'keys').mockImplementation(fail);
    await launch(services);
    expect(heading('Something went wrong')).toBeOnTheScreen();
    keys.mockRestore();
    await press('Try again');
    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });
});
