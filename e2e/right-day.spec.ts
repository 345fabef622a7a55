import { shippedCatalogue } from '@coach/core/test/media';
import { aLogFor, aSchedule, workoutDays } from '@coach/core/test/plans';
import { aProfile } from '@coach/core/test/records';
import type { Page } from '@playwright/test';
import { storedSchedule } from './support/plan';
import { expectPlaying, saveWorkout } from './support/player';
import { readRecords, seedRecords } from './support/records';
import { serveLibraryOf, workoutWithId } from './support/small-library';
import { expect, test } from './support/test';

test.use({ downloads: 'all' });

/** Her weeks run from Monday 4 January, with a workout on their first day and their last. */
const profile = aProfile({ goal: 'endurance', daysPerWeek: 2, weekdays: [0, 1], minutesPerSession: 10 });
const schedule = aSchedule(shippedCatalogue(), profile);
const days = workoutDays(schedule, 1);

async function startWorkout(page: Page, time: string, { doneBefore = 0 } = {}) {
  await serveLibraryOf(page, workoutWithId(days[doneBefore].videoId));
  await page.clock.install({ time });
  await seedRecords(page, {
    profile,
    plans: [schedule],
    logs: days.slice(0, doneBefore).map((day) => aLogFor(day)),
  });
  await page.goto('/');
  await page.getByRole('button', { name: 'Start' }).click();
  await expectPlaying(page);
}

async function finishWorkout(page: Page) {
  await page.getByRole('button', { name: 'End workout' }).click();
  await saveWorkout(page, 5);
}

test('a workout from 23:50 to 00:20 counts for the day, and the week, in which it began', async ({
  page,
}) => {
  await startWorkout(page, '2027-01-10T23:50:00Z', { doneBefore: 1 });
  await page.clock.fastForward('30:00');
  await finishWorkout(page);

  await expect(page.getByText('Monday 11 January')).toBeVisible();
  await expect(page.getByText('Last week went well')).toBeVisible();
  expect((await storedSchedule(page)).days[6].status).toBe('done');
});

test.describe('in Kolkata', () => {
  test.use({ timezoneId: 'Asia/Kolkata' });

  test('a workout at 00:55 counts for her Monday, while it is still Sunday in UTC', async ({ page }) => {
    await startWorkout(page, '2027-01-04T00:55:00+05:30');
    await finishWorkout(page);
    await expect(page.getByRole('img', { name: 'Monday: Done' })).toBeVisible();
  });
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a workout on Monday at 22:00 is still Monday’s in London', async ({ page, newContext }) => {
    await startWorkout(page, '2027-01-04T22:00:00-08:00');
    await finishWorkout(page);
    await expect(page.getByText('Done for today')).toBeVisible();

    const london = await newContext({ timezoneId: 'Europe/London' });
    const landed = await london.newPage();
    await landed.clock.install({ time: '2027-01-05T19:00:00Z' });
    await seedRecords(landed, await readRecords(page));
    await landed.goto('/');
    await expect(landed.getByText('Tuesday 5 January')).toBeVisible();
    await expect(landed.getByRole('img', { name: 'Monday: Done' })).toBeVisible();
  });
});
