import { callServer } from './http';

test('an answer whose body never ends, as on Android after a dropped connection, times out', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ status: 200, text: () => new Promise(() => {}) } as Response);

  const outcome = callServer('https://coach.test/v1/partners').catch((error: unknown) => error);
  await jest.runAllTimersAsync();
  expect(await outcome).toMatchObject({ code: 'unreachable' });
});
