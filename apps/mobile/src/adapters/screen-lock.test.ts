import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { screenLock } from './screen-lock';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

const settled = () => new Promise((resolve) => setImmediate(resolve));

it('stays awake when a live session hands over to the Player, and sleeps after both', async () => {
  const holds = new Set<string>();
  activateKeepAwakeAsync.mockImplementation((tag: string) => Promise.resolve().then(() => holds.add(tag)));
  deactivateKeepAwake.mockImplementation(async (tag: string) => holds.delete(tag));

  const [leaveLive, leavePlayer] = [screenLock.keepAwake(), screenLock.keepAwake()];
  leaveLive();
  await settled();
  expect(holds.size).toBe(1);
  leavePlayer();
  await settled();
  expect(holds.size).toBe(0);
});
