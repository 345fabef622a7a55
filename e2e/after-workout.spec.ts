import { shippedCatalogue } from '@coach/core/test/media';
import { aSchedule } from '@coach/core/test/plans';
import { aProfile } from '@coach/core/test/records';
import { shippedWorkout } from '@coach/core/test/workouts';
import { press } from './support/controls';
import { readRecords, seedRecords } from './support/records';
import { expect, test } from './support/test';

test('a new workout waits for an unlogged one, which counts for today only if she says so', async ({
  page,
}) => {
  const [date, startedAt] = ['2027-01-11', '2027-01-11T12:00:00.000Z'];
  const profile = aProfile();
  const schedule = aSchedule(shippedCatalogue(), profile, date);
  const extra = shippedWorkout('yoga', 10);
  const checkpoint = {
    id: 'extra',
    videoId: extra.id,
    date,
    startedAt,
    positionSec: 500,
    playedSec: 300,
    cut: {},
  };
  await page.clock.setSystemTime(startedAt);
  await seedRecords(page, { profile, plans: [schedule], checkpoint });

  await page.goto('/');
  await press(page, 'Start');
  await page.getByRole('button', { name: 'Log it' }).click();
  await expect(page.getByRole('radio', { name: 'Yes, completed' }), 'half of it was played').toBeChecked();
  await page.getByRole('radio', { name: /^4/ }).click();
  const save = page.getByRole('button', { name: 'Save workout' });
  await expect(save).toBeDisabled();
  await page
    .getByRole('radiogroup', { name: "Count as today's workout?" })
    .getByRole('radio', { name: 'Yes' })
    .click();
  await save.click();

  await expect(page.getByText('Done for today')).toBeVisible();
  expect(await readRecords(page)).toMatchObject({
    checkpoint: null,
    logs: [{ title: extra.title, durationSec: 300, planDayId: schedule.days[0].id }],
  });
});
