import { addDays } from '@coach/core/calendar/date';
import { aLog, aProfile } from '@coach/core/test/records';
import type { Page } from '@playwright/test';
import { openTab, press } from './support/controls';
import { onboard } from './support/onboarding';
import { readRecords, seedRecords } from './support/records';
import { expect, test } from './support/test';

const TODAY = '2027-01-14';

test.beforeEach(({ page }) => page.clock.install({ time: `${TODAY}T09:00:00Z` }));

test('a workout added afterwards makes its missed day done, until she deletes it', async ({ page }) => {
  await onboard(page);
  await openTab(page, 'Progress');
  await expect(page.getByText('Finish a workout to see charts.')).toBeVisible();
  await page.clock.fastForward('24:00:00');
  await expect(page.getByRole('group', { name: 'Completed: 0%' })).toBeVisible();

  await page.getByRole('button', { name: 'Add an earlier workout' }).click();
  await page.getByRole('button', { name: /\d+ min · / }).click();
  await page.getByRole('textbox', { name: 'Length' }).fill('25');
  await page.getByRole('radio', { name: '6 Working' }).click();
  await page.getByRole('button', { name: 'Save workout' }).click();

  await expect(page.getByRole('group', { name: 'Completed: 100%' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Streak: 1' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'This week so far: 25 minutes' }).locator('circle')).toHaveCount(
    1,
  );

  await page.getByRole('button', { name: 'Yesterday · 25 min · Effort 6' }).click();
  await page.getByRole('button', { name: 'Delete workout' }).click();
  await press(page, 'Delete');
  await expect(page.getByRole('group', { name: 'Completed: 0%' })).toBeVisible();
  expect((await readRecords(page)).logs).toEqual([]);
});

test('she corrects a log, and a weight typed in pounds survives an edit in kilograms', async ({ page }) => {
  const log = aLog({ date: '2027-01-13', weight: { amount: 15, unit: 'lb' }, weightKg: 6.804 });
  await seedRecords(page, { profile: aProfile(), logs: [log] });
  await page.goto('/progress');
  const weight = page.getByRole('textbox', { name: 'Weight lifted' });

  await page.getByRole('button', { name: 'Effort 5' }).click();
  await expect(weight).toHaveValue('6.8');
  await page.getByRole('radio', { name: '8 Tough' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByRole('img', { name: 'This week so far: Effort 8 of 10' })).toBeVisible();
  expect((await readRecords(page)).logs).toMatchObject([{ ...log, effort: 8 }]);

  await page.getByRole('button', { name: 'Effort 8' }).click();
  await weight.fill('7,5');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page).toHaveURL('/progress');
  expect((await readRecords(page)).logs).toMatchObject([
    { weight: { amount: 7.5, unit: 'kg' }, weightKg: 7.5 },
  ]);
});

test('the charts show an empty week as zero, and a long history is drawn a few rows at a time', async ({
  page,
}) => {
  const longAgo = Array.from({ length: 400 }, (_, days) => aLog({ date: addDays('2027-01-03', -days) }));
  await seedRecords(page, { profile: aProfile(), logs: [aLog({ date: TODAY }), ...longAgo] });
  await page.goto('/progress');

  const minutes = page.getByRole('img', { name: 'Minutes per week' });
  await expect(minutes).toHaveAccessibleName(
    /28 Dec: 210 minutes. Week of 4 Jan: 0 minutes. This week so far: 30 minutes$/,
  );
  await expect(minutes.locator('circle')).toHaveCount(6);
  await expect(page.getByRole('img', { name: 'Average effort' }).locator('circle')).toHaveCount(5);
  await expect(page.getByRole('button', { name: 'Today · 30 min' })).toBeAttached();
  expect(await page.getByRole('button', { name: 'Steady Strength' }).count()).toBeLessThan(40);

  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(minutes.locator('circle')).toHaveCount(52);
  await page.getByRole('button', { name: 'Week by week' }).click();
  await expect(page.getByRole('dialog')).toContainText('Week of 4 JanNo workouts0 minutes');
});

test('she can scroll back to her very first workout', async ({ page }) => {
  const logs = Array.from({ length: 250 }, (_, days) => aLog({ date: addDays(TODAY, -days) }));
  const first = aLog({ date: '2025-06-01', title: 'First Steps' });
  await seedRecords(page, { profile: aProfile(), logs: [...logs, first] });
  await page.goto('/progress');
  await page.getByRole('img', { name: 'Minutes per week' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(page.getByRole('button', { name: first.title })).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test.describe('the chart library, which comes after the first screen', () => {
  const LIBRARY = '**/motion-libraries-*.js';
  const logs = [0, 7, 14].map((days) => aLog({ date: addDays(TODAY, -days) }));
  const chart = (page: Page) => page.getByRole('img', { name: 'Average effort' });

  test.beforeEach(({ page }) => seedRecords(page, { profile: aProfile(), logs }));

  test('is fetched unasked, so that Progress opens whole offline', async ({ page, context }) => {
    const fetching = page.waitForResponse(LIBRARY);
    await page.goto('/');
    await (await fetching).finished();
    await context.setOffline(true);
    await openTab(page, 'Progress');
    await expect(chart(page).locator('path[d]').first()).toBeAttached();
  });

  test('leaves the charts their dots if it fails to come, and is asked for again', async ({ page }) => {
    await page.route(LIBRARY, (route) => route.abort());
    const failing = page.waitForEvent('requestfailed');
    await page.goto('/');
    await failing;
    const askingAgain = page.waitForRequest(LIBRARY);
    await openTab(page, 'Progress');
    await askingAgain;
    await expect(chart(page).locator('circle')).toHaveCount(3);
  });
});
