import { cut } from '@coach/core/cut/cut';
import { downloadOrder } from '@coach/core/downloads/download-order';
import { movesOf } from '@coach/core/playback/moment';
import { sketchedPlan } from '@coach/core/test/records';
import { PHONE } from './support/browser';
import { press } from './support/controls';
import { expectInStep, expectPaused, followInvite, openLobby, partnerStatus, signIn } from './support/live';
import { library, PREGNANT, test, workout } from './support/live-test';
import { expectPlaying, saveWorkout, seekTo, videoTime, waitForMedia } from './support/player';
import { readRecords } from './support/records';
import { expect } from './support/test';
import { holdRequests } from './support/trouble';

test.use({ downloads: 'all' });
test.slow();

function planForToday() {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: PHONE.timezoneId });
  const schedule = sketchedPlan(today, 'P'.padEnd(28, '.'));
  Object.assign(schedule.days[0], { videoId: workout.id, edited: true });
  return schedule;
}

test('acceptance 10: the guest pauses with the host at 1:00, and both log the workout', async ({
  phoneOf,
  train,
}) => {
  const host = await phoneOf('Host', { plans: [planForToday()] });
  const guest = await phoneOf('Guest', { fit: PREGNANT });
  const guestSaid: unknown[] = [];
  guest.on('websocket', (socket) => socket.on('framesent', ({ payload }) => guestSaid.push(payload)));
  guest.on('request', (request) => guestSaid.push(request.postData()));
  await train(host, guest);

  await seekTo(host, 0.1);
  await press(host, 'Pause');
  await expectPaused(guest);
  await expectInStep(host, guest, 0.1);
  expect(await videoTime(guest)).toBeGreaterThan(58);
  await expect(partnerStatus(guest, 'Host: Paused')).toBeVisible();

  await test.step('each sees her own safe move in the same slot', async () => {
    const slot = movesOf(cut(workout, library, { fit: PREGNANT })).find(({ swap }) => swap)!;
    const { from, to } = slot.swap!;
    await seekTo(host, (slot.startSec + slot.durationSec / 3) / workout.durationSec);
    await expect(host.getByRole('heading', { name: from.name })).toBeVisible();
    await expect(guest.getByRole('heading', { name: to.name })).toBeVisible();
    expect(String(guestSaid)).toContain('ping');
    expect(String(guestSaid)).not.toMatch(new RegExp(`pregnant|${to.id}`));
  });

  await test.step('taps and reactions cross over, and she sees that hers went', async () => {
    await guest.getByRole('button', { name: /Tap to count/ }).click({ clickCount: 3 });
    await expect(host.getByRole('group', { name: 'Guest: 3' })).toBeVisible();
    await Promise.all([
      expect(guest.getByText('Host: High five')).toBeVisible(),
      expect(host.getByText('You: High five')).toBeVisible(),
      press(host, 'High five'),
    ]);
  });

  const liveSessionId = new URL(host.url()).pathname.split('/').at(-1);
  await seekTo(host, 1);
  for (const [page, effort] of new Map([
    [host, 6],
    [guest, 8],
  ])) {
    await saveWorkout(page, effort);
    await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
    expect((await readRecords(page)).logs).toMatchObject([{ videoId: workout.id, liveSessionId, effort }]);
  }
  expect((await readRecords(host)).plans[0].days[0].status).toBe('done');
});

test('after 30 s without the host, the guest continues solo from the same place', async ({
  phoneOf,
  train,
}) => {
  const [host, guest] = [await phoneOf('Host'), await phoneOf('Guest')];
  await guest.clock.install({ time: Date.now() - 4 * 60_000 });
  await train(host, guest);
  await seekTo(host, 0.5);
  await press(host, 'Pause');
  await expectInStep(host, guest, 0.1);
  const leftAt = await videoTime(guest);
  await host.goto('about:blank');

  await expect(partnerStatus(guest, 'Host: Disconnected')).toBeVisible();
  await expect(guest.getByRole('button', { name: 'High five' })).toBeDisabled();
  await expect(guest.getByRole('button', { name: 'Continue solo' })).toBeHidden();
  await guest.clock.fastForward(30_000);
  await press(guest, 'Continue solo');

  await expect(guest).toHaveURL(/\/player/);
  await expectPlaying(guest);
  expect(await videoTime(guest)).toBeGreaterThan(leftAt - 1);
  expect(await videoTime(guest)).toBeLessThan(leftAt + 60);
  await press(guest, 'End workout');
  await saveWorkout(guest);
  expect((await readRecords(guest)).logs).toMatchObject([{ liveSessionId: expect.any(String) }]);
});

test('a sign-out does not stop her video, and a host who ends offline is heard later', async ({
  phoneOf,
  train,
  server,
}) => {
  const [host, guest] = [await phoneOf('Host'), await phoneOf('Guest')];
  const { guestEmail } = await train(host, guest);

  await test.step('the guest signs out in another tab, and in again', async () => {
    const tab = await guest.context().newPage();
    await tab.goto('/settings');
    await tab.getByRole('button', { name: 'Sign out' }).click();
    await expect(guest.getByText('You were signed out')).toBeVisible();
    await tab.close();
    await expectPlaying(guest);

    await guest.reload();
    await expect(guest.getByRole('button', { name: 'Continue solo' })).toBeVisible();
    await signIn(guest, server.inbox, guestEmail);
    await expectPlaying(guest);
    await expectInStep(host, guest);
  });

  await host.route('**/v1/live/*', (route) => route.abort());
  await press(host, 'End workout');
  await press(host, 'End session');
  await saveWorkout(host);
  await expect(host.getByRole('tab', { name: 'Today' })).toBeVisible();
  await host.unrouteAll();
  await expect(guest.getByText('This session has ended')).toBeVisible({ timeout: 90_000 });
  await press(guest, 'Play');
  await expectPlaying(guest);
});

test('a guest who is still downloading holds nobody up, and starts only if she still has her seat', async ({
  phoneOf,
  server,
}) => {
  async function slowGuest(name: string, code: string) {
    const page = await phoneOf(name);
    const finishDownload = await holdRequests(page, '**/media/clips/*', (route) => route.continue());
    await followInvite(page, server.inbox, code);
    return { page, finishDownload };
  }

  const host = await phoneOf('Host');
  const stranger = await slowGuest('Stranger', await openLobby(host, server.inbox, workout.id));
  await expect(host.getByText('Loading', { exact: true })).toBeVisible();
  await press(host, 'Start together');
  await expectPlaying(host);
  await expect(stranger.page.getByText('Host has started')).toBeVisible();

  await partnerStatus(host, 'Stranger: Paused').click();
  await press(host, 'Remove');
  const turnedAway = stranger.page.getByRole('heading', { name: 'The host closed your place' });
  await expect(turnedAway).toBeVisible();
  stranger.finishDownload();
  await waitForMedia(
    stranger.page,
    downloadOrder(library).map(({ path }) => path),
  );

  const newCode = (await host.getByText(/^Invite code /).innerText()).slice(-6);
  const friend = await slowGuest('Friend', newCode);
  await seekTo(host, 0.5);
  friend.finishDownload();
  await expectPlaying(friend.page);
  await expectInStep(host, friend.page);
  await expect(turnedAway).toBeVisible();
});
