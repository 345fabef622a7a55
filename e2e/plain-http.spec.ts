import { launchOptions } from './support/browser';
import { openTab, press } from './support/controls';
import { followInvite, openLobby, startTogether } from './support/live';
import { test as base, workout } from './support/live-test';
import { onboard } from './support/onboarding';
import { storedSchedule } from './support/plan';
import { expectPlaying, saveWorkout, seekTo } from './support/player';
import { serveLibraryOf, workoutWithId } from './support/small-library';
import { expect } from './support/test';

/** As a phone sees a laptop on the same Wi-Fi. Browsers trust localhost, and withhold much from any other name. */
const HOST = 'coach.test';

const test = base.extend({
  baseURL: ({ server }, provide) => provide(server.url.replace('127.0.0.1', HOST)),
});
test.use({
  downloads: 'all',
  launchOptions: launchOptions([`--host-resolver-rules=MAP ${HOST} 127.0.0.1`]),
});

test('over plain HTTP she makes a plan, does a workout, sees it in Progress and backs it up', async ({
  page,
}) => {
  await onboard(page);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);

  await expect(page).toHaveURL('/plan');
  await serveLibraryOf(page, workoutWithId((await storedSchedule(page)).days[0].videoId));
  await page.goto('/');
  await press(page, 'Start');
  await expectPlaying(page);
  await seekTo(page, 1);
  await saveWorkout(page);
  await openTab(page, 'Progress');
  await expect(page.getByRole('group', { name: 'Workout: 1' })).toBeVisible();

  await openTab(page, 'Settings');
  const saving = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Back up' }).click();
  expect(await (await saving).failure()).toBeNull();
});

test('over plain HTTP she signs in, copies her invite and trains with a friend', async ({
  phoneOf,
  server,
}) => {
  const [host, guest] = [await phoneOf('Host'), await phoneOf('Guest')];
  const code = await openLobby(host, server.inbox, workout.id);
  await press(host, 'Share link');
  await expect(host.getByText('Link copied')).toBeVisible();

  await followInvite(guest, server.inbox, code);
  await startTogether(host, guest);
  expect(await guest.evaluate(() => isSecureContext)).toBe(false);
});
