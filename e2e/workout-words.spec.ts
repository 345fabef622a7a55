import { isWorkout } from '@coach/core/catalogue/video';
import { STANDARD_FIT, type Fit } from '@coach/core/profile/fit';
import { shippedCatalogue } from '@coach/core/test/media';
import { aSchedule, PLAN_START } from '@coach/core/test/plans';
import { aProfile } from '@coach/core/test/records';
import { seedRecords } from './support/records';
import { expect, test } from './support/test';

const catalogue = shippedCatalogue();
const KNEES: Fit = { ...STANDARD_FIT, limits: ['knees'] };
const lunges = catalogue.videos
  .filter(isWorkout)
  .find(({ description }) => /The moves include.* reverse lunge/.test(description))!;
const [purpose] = lunges.description.split(' The moves include');

test('Video Detail gives the whole description of a workout that she does as it is', async ({ page }) => {
  await seedRecords(page, { profile: aProfile(), fit: STANDARD_FIT });
  await page.goto(`/video#${lunges.id}`);
  await expect(page.getByText(lunges.description, { exact: true })).toBeVisible();
});

test('neither Plan nor Video Detail describes a move that was swapped out for her', async ({ page }) => {
  const { plan, days } = aSchedule(catalogue);
  const chosen = days.with(0, { ...days[0], videoId: lunges.id, edited: true });
  await page.clock.install({ time: `${PLAN_START}T09:00:00Z` });
  await page.setViewportSize({ width: 1280, height: 900 });
  await seedRecords(page, { profile: aProfile(), fit: KNEES, plans: [{ plan, days: chosen }] });
  await page.goto('/plan');
  await expect(page.getByText(purpose, { exact: true })).toBeVisible();

  await page.goto(`/video#${lunges.id}`);
  await expect(page.getByText('In place of reverse lunge').first()).toBeVisible();
  await expect(page.getByText(purpose, { exact: true })).toBeVisible();
});

test('a Library card’s facts follow its title of one line without a gap', async ({ page }) => {
  await seedRecords(page, { profile: aProfile() });
  await page.goto('/library');
  const card = page.getByRole('link', { name: /^Gloves Off,/ });
  const title = (await card.getByText('Gloves Off').boundingBox())!;
  const facts = (await card.getByText(/ min · /).boundingBox())!;
  expect(facts.y - title.y).toBeLessThan(30);
});
