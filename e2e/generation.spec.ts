import { shippedCatalogue } from '@coach/core/test/media';
import { aLogFor, aSchedule, workoutDays } from '@coach/core/test/plans';
import { aProfile } from '@coach/core/test/records';
import { onboard } from './support/onboarding';
import { dayCards, storedSchedule } from './support/plan';
import { readRecords, seedRecords } from './support/records';
import { expect, test } from './support/test';

const PLANS = '**/v1/plans';

test('acceptance 1: a fresh install gets four weeks with 16 workouts, and rest on the other days', async ({
  page,
}) => {
  await onboard(page, { age: 30, level: 'Intermediate', goal: 'Toning', days: 4, minutes: 30 });

  for (const week of [1, 2, 3, 4]) {
    await page.getByRole('tab', { name: `Week ${week}` }).click();
    await expect(dayCards(page).filter({ hasText: /\d+ min/ })).toHaveCount(4);
    await expect(dayCards(page).filter({ hasText: 'Rest day' })).toHaveCount(3);
  }
  expect((await storedSchedule(page)).plan).toMatchObject({ source: 'ai', weeks: 4, goal: 'toning' });
});

test('acceptance 2: when the planner fails she can retry, or use a standard plan', async ({ page }) => {
  let asked = 0;
  await page.route(PLANS, (route) => {
    asked++;
    return route.fulfill({ status: 500 });
  });
  await onboard(page);
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('button', { name: 'Use a standard plan' }).click();

  await expect(page.getByText('This is a standard plan')).toBeVisible();
  const schedule = await storedSchedule(page);
  expect([asked, schedule.plan.source, workoutDays(schedule).length]).toEqual([2, 'template', 16]);
});

test('broken JSON gets one retry, and an unknown id after that gets the standard plan', async ({ page }) => {
  let asked = 0;
  await page.route(PLANS, async (route) => {
    const answer = await (await route.fetch()).text();
    const body = ++asked === 1 ? answer.slice(0, 200) : answer.replace('"videoId":"', '"videoId":"invented-');
    await route.fulfill({ contentType: 'application/json', body });
  });
  await onboard(page);

  await expect(page.getByText('This is a standard plan')).toBeVisible();
  expect(asked).toBe(2);
});

test('a planner that stays silent for 20 seconds gives way to the standard plan', async ({ page }) => {
  await page.clock.install();
  await page.route(PLANS, () => {});
  await onboard(page);
  await expect(page.getByRole('progressbar', { name: 'Making your plan' })).toBeVisible();

  await page.clock.fastForward(20_000);
  await expect(page.getByText('This is a standard plan')).toBeVisible();
});

test('Regenerate asks first, replaces the plan only on success, and keeps her logs and factor', async ({
  page,
}) => {
  const schedule = aSchedule(shippedCatalogue());
  const logs = workoutDays(schedule, 1).map((day) => aLogFor(day));
  const regenerate = async (answer: string) => {
    await page.getByRole('button', { name: 'Regenerate' }).click();
    await page.getByRole('dialog').getByRole('button', { name: answer }).click();
  };
  await page.clock.install({ time: '2027-01-11T09:00:00Z' });
  await seedRecords(page, { profile: aProfile(), plans: [schedule], logs });
  await page.route(PLANS, (route) => route.abort(), { times: 1 });
  await page.goto('/plan');

  await regenerate('Keep this plan');
  await regenerate('Regenerate');
  await expect(page.getByText('I couldn’t reach the planner')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();
  expect((await storedSchedule(page)).plan.id).toBe(schedule.plan.id);

  await regenerate('Regenerate');
  await expect(page.getByText('I’m starting from where you left off.')).toBeVisible();
  const records = await readRecords(page);
  expect(records.plans.map(({ plan }) => plan)).toMatchObject([
    { status: 'replaced' },
    { status: 'active', startDate: '2027-01-11', difficultyFactor: 1.1 },
  ]);
  expect(records.logs).toHaveLength(4);
});

test('Regenerate gives other workouts, even on the day that she made her plan', async ({ page }) => {
  const videoIds = async () => workoutDays(await storedSchedule(page)).map(({ videoId }) => videoId);
  await onboard(page);
  await page.getByRole('button', { name: 'Regenerate' }).click();
  const first = await videoIds();
  await page.getByRole('dialog').getByRole('button', { name: 'Regenerate' }).click();
  await expect.poll(videoIds).not.toEqual(first);
});
