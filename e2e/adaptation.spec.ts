import { shippedCatalogue } from '@coach/core/test/media';
import { aLogFor, aSchedule, workoutDays } from '@coach/core/test/plans';
import { aProfile } from '@coach/core/test/records';
import type { Page } from '@playwright/test';
import { press } from './support/controls';
import { dayCards, storedSchedule } from './support/plan';
import { readRecords, seedRecords } from './support/records';
import { expect, test } from './support/test';

/** From Monday 4 January, on Mondays, Tuesdays, Thursdays and Saturdays. */
const schedule = aSchedule(shippedCatalogue());
const DAY_MS = 86_400_000;

async function openAt(page: Page, time: string, { done = 0, effort = 5, path = '/' } = {}) {
  const logs = workoutDays(schedule)
    .slice(0, done)
    .map((day) => aLogFor(day, { effort }));
  await page.clock.install({ time });
  await seedRecords(page, { profile: aProfile(), plans: [schedule], logs });
  await page.goto(path);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
}

const factorOf = async (page: Page) => (await storedSchedule(page)).plan.difficultyFactor;

test('acceptance 5: four of four at effort 5 raise the factor to 1.1', async ({ page }) => {
  await openAt(page, '2027-01-10T20:00:00Z', { done: 4 });
  await expect(page.getByRole('progressbar', { name: '4 of 4 workouts done' })).toBeVisible();
  expect(await factorOf(page)).toBe(1);

  await page.clock.fastForward(DAY_MS);
  await expect(page.getByText('Last week went well, so I added a few reps.')).toBeVisible();
  expect(await factorOf(page)).toBe(1.1);
});

test('acceptance 6: one of four lowers the factor, which stops at 0.7', async ({ page }) => {
  await openAt(page, '2027-01-11T09:00:00Z', { done: 1, path: '/plan' });
  await expect(page.getByText('Difficulty 0.9')).toBeVisible();
  await expect(page.getByText('Last week was a lot, so this one is lighter.')).toBeVisible();

  await page.clock.fastForward(21 * DAY_MS);
  await expect(page.getByText('These four weeks are over.')).toBeVisible();
  expect(await factorOf(page)).toBe(0.7);
});

test('acceptance 7: a video swapped by a long press outlasts a change of level', async ({ page }) => {
  await openAt(page, '2027-01-04T09:00:00Z', { path: '/plan' });
  await page.getByRole('tab', { name: 'Week 4' }).click();
  await dayCards(page).nth(1).getByRole('button').first().hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
  await page.getByRole('button', { name: 'Swap workout' }).click();
  await page
    .getByRole('button', { name: /Cardio · \d+ min · Intermediate/ })
    .first()
    .click();
  const { plan, days } = await storedSchedule(page);
  expect(plan.manuallyEdited).toBe(true);
  expect(days[22].videoId).not.toBe(schedule.days[22].videoId);

  await page.clock.fastForward(21 * DAY_MS);
  await expect(page.getByText('Beginner · Difficulty 0.7')).toBeVisible();
  const adapted = await storedSchedule(page);
  expect(adapted.days[21].videoId).not.toBe(days[21].videoId);
  expect(adapted.days[22].videoId).toBe(days[22].videoId);
});

test('at midnight with the app open the day is missed, and she can make it up or skip it', async ({
  page,
}) => {
  await openAt(page, '2027-01-04T23:45:00Z');
  await expect(page.getByRole('img', { name: 'Monday: Today' })).toBeVisible();

  await page.clock.fastForward('15:00');
  await expect(page.getByText('Tuesday 5 January')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Monday: Missed' })).toBeVisible();

  await press(page, 'Skip');
  await expect(page.getByRole('progressbar', { name: '0 of 3 workouts done' })).toBeVisible();

  await page.clock.fastForward(DAY_MS);
  await expect(page.getByRole('heading', { name: 'Rest day' })).toBeVisible();
  await page.getByRole('button', { name: 'Make it up' }).click();
  await expect.poll(async () => (await readRecords(page)).checkpoint?.planDayId).toBe(schedule.days[1].id);
});

test('after two steady weeks she can take a step up', async ({ page }) => {
  await openAt(page, '2027-01-18T09:00:00Z', { done: 8, effort: 7 });
  await page.getByRole('button', { name: 'Step up' }).click();
  await expect(page.getByText('You asked for a step up, so I added a few reps.')).toBeVisible();
  expect(await factorOf(page)).toBe(1.1);
});

test('after a week away she can pick up from today', async ({ page }) => {
  await openAt(page, '2027-01-20T09:00:00Z', { done: 4 });
  await page.getByRole('button', { name: 'Pick up from today' }).click();
  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
  expect((await storedSchedule(page)).days[0]).toMatchObject({
    date: '2027-01-20',
    videoId: schedule.days[7].videoId,
  });
});

test('week 4 ends in a recap, and from 1.3 the next plan can go up a level', async ({ page }) => {
  await openAt(page, '2027-02-01T09:00:00Z', { done: 16 });
  await expect(page.getByRole('group', { name: 'Workouts done: 16 of 16' })).toBeVisible();
  await page.getByRole('button', { name: 'Move up to advanced' }).click();
  await expect(page.getByText('Advanced · Difficulty 1.0')).toBeVisible();
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  for (const { start, evening } of [
    { start: '2027-03-08', evening: '2027-03-14T23:30:00-04:00' },
    { start: '2027-11-01', evening: '2027-11-07T23:30:00-05:00' },
  ]) {
    test(`the week from ${start} ends at local midnight, though the clocks changed`, async ({ page }) => {
      await page.clock.install({ time: evening });
      await seedRecords(page, {
        profile: aProfile(),
        plans: [aSchedule(shippedCatalogue(), aProfile(), start)],
      });
      await page.goto('/plan');
      await expect(page.getByRole('tab', { name: 'Week 1', selected: true })).toBeVisible();
      await page.clock.fastForward('30:00');
      await expect(page.getByRole('tab', { name: 'Week 2', selected: true })).toBeVisible();
    });
  }
});
