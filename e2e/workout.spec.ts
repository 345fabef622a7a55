import type { Catalogue } from '@coach/core/catalogue/catalogue';
import { downloadOrder } from '@coach/core/downloads/download-order';
import { shippedCatalogue } from '@coach/core/test/media';
import { aSchedule } from '@coach/core/test/plans';
import { aProfile } from '@coach/core/test/records';
import type { Page } from '@playwright/test';
import { openTab, press } from './support/controls';
import { onboard } from './support/onboarding';
import { expectPlaying, pictureOf, saveWorkout, seekTo, waitForMedia } from './support/player';
import { readRecords, seedRecords } from './support/records';
import { serveLibraryOf, workoutWithId } from './support/small-library';
import { expect, test } from './support/test';

test.use({ downloads: 'all' });

const TODAY = '2027-01-11';
const MIDDAY = `${TODAY}T12:00:00Z`;

const shipped = shippedCatalogue();
const filesOf = (catalogue: Catalogue) => downloadOrder(catalogue).map(({ path }) => path);
const everyFile = filesOf(shipped);

async function startToday(page: Page) {
  await openTab(page, 'Today');
  await press(page, 'Start');
  await expectPlaying(page);
}

async function endAndLog(page: Page) {
  await page.getByRole('button', { name: 'End workout' }).click();
  await saveWorkout(page);
  await expect(page.getByText('Done for today')).toBeVisible();
}

test('acceptance 4: a workout finished with effort 7 is done in the plan and shows in Progress', async ({
  page,
}) => {
  await page.clock.setSystemTime(MIDDAY);
  await onboard(page);
  await startToday(page);
  const picture = await pictureOf(page);
  await expect.poll(() => pictureOf(page)).not.toBe(picture);

  // The last seconds play out by themselves.
  await seekTo(page, 0.998);
  await saveWorkout(page, 7);
  await expect(page.getByText('Done for today')).toBeVisible();

  await openTab(page, 'Plan');
  await expect(page.getByRole('main').getByText('Done', { exact: true })).toHaveCount(1);
  await openTab(page, 'Progress');
  await expect(page.getByRole('group', { name: 'Workout: 1' })).toBeVisible();
  await expect(page.getByRole('img', { name: /Average effort.*7/ })).toBeVisible();

  const { logs, plans, checkpoint } = await readRecords(page);
  const today = plans[0].days[0];
  expect(logs).toMatchObject([{ completed: true, effort: 7, videoId: today.videoId, planDayId: today.id }]);
  expect([today.status, checkpoint]).toEqual(['done', null]);
  expect(logs[0].durationSec, 'the seek adds nothing').toBeLessThan(120);
});

test('a planned workout plays and is logged with the network off', async ({ page, context }) => {
  const schedule = aSchedule(shipped, aProfile(), TODAY);
  const library = await serveLibraryOf(page, workoutWithId(schedule.days[0].videoId));
  await page.clock.setSystemTime(MIDDAY);
  await seedRecords(page, { profile: aProfile(), plans: [schedule] });
  await page.goto('/');
  await waitForMedia(page, filesOf(library));
  await page.reload();
  await expect(page.getByText('Today’s workout')).toBeVisible();

  await context.setOffline(true);
  await startToday(page);
  await endAndLog(page);
});

test('her requests are the same whether or not she is pregnant with sore knees', async ({
  newContext,
  server,
}) => {
  test.slow(true, 'It downloads the library twice');

  async function journey(fit: string[]) {
    const page = await (await newContext()).newPage();
    const requests: string[] = [];
    page.context().on('request', (request) => {
      const sent = [request.url(), request.method(), JSON.stringify(request.headers()), request.postData()];
      if (request.url().startsWith('http')) requests.push(sent.join(' '));
    });
    page.on('websocket', (socket) => requests.push(socket.url()));

    await page.clock.setSystemTime(MIDDAY);
    await onboard(page, { level: 'Advanced', fit });
    await startToday(page);
    await waitForMedia(page, everyFile);
    await page.reload();
    await expectPlaying(page);
    await page.getByRole('button', { name: 'Signs to stop' }).click();
    await expect(page.getByRole('heading', { name: 'For everyone' })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'In pregnancy' })).toBeVisible({
      visible: fit.length > 0,
    });
    await page.getByRole('button', { name: 'Close' }).click();
    await endAndLog(page);

    const { plans } = await readRecords(page);
    await page.close();
    const [{ plan, days }] = plans;
    return {
      // The reloaded address names her plan's day, by an id that is random for everyone.
      requests: requests.map((request) => request.replaceAll(plan.id, 'plan')),
      videoIds: days.map(({ videoId }) => videoId),
    };
  }

  const hers = await journey(['Pregnant', 'Sensitive knees']);
  const others = await journey([]);

  expect(hers.videoIds).not.toEqual(others.videoIds);
  // The plan request races the downloads, so order is compared among the downloads alone.
  expect(hers.requests.toSorted()).toEqual(others.requests.toSorted());
  for (const { requests } of [hers, others]) {
    const media = requests.map((request) => request.split(' ')[0]).filter((url) => url.includes('/media/'));
    expect(media).toEqual(everyFile.map((path) => `${server.url}/media/${path}`));
  }
});
