import { isWorkout } from '@coach/core/catalogue/video';
import { cut } from '@coach/core/cut/cut';
import { STANDARD_FIT, type Fit } from '@coach/core/profile/fit';
import { shippedCatalogue } from '@coach/core/test/media';
import { becomeTrainee, followInvite, openLobby, press, startTogether } from './support/live';
import { expectPlaying, saveWorkout, seekTo, videoTime } from './support/player';
import { readRecords } from './support/records';
import { expect, test as base } from './support/test';

const catalogue = shippedCatalogue();
const PREGNANT: Fit = { ...STANDARD_FIT, limits: ['pregnant'] };
const workout = catalogue.videos
  .filter(isWorkout)
  .find((video) => video.durationSec === 600 && cut(video, catalogue, { fit: PREGNANT }).swaps.length > 0);

const test = base.extend({
  /** Each one's sockets pass through here, so that a test can read and drop messages. */
  wire: ({}, provide) => provide({ said: [], drops: () => false }),

  pair: async ({ newContext, server, wire }, provide) => {
    async function phoneOf(name, fit) {
      const page = await (await newContext()).newPage();
      await becomeTrainee(page, name, { fit });
      await page.routeWebSocket(/\/rooms\//, (phone) => {
        const room = phone.connectToServer();
        phone.onMessage((text) => {
          wire.said.push({ name, ...JSON.parse(text) });
          if (!wire.drops(`from ${name}`, JSON.parse(text))) room.send(text);
        });
        room.onMessage((text) => wire.drops(`to ${name}`, JSON.parse(text)) || phone.send(text));
      });
      return page;
    }
    const [host, guest] = [await phoneOf('Host', STANDARD_FIT), await phoneOf('Guest', PREGNANT)];
    await guest.clock.install({ time: Date.now() - 4 * 60_000 });
    await followInvite(guest, server.inbox, await openLobby(host, server.inbox, workout.id));
    await startTogether(host, guest);
    await provide({ host, guest });
  },
});
test.use({ clips: true });
test.slow();

const isPaused = (page) => page.locator('video').evaluate((video) => video.paused);
const gapBetween = async (...pages) =>
  Math.abs((await Promise.all(pages.map(videoTime))).reduce((a, b) => a - b));
const partnerStatus = (page, name) => page.getByRole('status', { name });

test('acceptance 10: the guest pauses with the host at 1:00, and both log the workout', async ({
  pair: { host, guest },
  wire,
}) => {
  await seekTo(host, 0.1);
  await expectPlaying(guest);
  await press(host, 'Pause');
  await expect.poll(() => isPaused(guest)).toBe(true);
  await expect.poll(() => gapBetween(host, guest)).toBeLessThan(0.1);
  expect(await videoTime(guest)).toBeGreaterThan(58);
  await expect(partnerStatus(guest, 'Host: Paused')).toBeVisible();

  await test.step('each sees her own safe move in the same slot', async () => {
    const { startSec, durationSec, swap } = cut(workout, catalogue, { fit: PREGNANT }).segments.find(
      (segment) => segment.kind === 'move' && segment.swap,
    );
    await seekTo(host, (startSec + durationSec / 3) / workout.durationSec);
    await expect(host.getByRole('heading', { name: swap.from.name })).toBeVisible();
    await expect(guest.getByRole('heading', { name: swap.to.name })).toBeVisible();
    expect(JSON.stringify(wire.said)).not.toMatch(new RegExp(`pregnant|${swap.to.id}`));
  });

  await test.step('taps and reactions cross over', async () => {
    await guest.getByRole('button', { name: /Tap to count/ }).click({ clickCount: 3 });
    await expect(host.getByRole('group', { name: 'Guest: 3' })).toBeVisible();
    await Promise.all([expect(guest.getByText('Host: High five')).toBeVisible(), press(host, 'High five')]);
  });

  const sessionId = new URL(host.url()).pathname.split('/').at(-1);
  await seekTo(host, 1);
  for (const [page, effort] of [
    [host, 6],
    [guest, 8],
  ]) {
    await saveWorkout(page, effort);
    await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
    expect((await readRecords(page)).logs).toMatchObject([
      { videoId: workout.id, liveSessionId: sessionId, effort },
    ]);
  }
});

test('a session outlives a lost pause, a dead connection and reloads', async ({
  pair: { host, guest },
  wire,
}) => {
  await test.step('a heartbeat repairs a pause that never arrived', async () => {
    wire.drops = (way, { type }) => way === 'to Guest' && type === 'cmd';
    await press(host, 'Pause');
    await expect.poll(() => isPaused(guest)).toBe(true);
    await press(host, 'Play');
    await expectPlaying(guest);
  });

  await test.step('a send is retried three times, then the connection counts as lost', async () => {
    wire.drops = (way, { type }) =>
      (way === 'from Guest' && type === 'rep') || (way === 'to Guest' && ['state', 'ack'].includes(type));
    await guest.getByRole('button', { name: /Tap to count/ }).click();
    await expect(guest.getByText('Connection lost')).toBeVisible();
    expect(wire.said.filter(({ type }) => type === 'rep').length).toBeLessThanOrEqual(4);
    wire.drops = () => false;
    await expect(host.getByRole('group', { name: 'Guest: 1' })).toBeVisible();
  });

  await seekTo(host, 0.5);
  for (const [name, page] of Object.entries({ guest, host })) {
    await test.step(`the ${name} reloads and is back in step`, async () => {
      await page.reload();
      await expectPlaying(page);
      await expect.poll(() => gapBetween(host, guest)).toBeLessThan(2);
      expect(await videoTime(page)).toBeGreaterThan(295);
    });
  }
  await expect(guest.getByRole('button', { name: /You: 1/ })).toBeVisible();
});

test('after 30 s without the host, the guest continues solo from the same place', async ({
  pair: { host, guest },
}) => {
  await seekTo(host, 0.5);
  await press(host, 'Pause');
  await expect.poll(() => gapBetween(host, guest)).toBeLessThan(0.1);
  const leftAt = await videoTime(guest);
  await host.goto('about:blank');

  await expect(partnerStatus(guest, 'Host: Disconnected')).toBeVisible();
  await expect(guest.getByRole('button', { name: 'Continue solo' })).toBeHidden();
  await guest.clock.fastForward(30_000);
  await press(guest, 'Continue solo');

  await expect(guest).toHaveURL(/\/player\//);
  await expectPlaying(guest);
  expect(await videoTime(guest)).toBeGreaterThan(leftAt - 1);
  expect(await videoTime(guest)).toBeLessThan(leftAt + 60);
  await press(guest, 'End workout');
  await saveWorkout(guest);
  expect((await readRecords(guest)).logs).toMatchObject([{ liveSessionId: expect.any(String) }]);
});
