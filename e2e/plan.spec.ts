import { withOpenPace } from '@coach/core/plan/pace';
import type { Records } from '@coach/core/records/records';
import { shippedCatalogue } from '@coach/core/test/media';
import { aSchedule } from '@coach/core/test/plans';
import { aProfile } from '@coach/core/test/records';
import type { Page } from '@playwright/test';
import { changeDay, dayCards } from './support/plan';
import { readRecords, seedRecords } from './support/records';
import { expect, test } from './support/test';

const catalogue = shippedCatalogue();
/** Strength on Monday 4 January, cardio on Tuesday, and strength on Thursday and Saturday. */
const schedule = aSchedule(catalogue);
const videoOn = (index: number) => catalogue.videoById.get(schedule.days[index].videoId ?? '');
const titleOn = (index: number) => videoOn(index)?.title ?? 'Rest day';

async function open(page: Page, path: string, records: Partial<Records> = {}) {
  await page.clock.install({ time: '2027-01-04T09:00:00Z' });
  await seedRecords(page, { profile: aProfile(), plans: [schedule], ...records });
  await page.goto(path);
}

test('she moves, rests, deletes and adds workouts, and her edits outlast a restart', async ({ page }) => {
  await open(page, '/plan');

  await changeDay(page, 'Saturday 9 January', 'Move to another day');
  await page.getByRole('dialog').getByRole('button', { name: 'Friday 8 January' }).click();
  await expect(page.getByRole('alert')).toContainText('Week 1 works the same muscles two days running.');

  await changeDay(page, 'Tuesday 5 January', 'Make it a rest day');
  await expect(dayCards(page).nth(1)).toContainText('Rest day');
  await changeDay(page, 'Monday 4 January', 'Delete');

  await page.reload();
  await expect(dayCards(page).nth(4)).toContainText(titleOn(5));
  await changeDay(page, 'Tuesday 5 January', 'Put the workout back');
  await expect(dayCards(page).nth(1)).toContainText(titleOn(1));

  const [{ title }] = catalogue.videos.filter(({ level }) => level === 'advanced');
  await page.getByRole('button', { name: 'Add a workout' }).click();
  await page.getByRole('textbox', { name: 'Search the whole library' }).fill(title.toUpperCase());
  await page.getByRole('dialog').getByText(title, { exact: true }).click();
  await expect(dayCards(page).first()).toContainText(`${title} is above your level.`);
});

test('Undo takes an edit back', async ({ page }) => {
  await open(page, '/plan');
  await page.getByRole('button', { name: 'Change Thursday 7 January' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  // The offer to undo goes by itself, so time stands still for it.
  await page.clock.pauseAt('2027-01-04T10:00:00Z');
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(dayCards(page).nth(3)).toContainText('Add a workout');
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(dayCards(page).nth(3)).toContainText(titleOn(3));
});

test('Today shows the length that Shorter and Easier give, and starts that cut', async ({ page }) => {
  await open(page, '/');
  const minutes = async () => parseInt(await page.getByText(/^\d+ min · Intermediate/).innerText());
  const usual = await minutes();
  await page.getByRole('checkbox', { name: 'Shorter today' }).check();
  expect(await minutes()).toBeLessThan(0.7 * usual);

  await page.getByRole('checkbox', { name: 'Easier today' }).check();
  await page.getByRole('button', { name: 'Start' }).click();
  const [{ id, videoId, targetSets, targetReps }] = schedule.days;
  await expect
    .poll(async () => (await readRecords(page)).checkpoint)
    .toMatchObject({
      videoId,
      planDayId: id,
      cut: { easier: true, shorter: true, targets: { sets: targetSets, reps: targetReps } },
    });
});

test('Easier and Shorter hold when she looks inside the workout first', async ({ page }) => {
  await open(page, '/');
  await page.getByRole('checkbox', { name: 'Easier today' }).check();
  await page.getByRole('checkbox', { name: 'Shorter today' }).check();
  const minutes = parseInt(await page.getByText(/^\d+ min · Intermediate/).innerText());
  await page.getByRole('link', { name: `About ${titleOn(0)}` }).click();
  await expect(page.getByText(`${minutes} min`, { exact: true })).toBeVisible();
  await expect(page.getByText('swapped for an easier day')).toBeVisible();

  await page.getByRole('button', { name: 'Start' }).click();
  await expect.poll(async () => (await readRecords(page)).checkpoint?.cut.shorter).toBe(true);
});

test('a later day’s page has the length on its card, and lets her move it to today', async ({ page }) => {
  const plan = withOpenPace(schedule.plan, { tenths: 13, levelShift: 0, reason: 'new_plan' });
  await open(page, '/plan', { plans: [{ ...schedule, plan }] });
  const card = dayCards(page).nth(3).getByRole('button').first();
  await expect(card).not.toContainText(`${Number(videoOn(3)?.durationSec) / 60} min`);
  const length = await card.getByText(/^\d+ min$/).innerText();
  await card.click();
  await expect(page.getByText('Planned for Thursday 7 January')).toBeVisible();
  await expect(page.getByText(length, { exact: true }).filter({ visible: true })).toBeVisible();

  await page.getByRole('button', { name: 'Move to today' }).click();
  await expect(page.getByRole('link', { name: `About ${titleOn(3)}` })).toBeVisible();
});

test('a workout beyond her caps says so on its page', async ({ page }) => {
  const [{ id }] = catalogue.videos.filter(
    ({ level, durationSec }) => level === 'advanced' && durationSec === 3600,
  );
  await open(page, `/video#${id}`, { fit: { equipment: [], limits: ['pregnant'] } });
  await expect(page.getByText('this is harder and longer than I’d plan for you')).toBeVisible();
});

test('with no plan, Today leads to Onboarding, and offline a friend needs internet', async ({
  page,
  context,
}) => {
  await open(page, '/', { plans: [] });
  await expect(page.getByRole('heading', { name: 'No plan yet' })).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Train with a friend' })).toBeDisabled();
  await expect(page.getByText('Needs internet')).toBeVisible();

  await page.getByRole('button', { name: 'Make my plan' }).click();
  await expect(page.getByRole('textbox', { name: 'Age' })).toBeVisible();
});
